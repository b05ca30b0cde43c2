import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { takeIn } from '../storage/phoneCache';

/** Empty when the user backs out. */
export async function pickVideos({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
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
