import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/files';

const SOUNDS = ['audio/*', '.m4a', '.opus', '.ogg'];

/** Empty when the user backs out. The image picker would refuse, with no cause, files that the browser cannot name. */
export async function pickVideos({
  multiple,
  sound,
}: {
  multiple: boolean;
  sound?: boolean;
}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: sound ? SOUNDS : ['video/*', '.mov', '.mkv', ...SOUNDS],
    multiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, file, size }) => ({ uri, name, blob: file, sizeBytes: size ?? 0 }));
}
