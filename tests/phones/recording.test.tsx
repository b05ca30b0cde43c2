import { control, launch, see, setAppState, tap, type, until } from './support/app';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { prompterOf } from '@/services/scripts/preferences';
import { makeSpeech } from '../support/speech';
import { makeVideo } from '../support/videos';
import { Camera, lens } from './support/camera';
import { disk } from './support/disk';

let speech;
beforeAll(() => {
  speech = makeSpeech({ seconds: 3 });
  lens.videoPath = makeVideo({ width: 360, height: 640, seconds: 3, audio: speech.wavPath });
});

async function openTeleprompter() {
  await launch({
    seed: (workspace) => prompterOf(workspace).update((was) => ({ ...was, countdownSeconds: 0 })),
  });
  await tap('Tools', 'Script writer', 'New script', 'Write it myself');
  await type('Beat 1: spoken words', speech.words.map(({ text }) => text).join(' '));
  await tap('Teleprompter');
}

test('a refused microphone is explained, and after that a take becomes captions', async () => {
  await openTeleprompter();
  Camera.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Film yourself');
  await see(/needs the microphone/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await tap('Retry', 'Switch camera');
  await until(() => screen.queryByTestId('camera-back'));
  await tap('Record');
  await until(() => lens.recording);
  await tap('Stop recording', 'Caption this take', 'Continue');
  await control(/^අද අපි බලන්නේ/);
  expect(disk.filesUnder(disk.cache).filter((name) => name.startsWith('Camera'))).toEqual([]);
});

test('leaving the app, and a camera that fails in a call, each keep the take', async () => {
  await openTeleprompter();
  await tap('Film yourself', 'Record');
  await until(() => lens.recording);
  await setAppState('background');
  await control('Take 1');
  await setAppState('active');

  await tap('Retake', 'Record');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  (await until(() => lens.recording)).fail();
  await see(/was interrupted/);
  warn.mockRestore();
  await control('Take 2');
});
