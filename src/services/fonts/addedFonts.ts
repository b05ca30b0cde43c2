import { z } from 'zod';
import type { FontScript } from '@/captions/styles/fonts';
import { AppError } from '@/utils/errors';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';
import type { FontFacts } from './fontFile';

const addedFontSchema = z.object({
  id: z.string(),
  family: z.string(),
  name: z.string(),
  addedAt: z.number(),
  /** English by default. */
  script: z.enum(['sinhala', 'latin']).optional(),
  /** Tells one file of this name from another. */
  edition: z.string().optional(),
  /** Its file is gone. The record keeps its id for when it is added again, and its name for the projects that miss it. */
  removed: z.boolean().optional(),
});

export const fontPath = (id: string) => `fonts/${id}.ttf`;

/** The records and files of the user's own fonts. */
export const addedFontsOf = perWorkspace((workspace) => {
  const { files } = workspace;
  const records = createCollection(workspace, 'fonts', { schema: addedFontSchema });
  const locked = <T>(work: () => Promise<T>) => workspace.withLock('add-font', work);

  return {
    records,
    /** A font that was removed gets its old id, so that it returns to its projects. */
    add: (bytes: Uint8Array, { family, name, edition }: FontFacts, script: FontScript) =>
      locked(async () => {
        await records.reload();
        const earlier = [...records.get().items.values()].find(
          (font) => font.name === name && (font.script ?? 'latin') === script,
        );
        if (earlier && !earlier.removed) throw new AppError('fonts.errors.alreadyAdded', { name });
        const id = earlier?.id ?? workspace.newId();
        await files.write(fontPath(id), bytes);
        try {
          await records.put({ id, family, name, script, edition, addedAt: Date.now() });
        } catch (error) {
          await files.remove(fontPath(id));
          throw error;
        }
        return id;
      }),
    remove: (id: string) =>
      locked(async () => {
        await records.update(id, (font) => ({ ...font, removed: true }));
        await files.remove(fontPath(id));
      }),
  };
});
