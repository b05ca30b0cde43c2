import type { LocalFile } from '@/types/files';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { planOf } from '../plan/plan';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';
import { type Asset, assetSchema, type Made } from './model';

const FOLDER = 'assets';
const KEPT_WORDS = /^\S{1,60}(\s+\S{1,60}){0,29}/u;

export const assetPath = ({ id, extension }: Asset) => `${FOLDER}/${id}.${extension}`;

/** What the voiceover, image and 3D clip tools have made. */
export const assetsOf = perWorkspace((workspace) => {
  const { files } = workspace;
  const records = createCollection(workspace, FOLDER, { schema: assetSchema });
  const locked = <T>(work: () => Promise<T>) => workspace.withLock(FOLDER, work);

  /** A file is written before its record and removed after it, so a kill can only leave a spare file. */
  async function removeSpareFiles() {
    for (const name of await files.list(FOLDER)) {
      if (!(await records.isStored(name.split('.')[0]!))) await files.remove(`${FOLDER}/${name}`);
    }
  }
  const tidy = () => locked(removeSpareFiles).catch((error) => logFailure('tidy assets', error));
  void tidy();

  return {
    records,

    /** Keeps the result, and counts it as one use of its tool. */
    async add({ content, notes, input, ...fields }: Made): Promise<Asset> {
      throwIfCancelled(workspace.closed);
      const asset: Asset = {
        ...fields,
        id: workspace.newId(),
        input: KEPT_WORDS.exec(input.trim())?.[0].replace(/\s+/g, ' ') ?? '',
        notes: assetSchema.shape.notes.element.options.filter((note) => notes[note]),
        createdAt: new Date().toISOString(),
      };
      await locked(async () => {
        const path = assetPath(asset);
        await ('uri' in content ? files.adopt(path, content, 'move') : files.write(path, content));
        await records.put(asset);
      });
      await planOf(workspace).recordUsage(asset.kind, (asset.durationMs ?? 0) / 1000, asset.id);
      return asset;
    },

    async open(asset: Asset): Promise<LocalFile> {
      const file = await files.open(assetPath(asset));
      if (!file) throw new AppError('tools.errors.fileMissing');
      return file;
    },

    async read(asset: Asset): Promise<Uint8Array> {
      const bytes = await files.readBytes(assetPath(asset));
      if (!bytes) throw new AppError('tools.errors.fileMissing');
      return bytes;
    },

    async remove(id: string): Promise<void> {
      await records.remove(id);
      await tidy();
    },
  };
});
