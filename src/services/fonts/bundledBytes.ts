import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from '@/assets/fonts';
import type { BundledFontId } from '@/captions/styles/fonts';

/** In a release build, "downloading" copies the font out of the app's own package. */
export async function bundledFontBytes(id: BundledFontId): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[id]).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
