import { z } from 'zod';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';
import { type Reading, readingSchema, type Take } from './speak';
import { readWav, writeWav } from './wav';

const FOLDER = 'voiceover-takes';
const LIFE_MS = 7 * 24 * 3_600_000;

const entrySchema = readingSchema.extend({
  id: z.string(),
  outcome: z.enum(['spoken', 'spokenByLighter', 'cutShort']),
  atMs: z.number(),
});

/** Google's answers for the pieces of unfinished voiceovers, kept so that no piece is sent twice. */
export const takesOf = perWorkspace((workspace) => {
  const entries = createCollection(workspace, FOLDER, { schema: entrySchema });
  const pathOf = (id: string) => `${FOLDER}/${id}.wav`;
  const all = async () => entries.ready.then(() => [...entries.get().items.values()]);
  const same = (a: Reading, b: Reading) =>
    a.text === b.text && a.voice === b.voice && a.language === b.language;

  /** A missing or damaged file counts as not kept. */
  const soundOf = (id: string) =>
    workspace.files
      .readBytes(pathOf(id))
      .then((bytes) => bytes && readWav(bytes))
      .catch(() => null);

  /** Forgets these, and whatever was abandoned a week ago. */
  async function forget(readings: Reading[]) {
    for (const entry of await all()) {
      if (entry.atMs > Date.now() - LIFE_MS && !readings.some((reading) => same(reading, entry))) continue;
      await workspace.files.remove(pathOf(entry.id));
      await entries.remove(entry.id);
    }
  }

  return {
    forget,

    /** The kept answer, or else the one that `ask` gives. */
    async recall(reading: Reading, ask: () => Promise<Take | null>): Promise<Take | null> {
      const kept = (await all()).find((entry) => same(entry, reading));
      if (kept?.outcome === 'cutShort') return null;
      const sound = kept && (await soundOf(kept.id));
      if (sound) return { sound, lighter: kept.outcome === 'spokenByLighter' };

      const take = await ask();
      const id = kept?.id ?? workspace.newId();
      const outcome = take ? (take.lighter ? 'spokenByLighter' : 'spoken') : 'cutShort';
      // The entry comes first, so that no file is ever without one.
      await entries.put({ ...reading, id, outcome, atMs: Date.now() });
      if (take) await workspace.files.write(pathOf(id), writeWav([take.sound]));
      return take;
    },
  };
});
