import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { LocalFile } from '@/types/files';

export async function bundledFile(module: number): Promise<LocalFile> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  const file = new File(localUri ?? uri);
  return { uri: file.uri, sizeBytes: file.size };
}
