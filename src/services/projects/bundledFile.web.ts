import { Asset } from 'expo-asset';
import type { LocalFile } from '@/types/files';

export async function bundledFile(module: number): Promise<LocalFile> {
  const { uri } = Asset.fromModule(module);
  const blob = await (await fetch(uri)).blob();
  return { uri, blob, sizeBytes: blob.size };
}
