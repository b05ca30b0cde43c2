import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from '@/types/files';
import { checksumOf } from '../../media/ffmpeg/checksum';
import { phoneRunner } from '../../media/ffmpeg/phoneRunner';
import { textFile } from '../../sharing/sharing';
import { takeIn } from '../../storage/phoneCache';
import { explainingFailure } from '../../storage/writeFailure';
import type { ZipDevice } from './types';

export const zipDevice: ZipDevice = {
  reader({ uri }) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async writer(name) {
    // Under its own name, it is saved or shared without another copy.
    const file = new File((await textFile('', name)).uri);
    let handle: ReturnType<File['open']> | undefined = file.open(FileMode.WriteOnly);
    function close() {
      handle?.close();
      handle = undefined;
    }
    return {
      write: (bytes) => explainingFailure(async () => handle!.writeBytes(bytes)),
      async finish() {
        close();
        return { uri: file.uri, sizeBytes: file.size };
      },
      discard() {
        close();
        if (file.parentDirectory.exists) file.parentDirectory.delete();
      },
    };
  },

  checksum: (file, signal) => checksumOf(phoneRunner, file, signal),
};

/** Null when the user backs out. Android lends the file where it lies; iOS hands over a copy. */
export async function pickZip(): Promise<PickedFile | null> {
  const temporary = Platform.OS === 'ios';
  const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: temporary })).assets ?? [];
  if (!asset) return null;
  const file = temporary ? await takeIn(asset.uri) : { uri: asset.uri, sizeBytes: new File(asset.uri).size };
  return { ...file, name: asset.name, temporary };
}
