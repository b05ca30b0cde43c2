import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/files';

/** Empty when the user backs out. The image picker would refuse, with no cause, files that the browser cannot name. */
export async function pickVideos({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: ['video/*', '.mov', '.mkv'], multiple, base64: false });
  return (assets ?? []).map(({ uri, name, file, size }) => ({ uri, name, blob: file, sizeBytes: size ?? 0 }));
}
