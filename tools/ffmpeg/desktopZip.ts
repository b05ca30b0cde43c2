import { closeSync, mkdtempSync, openSync, readSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ZipDevice } from '@/services/backup/zip/types';
import { checksumOf } from '@/services/media/ffmpeg/checksum';
import { desktopRunner } from './desktopRunner';

/** The phone's way with ZIP files, on a desktop: blocking reads and writes, and checksums from FFmpeg. */
export const desktopZip = (scratchFolder: string): ZipDevice => ({
  reader({ uri }) {
    const handle = openSync(fileURLToPath(uri), 'r');
    return {
      async read(offset, length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(handle, bytes, 0, length, offset));
      },
      close: () => closeSync(handle),
    };
  },

  async writer(name) {
    const folder = mkdtempSync(join(scratchFolder, 'zip-'));
    const path = join(folder, name);
    const handle = openSync(path, 'w');
    return {
      write: async (bytes) => writeFileSync(handle, bytes),
      finish: async () => ({ uri: pathToFileURL(path).href, sizeBytes: statSync(path).size }),
      discard() {
        closeSync(handle);
        rmSync(folder, { recursive: true });
      },
    };
  },

  checksum: (file, signal) => checksumOf(desktopRunner(), file, signal),
});
