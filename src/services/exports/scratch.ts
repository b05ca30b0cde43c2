import { File } from 'expo-file-system';
import type { LocalFile } from '@/types/files';

/** Storing a scratch file only renames it. */
export const copiesWhileStoring: number = 1;

export async function discardScratch({ uri }: LocalFile): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}
