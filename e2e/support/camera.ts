import { findChromium } from '../../tools/setup/programs.mjs';
import { makeFile } from '../../tests/support/videos';
import { expect } from './app';

/** The voice starts this long after the camera does, which leaves time for the countdown. */
const SILENCE_MS = 4000;

/** Options for `test.use`: a small upright camera, and a microphone that says a sound file once. */
export function fakeCamera(soundPath) {
  const picture = makeFile('camera.y4m', [
    '-f',
    'lavfi',
    '-i',
    'testsrc2=s=360x640:r=15:d=1',
    '-pix_fmt',
    'yuv420p',
  ]);
  const voice = makeFile('voice.wav', ['-i', soundPath, '-af', `adelay=${SILENCE_MS}:all=1`, '-ar', '48000']);
  const args = [
    '--enable-unsafe-swiftshader',
    '--mute-audio',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${picture}`,
    `--use-file-for-fake-audio-capture=${voice}%noloop`,
  ];
  return { permissions: ['camera', 'microphone'], launchOptions: { executablePath: findChromium(), args } };
}

/** Call it as the camera turns on. The page itself taps Record, so that a busy machine misses no word. */
export async function startTake(page) {
  await page.waitForFunction(
    () => {
      document.querySelector('[aria-label="Record"]')?.click();
      return document.querySelector('[aria-label="Stop recording"]');
    },
    undefined,
    { polling: 100 },
  );
}

export async function untilFilmed(page, seconds) {
  const filmed = async () => {
    const [, minutes, rest] = /(\d+):(\d\d)/.exec(await page.getByTestId('recording').innerText());
    return 60 * minutes + Number(rest);
  };
  await expect
    .poll(filmed, { timeout: 30_000 + 1000 * seconds, intervals: [250] })
    .toBeGreaterThanOrEqual(seconds);
}
