import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { startSession } from '@modules/ffmpeg';
import { ENCODERS } from './encoders';
import type { FFmpegRunner } from './runner';

let scratchFolder: Directory | undefined;

/** Emptied on first use, since an app that is killed in mid-export leaves its output behind. */
function openScratchFolder(): Directory {
  if (!scratchFolder) {
    scratchFolder = new Directory(Paths.cache, 'ffmpeg');
    if (scratchFolder.exists) scratchFolder.delete();
  }
  // The system may clear the cache at any time.
  scratchFolder.create({ intermediates: true, idempotent: true });
  return scratchFolder;
}

export const phoneRunner: FFmpegRunner = {
  encoders: Platform.OS === 'ios' ? ENCODERS.ios : ENCODERS.android,
  start: startSession,
  scratch(extension) {
    const file = new File(openScratchFolder(), `${randomUUID()}.${extension}`);
    return {
      uri: file.uri,
      sizeBytes: () => file.size,
      bytes: () => file.bytes(),
      text: () => file.text(),
      write: (text) => file.write(text),
      remove() {
        if (file.exists) file.delete();
      },
    };
  },
};
