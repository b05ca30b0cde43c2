import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { startSession } from '@modules/ffmpeg';
import { cacheFolder } from '../../storage/phoneCache';
import { ENCODERS } from './encoders';
import type { FFmpegRunner } from './runner';

export const phoneRunner: FFmpegRunner = {
  encoders: Platform.OS === 'ios' ? ENCODERS.ios : ENCODERS.android,
  start: startSession,
  scratch(extension) {
    const file = new File(cacheFolder('ffmpeg'), `${randomUUID()}.${extension}`);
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
