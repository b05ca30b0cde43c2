import { readFileSync } from 'node:fs';
import { parseSync } from 'subtitle';
import { momentsOf } from '../../tests/support/corpusJobs';
import { colourDistance, frameAt, inkOf, inspect, pixelAt } from '../../tests/support/frames';
import { makeSpeech } from '../../tests/support/speech';
import { ffmpeg, makeVideo } from '../../tests/support/videos';
import { expect } from '../support/app';
import { standInFor } from '../support/standIn';
import { openFirefox } from './firefox';
import { testIn } from './user';
import { openWebKit } from './webkit';

/** Transcribes a video, changes a word, sees it previewed and saves the SRT. It ends when the burn does. */
async function captionVideo(user, page) {
  const { wavPath, words } = makeSpeech({ language: 'mixed', seconds: 7, pauseMs: 1200 });
  const video = makeVideo({ width: 360, height: 640, seconds: 7, audio: wavPath, args: ['-g', '30'] });
  const google = await standInFor(page);
  await google.addClip(video, words);

  await user.type('Google AI key', google.key);
  await user.tap('Test');
  await user.sees('New project');
  await user.drop(video);
  for (const control of ['Mixed', 'Transcribe', 'Agree and continue', 'Open', '[data-testid=caption-row]'])
    await user.tap(control);
  await user.type('Caption text', 'ක්‍රීඩා', { firstWord: true });
  await user.tap('Continue to editor');
  await user.seesCaption();
  await user.tap('Export');
  await user.tap('SRT');
  const cues = parseSync(readFileSync(await user.download('Save'), 'utf8')).map((node) => node.data);
  expect(cues.flatMap((cue) => cue.text.split(/\s+/))).toEqual([
    'ක්‍රීඩා',
    ...words.slice(1).map((word) => word.text),
  ]);
  expect(Math.abs(cues[0].start - words[0].startMs)).toBeLessThan(150);
  expect(await user.warnings()).toEqual([]);

  await user.tap('Burn-in video');
  await user.tap('Burn in captions');
  await user.sees(/Your video is ready|could not encode/);
  return { video, cues };
}

async function expectSoundVideo(user, page, { video, cues }) {
  expect(await user.warnings()).toEqual([]);
  const mp4 = await user.download('Save');
  expect(inspect(mp4)).toMatchObject({
    video: { codec_name: 'h264', width: 360, height: 640, nb_frames: '210' },
    audio: { codec_name: 'aac' },
  });
  ffmpeg(['-xerror', '-err_detect', 'explode', '-i', mp4, '-f', 'null', '-']);
  const { shown, blank } = momentsOf(cues);
  for (const timeMs of shown) expect(inkOf(frameAt(mp4, timeMs)).count).toBeGreaterThan(400);
  for (const timeMs of blank) expect(inkOf(frameAt(mp4, timeMs)).count).toBeLessThan(10);
  expect(colourDistance(pixelAt(frameAt(mp4, 0), 8, 8), pixelAt(frameAt(video, 0), 8, 8))).toBeLessThan(8);

  const played = await page.evaluate(
    async (base64) => {
      const player = Object.assign(document.createElement('video'), {
        src: `data:video/mp4;base64,${base64}`,
        muted: true,
      });
      await player.play();
      return [player.videoWidth, player.videoHeight];
    },
    readFileSync(mp4, 'base64'),
  );
  expect(played).toEqual([360, 640]);
}

testIn(openFirefox)(
  'in Firefox, a video becomes an SRT and a captioned MP4 that Chromium plays',
  async ({ user, page }) => {
    await expectSoundVideo(user, page, await captionVideo(user, page));
  },
);

const inWebKit = testIn(openWebKit);
inWebKit.describe(() => {
  inWebKit.skip(process.platform !== 'linux', 'WebKitGTK runs on Linux');

  // The H.264 encoder of WebKitGTK 2.50 spends next to no bits after its first frame, whatever it is asked for.
  inWebKit(
    'in WebKitGTK, a video becomes an SRT, and a spoilt MP4 is refused with its cause logged',
    async ({ user, page }) => {
      const job = await captionVideo(user, page);
      const warnings = await user.warnings();
      if (!warnings.length) return expectSoundVideo(user, page, job);
      await user.sees('This device could not encode the video');
      for (const warning of warnings) expect(warning).toMatch(/^encode .*a caption is missing/);
    },
  );
});
