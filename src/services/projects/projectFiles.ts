import { AppError } from '@/utils/errors';
import type { FileStore } from '../storage/types';

/** One folder of a project. Paths are relative to it, and the empty path is the folder itself. */
export type ProjectFiles = Omit<FileStore, 'usedBytes' | 'freeBytes'>;

/**
 * A write takes no lock, so a long one never holds up an autosave. A project's record is deleted before its
 * files, so a write that finds the record still there afterwards will be deleted with them.
 */
export function projectFiles(files: FileStore, root: string, exists: () => Promise<boolean>): ProjectFiles {
  const at = (path: string) => (path ? `${root}/${path}` : root);

  async function whileExists(write: () => Promise<void>) {
    const [outcome] = await Promise.allSettled([write()]);
    if (!(await exists())) {
      await files.remove(root);
      throw new AppError('common.errors.projectMissing');
    }
    if (outcome.status === 'rejected') throw outcome.reason;
  }

  return {
    readText: (path) => files.readText(at(path)),
    readBytes: (path) => files.readBytes(at(path)),
    open: (path) => files.open(at(path)),
    list: (path) => files.list(at(path)),
    remove: (path) => files.remove(at(path)),
    write: (path, content) => whileExists(() => files.write(at(path), content)),
    adopt: (path, source, how) => whileExists(() => files.adopt(at(path), source, how)),
  };
}
