import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '@/assets/fonts';
import type { BundledFontId } from '@/captions/styles/fonts';

export async function bundledFontBytes(id: BundledFontId): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[id]).uri);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
