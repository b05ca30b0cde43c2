import { AppError } from '@/utils/errors';
import { type Facing, type Recorder, VIDEO_BIT_RATE } from './types';

const PART_MS = 2000;
const TYPES = ['video/mp4;codecs=avc1.640028,mp4a.40.2', 'video/mp4;codecs=avc1', 'video/webm', 'video/mp4'];

const REFUSALS: Record<string, AppError['code']> = {
  NotAllowedError: 'recording.errors.browserDenied',
  SecurityError: 'recording.errors.browserDenied',
  NotFoundError: 'recording.errors.noCamera',
};

export async function openCamera(facing: Facing): Promise<MediaStream> {
  if (!navigator.mediaDevices || typeof MediaRecorder === 'undefined') {
    throw new AppError('recording.errors.browserTooOld');
  }
  return navigator.mediaDevices
    .getUserMedia({
      // A phone's browser turns these with the phone.
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: 1920,
        height: 1080,
        frameRate: 30,
      },
      // These are made for calls, and dull a voice.
      audio: { echoCancellation: false, noiseSuppression: false },
    })
    .catch((cause: DOMException) => {
      throw new AppError(REFUSALS[cause.name] ?? 'recording.errors.cameraFailed', {}, { cause });
    });
}

export const recorderOf =
  (stream: MediaStream): Recorder =>
  ({ stop, maxBytes, maxMs, onPart }) =>
    new Promise((resolve) => {
      const mimeType = TYPES.find((type) => MediaRecorder.isTypeSupported(type));
      const extension = mimeType === 'video/webm' ? 'webm' : 'mp4';
      // An MP4 is handed over only at a key frame.
      const options = {
        mimeType,
        videoBitsPerSecond: VIDEO_BIT_RATE,
        videoKeyFrameIntervalDuration: PART_MS,
      };
      const recorder = new MediaRecorder(stream, options);
      const end = () => recorder.state !== 'inactive' && recorder.stop();
      const ended = new AbortController();
      const until = { signal: ended.signal };
      const lastMs = Date.now() + maxMs - 2 * PART_MS;
      let bytes = 0;

      recorder.ondataavailable = ({ data: blob }) => {
        if (blob.size) onPart({ uri: URL.createObjectURL(blob), blob, sizeBytes: blob.size, extension });
        if ((bytes += blob.size) > maxBytes || Date.now() > lastMs) end();
      };
      // After an error too, the browser hands over what it has and then stops.
      recorder.onstop = () => resolve(ended.abort());
      recorder.start(PART_MS);
      stop.addEventListener('abort', end, until);
      // A call takes the microphone, which mutes its track.
      for (const track of stream.getTracks()) track.addEventListener('ended', end, until);
      for (const track of stream.getAudioTracks()) track.addEventListener('mute', end, until);
      addEventListener('beforeunload', (event) => event.preventDefault(), until);
    });
