import { accessSync, constants, existsSync, mkdirSync, statSync } from 'node:fs';
import { copyFile, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PieceCache } from '@/services/media/burnIn/pieceCache';
import { pathOf } from '@/services/media/ffmpeg/args';
import { localFile } from '../ffmpeg/desktopMedia';

/** Changes whenever the file is written or replaced. */
export function sourceIdOf(path: string): string {
  const { ino, size, mtimeNs, ctimeNs } = statSync(path, { bigint: true });
  return [ino, size, mtimeNs, ctimeNs].join('-');
}

export function folderCache(folder: string): PieceCache {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot keep a cache in ${folder}.`, { cause });
  }
  return {
    list: () => readdir(folder),
    open: async (name) => (existsSync(join(folder, name)) ? localFile(join(folder, name)) : null),
    // A copy to another disk can be cut short by a kill, but a piece's name holds its size.
    keep: (name, file) =>
      rename(pathOf(file), join(folder, name)).catch(() => copyFile(pathOf(file), join(folder, name))),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
