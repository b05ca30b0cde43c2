import { Directory, File, Paths } from 'expo-file-system';
import type { Part } from './types';

export function partAt(uri: string): Part {
  const file = new File(uri);
  return { uri: file.uri, sizeBytes: file.size, extension: file.extension.slice(1) };
}

/** The file of a take that began at this time, where expo-camera failed or the app was killed before it ended. */
export function findLeftover(startedAtMs: number): Part | undefined {
  const folder = new Directory(Paths.cache, 'Camera');
  const [first] = (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && (file.lastModified ?? 0) >= startedAtMs)
    .sort((a, b) => a.lastModified! - b.lastModified!);
  return first && partAt(first.uri);
}
