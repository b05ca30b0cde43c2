import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { takeIn } from '../storage/phoneCache';

/** A gallery holds no sound files. iOS has no type for WhatsApp's Opus notes, and a filter would grey them out. */
async function pickSounds(multiple: boolean): Promise<PickedFile[]> {
  const type = Platform.OS === 'ios' ? '*/*' : ['audio/*', 'application/ogg'];
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: true });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name }) => ({ name, ...(await takeIn(uri)), temporary: true })),
  );
}

/** Videos from the gallery, or with `sound`, sound files. Empty when the user backs out. */
export async function pickVideos({
  multiple,
  sound,
}: {
  multiple: boolean;
  sound?: boolean;
}): Promise<PickedFile[]> {
  if (sound) return pickSounds(multiple);
  // Android's picker needs no permission. iOS hands over the untouched original only with one.
  if (Platform.OS === 'ios' && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    throw new AppError('home.errors.permissionDenied');
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return Promise.all(
    (assets ?? []).map(async ({ uri, fileName }) => ({
      name: fileName ?? new File(uri).name,
      ...(await takeIn(uri)),
      temporary: true,
    })),
  );
}
