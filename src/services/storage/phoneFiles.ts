import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '@modules/ffmpeg';
import { createMutex } from '@/utils/mutex';
import type { FileStore } from './types';
import { explainingFailure } from './writeFailure';

const DRAFT = '.draft';
const WHOLE = '.whole';

function discard(file: File) {
  if (file.exists) file.delete();
}

/**
 * expo-file-system replaces a file by deleting it and then moving the new one, so a kill can land between
 * the two. New content is therefore written as a draft and renamed once whole; a reader that finds a whole
 * copy finishes the replacement.
 */
export function phoneFiles(scope: string): FileStore {
  const root = new Directory(Paths.document, 'studio', scope);
  const withLock = createMutex();
  const fileAt = (path: string) => new File(root, path);

  function settled(path: string): File {
    const whole = fileAt(path + WHOLE);
    if (whole.exists) whole.moveSync(fileAt(path), { overwrite: true });
    return fileAt(path);
  }

  const replace = (path: string, fill: (draft: File) => void | Promise<void>) =>
    withLock(path, () =>
      explainingFailure(async () => {
        settled(path).parentDirectory.create({ intermediates: true, idempotent: true });
        excludeFromBackup(root.uri);
        try {
          discard(fileAt(path + DRAFT));
          await fill(fileAt(path + DRAFT));
          fileAt(path + DRAFT).moveSync(fileAt(path + WHOLE));
        } finally {
          discard(fileAt(path + DRAFT));
        }
        settled(path);
      }),
    );

  const read = <T>(path: string, take: (file: File) => T | Promise<T>) =>
    withLock(path, async () => {
      const file = settled(path);
      return file.exists ? take(file) : null;
    });

  return {
    readText: (path) => read(path, (file) => file.text()),
    readBytes: (path) => read(path, (file) => file.bytes()),
    open: (path) => read(path, (file) => ({ uri: file.uri, sizeBytes: file.size })),
    write: (path, content) => replace(path, (draft) => draft.write(content)),
    adopt: (path, source, how) => replace(path, (draft) => new File(source.uri)[how](draft)),
    async list(folder) {
      const directory = new Directory(root, folder);
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      const kept = names.filter((name) => !name.endsWith(DRAFT));
      return [...new Set(kept.map((name) => (name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name)))];
    },
    remove: (path) =>
      withLock(path, async () => {
        const directory = new Directory(root, path);
        if (directory.exists) directory.delete();
        else if (path) [settled(path), fileAt(path + DRAFT)].forEach(discard);
      }),
    async usedBytes(folder = '') {
      const directory = new Directory(root, folder);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
