import { Camera, type CameraView } from 'expo-camera';
import { AppError } from '@/utils/errors';
import { partAt } from './leftover';
import type { Recorder } from './types';

export async function askForCamera(): Promise<void> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted)
    throw new AppError('recording.errors.cameraDenied');
  if (!(await Camera.requestMicrophonePermissionsAsync()).granted) {
    throw new AppError('recording.errors.microphoneDenied');
  }
}

/** Android reads the limit as a 32-bit number. */
const LARGEST_BYTES = 2 ** 31 - 1;

/** Both systems close the file properly at a limit, during a call and when the app leaves the screen. */
export const recorderOf =
  (view: CameraView): Recorder =>
  async ({ stop, maxBytes, maxMs, onPart }) => {
    let again: ReturnType<typeof setInterval> | undefined;
    // iOS ignores a stop that comes while it is still starting.
    const end = () => {
      view.stopRecording();
      again = setInterval(() => view.stopRecording(), 500);
    };
    stop.addEventListener('abort', end);
    try {
      const video = await view.recordAsync({
        maxFileSize: Math.floor(Math.min(maxBytes, LARGEST_BYTES)),
        maxDuration: Math.floor(maxMs / 1000),
        // iOS would choose HEVC, and takes a bit rate only with a codec.
        codec: 'avc1',
      });
      if (video) onPart(partAt(video.uri));
    } finally {
      stop.removeEventListener('abort', end);
      clearInterval(again);
    }
  };
