import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, "downloading" copies the font out of the app's own package. */
export async function bundledBytes(asset: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
