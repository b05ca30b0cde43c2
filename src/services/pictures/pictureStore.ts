import { z } from 'zod';
import type { Graphics } from '@/rendering/types';
import { createCollection } from '../storage/collection';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { PICTURE_ID, picturePath } from './files';
import { type PictureKind, preparePicture } from './prepare';

const pictureSchema = z.object({
  id: z.string().regex(PICTURE_ID),
  addedAt: z.number(),
  /** When a sweep first found nothing that used it. */
  unusedAt: z.number().optional(),
});

export const pictureRecordsOf = perWorkspace((workspace) =>
  createCollection(workspace, 'pictures', { schema: pictureSchema }),
);

/** A picture that is this new, or unused for so short a time, may be in a form, an undo history or a restore. */
const GRACE_MS = 24 * 60 * 60_000;

/** Logos and photos, each stored once under a name made from its content, for projects and kits to share. */
export function createPictureStore(workspace: Workspace, graphics: Graphics) {
  const { files } = workspace;
  const records = pictureRecordsOf(workspace);
  const locked = <T>(work: () => Promise<T>) => workspace.withLock('pictures', work);
  const has = (imageId: string) => records.get().items.has(imageId);

  return {
    get: records.get,
    subscribe: records.subscribe,
    ready: records.ready,
    has,
    fileOf: async (imageId: string) => (has(imageId) ? files.open(picturePath(imageId)) : null),

    /** Throws the cause, and stores nothing, unless the file is a whole PNG or JPEG within the photo limit. */
    async add(file: Uint8Array, kind: PictureKind): Promise<{ imageId: string; aspect: number }> {
      const { imageId, aspect, bytes } = preparePicture(graphics, file, kind);
      await locked(async () => {
        await files.write(picturePath(imageId), bytes);
        await records.put({ id: imageId, addedAt: Date.now() });
      });
      return { imageId, aspect };
    },

    /** Frees the pictures that nothing has used for a day. `findUsed` is asked only when one is old enough to go. */
    sweep: (findUsed: () => Promise<Iterable<string>>, nowMs = Date.now()) =>
      locked(async () => {
        await records.reload();
        const old = [...records.get().items.values()].filter(({ addedAt }) => nowMs - addedAt > GRACE_MS);
        const used = new Set(old.length > 0 ? await findUsed() : []);
        for (const { id, addedAt, unusedAt } of old) {
          if (used.has(id)) {
            if (unusedAt !== undefined) await records.put({ id, addedAt });
          } else if (unusedAt === undefined) {
            await records.put({ id, addedAt, unusedAt: nowMs });
          } else if (nowMs - unusedAt > GRACE_MS) {
            await files.remove(picturePath(id));
            await records.remove(id);
          }
        }
      }),
  };
}
