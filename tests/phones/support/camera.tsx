import { copyFileSync, mkdirSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Component } from 'react';
import { View } from 'react-native';
import { disk } from './disk';

/** What the camera will film, and the recording under way. */
export const lens = { videoPath: '', recording: undefined };

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
};

/** As expo-camera does, it writes into the cache's Camera folder, and a failure does not say where. */
export class CameraView extends Component {
  componentDidMount() {
    setTimeout(() => this.props.onCameraReady());
  }

  recordAsync({ maxFileSize, maxDuration }) {
    if (this.props.mode !== 'video') throw new Error('The camera is not in video mode');
    if (![maxFileSize, maxDuration].every((limit) => limit === (limit | 0)))
      throw new Error('Android takes an Int');
    const path = join(disk.cache, 'Camera', `${randomUUID()}.mp4`);
    mkdirSync(join(disk.cache, 'Camera'), { recursive: true });
    return new Promise((resolve, reject) => {
      const ending = (settle) => () => {
        copyFileSync(lens.videoPath, path);
        lens.recording = undefined;
        settle();
      };
      lens.recording = {
        stop: ending(() => resolve({ uri: pathToFileURL(path).href })),
        fail: ending(() => reject(new Error('Video Recording Failed'))),
      };
    });
  }

  stopRecording() {
    lens.recording?.stop();
  }

  render() {
    return <View testID={`camera-${this.props.facing}`} />;
  }
}
