import type { LocalFile } from '@/types/files';
import type { FileStore } from '../../storage/types';

/** Files by name, which outlive an export. */
export interface PieceCache {
  list(): Promise<string[]>;
  open(name: string): Promise<LocalFile | null>;
  /** Moves a scratch file in, whole or not at all. */
  keep(name: string, file: LocalFile): Promise<void>;
  remove(name: string): Promise<void>;
}

export const pieceCacheIn = (
  files: Pick<FileStore, 'list' | 'open' | 'adopt' | 'remove'>,
  folder = '',
): PieceCache => {
  const at = (name: string) => (folder ? `${folder}/${name}` : name);
  return {
    list: () => files.list(folder),
    open: (name) => files.open(at(name)),
    keep: (name, file) => files.adopt(at(name), file, 'move'),
    remove: (name) => files.remove(at(name)),
  };
};

export interface Kept {
  file: LocalFile;
  /** A digest of its decoder's set-up. */
  parameters: string;
}

/** A name holds all that is known of its file, so there is no index that a kill could leave out of step. */
const nameOf = (key: string, { file, parameters }: Kept) => `${key}_${parameters}_${file.sizeBytes}.piece`;
const NAME = /^([\w-]+)_(\w+)_(\d+)\.piece$/;

/** The parts of one export, in the cache if there is one, and else as scratch files until `close`. */
export async function openParts(cache: PieceCache | undefined, discard: (file: LocalFile) => unknown) {
  const names = new Map<string, RegExpExecArray>();
  for (const name of (await cache?.list()) ?? []) {
    const match = NAME.exec(name);
    if (match) names.set(match[1]!, match);
  }
  const scratch = new Map<string, Kept>();

  async function remove(key: string) {
    const [name, held] = [names.get(key)?.[0], scratch.get(key)];
    names.delete(key);
    scratch.delete(key);
    if (name) await cache?.remove(name);
    if (held) await discard(held.file);
  }

  async function find(key: string): Promise<Kept | undefined> {
    const [name, , parameters = '', size] = names.get(key) ?? [];
    if (!name) return scratch.get(key);
    const file = await cache?.open(name);
    if (file?.sizeBytes === Number(size)) return { file, parameters };
    await remove(key);
    return undefined;
  }

  return {
    find,
    has: (key: string) => names.has(key),

    /** Takes over a scratch file. */
    async keep(key: string, part: Kept): Promise<Kept> {
      if (!cache) return scratch.set(key, part).get(key)!;
      const name = nameOf(key, part);
      await cache.keep(name, part.file).finally(() => discard(part.file));
      names.set(key, NAME.exec(name)!);
      const kept = await find(key);
      if (!kept) throw new Error('A piece was removed while it was being stored');
      return kept;
    },

    /** Drops every other part, so a cache never holds more than one export. Files of other kinds are left alone. */
    async keepOnly(keys: readonly string[]) {
      const wanted = new Set(keys);
      for (const key of [...names.keys(), ...scratch.keys()]) if (!wanted.has(key)) await remove(key);
    },

    async close() {
      for (const { file } of scratch.values()) await discard(file);
    },
  };
}
export type Parts = Awaited<ReturnType<typeof openParts>>;
