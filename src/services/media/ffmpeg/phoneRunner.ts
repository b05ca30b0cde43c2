import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { startSession } from '@modules/ffmpeg';
import { cacheFolder } from '../../storage/phoneCache';
import { ENCODERS } from './encoders';
import { HARDWARE_DECODERS } from './hardwareDecoder';
import type { FFmpegRunner, Screen } from './runner';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

const screen: Screen = {
  isAway: () => AppState.currentState !== 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const phoneRunner: FFmpegRunner = {
  encoders: ENCODERS[platform],
  hardwareDecoder: HARDWARE_DECODERS[platform],
  screen: platform === 'ios' ? screen : undefined,
  // A phone has one encoding chip.
  lanes: 1,
  // With `-nostats` and nowhere to write progress, FFmpegKit ignores `-stats_period` and reports every packet.
  start: (program, args, onProgress) =>
    startSession(program, program === 'ffmpeg' ? ['-progress', '/dev/null', ...args] : args, onProgress),
  scratch(extension) {
    const file = new File(cacheFolder('ffmpeg'), `${randomUUID()}.${extension}`);
    return {
      uri: file.uri,
      sizeBytes: () => file.size,
      bytes: () => file.bytes(),
      text: () => file.text(),
      write: (content) => file.write(content),
    };
  },
  remove({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
