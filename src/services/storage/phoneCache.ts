import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/types/files';

const emptied = new Set<string>();

/** A folder for files that need not outlive this launch. What a killed app left in it goes at the first use. */
export function cacheFolder(name: 'ffmpeg' | 'incoming'): Directory {
  const folder = new Directory(Paths.cache, name);
  if (!emptied.has(name) && folder.exists) folder.delete();
  emptied.add(name);
  // The system may clear the cache at any time.
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Takes over the copy that a picker or the share sheet made for the app. Neither ever deletes its own. */
export async function takeIn(uri: string): Promise<LocalFile> {
  const file = new File(uri);
  await file.move(new File(cacheFolder('incoming'), randomUUID() + file.extension));
  return { uri: file.uri, sizeBytes: file.size };
}
