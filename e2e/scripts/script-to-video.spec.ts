import { speakSentences } from '../../src/captions/alignment/testing/fixtures';
import { writeWav } from '../../tests/support/speech';
import { ffmpeg, makeFile } from '../../tests/support/videos';
import { button, expect, pickFiles, storedCaptions, test } from '../support/app';
import { fakeCamera, startTake, untilFilmed } from '../support/camera';
import { burnAndSave } from '../support/exportScreen';
import { askForScript, meter, openBrief, sent } from '../support/scripts';

const [HOOK, BEAT, ENDING] = [
  'Welcome back to Galle, friends.',
  'The morning train was completely packed.',
  'Please leave your questions.',
];
const SCRIPT = {
  hooks: [HOOK],
  beats: [BEAT],
  ending: ENDING,
  title: 'A day in Galle',
  description: 'By train.',
  hashtags: ['#Galle'],
};
const reading = speakSentences('en', [HOOK, 'The morning train was', BEAT, ENDING]);
test.use(fakeCamera(writeWav(reading.samples)));

const projectIn = (page) => /projects\/([^/]+)/.exec(page.url())[1];
const wordsIn = ({ segments }) => segments.flatMap((segment) => segment.words);
const textOf = (words) => words.map(({ text }) => text).join(' ');

/** The mean colour of part of a frame, given as FFmpeg's crop, as red, green and blue. */
const colourAt = (path, seconds, crop) => [
  ...ffmpeg([
    '-ss',
    String(seconds),
    '-i',
    path,
    '-frames:v',
    '1',
    '-vf',
    `crop=${crop},scale=1:1:flags=area`,
    '-f',
    'rawvideo',
    '-pix_fmt',
    'rgb24',
    '-',
  ]),
];
const secondsOf = (path) => ffmpeg(['-i', path, '-ac', '1', '-ar', '1000', '-f', 'u8', '-']).length / 1000;

async function fromTopic(page) {
  const google = await openBrief(page);
  await google.fail({ fault: 'say', text: JSON.stringify(SCRIPT), times: 2 });
  await askForScript(page, 'Galle by train', ['English', '15 s']);
  await expect(meter(page)).toBeVisible();
  return google;
}

test('a topic becomes a recorded, tightened and captioned video', async ({ page }) => {
  await fromTopic(page);
  await button(page, 'Teleprompter').click();
  await button(page, 'Film yourself').click();
  await startTake(page);
  await untilFilmed(page, Math.ceil(reading.spans.at(-1).endMs / 1000) + 4);
  await button(page, 'Stop recording').click();
  await button(page, 'Caption this take').click();
  await expect(page.getByRole('switch', { name: /Cut the retakes \(1\)/ })).toBeChecked();
  await page.getByRole('switch', { name: 'Show the hook as a title' }).click();
  await button(page, 'Continue').click();

  await page.waitForURL(/\/transcript$/);
  const captions = await storedCaptions(page, projectIn(page));
  const stays = ({ startMs, endMs }) =>
    !captions.cuts.some((cut) => cut.startMs < (startMs + endMs) / 2 && cut.endMs > (startMs + endMs) / 2);
  expect(textOf(wordsIn(captions).filter(stays))).toBe([HOOK, BEAT, ENDING].join(' '));
  expect(captions.titles.map(({ text }) => text)).toEqual([HOOK]);

  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();
  const { path } = await burnAndSave(page);
  const [hook, fluff, beat, ending] = reading.spans;
  const tightMs = ending.endMs - hook.startMs - (beat.startMs - fluff.startMs);
  expect(Math.abs(secondsOf(path) * 1000 - tightMs)).toBeLessThan(900);
  expect(Math.min(...colourAt(path, 0.5, 'iw/3:ih/60:iw/3:ih*0.21'))).toBeGreaterThan(120);
});

test('a topic becomes a video with no camera, with the script’s text for its post', async ({ page }) => {
  const google = await fromTopic(page);
  const photo = (colour) =>
    makeFile(`${colour}.png`, ['-f', 'lavfi', '-i', `color=${colour}:s=320x240`, '-frames:v', '1']);
  await button(page, /^Make a video with no camera/).click();
  await pickFiles(page, button(page, 'Hook: choose a photo'), photo('red'));
  await pickFiles(page, button(page, 'Ending: choose a photo'), photo('blue'));
  await expect(button(page, 'Ending: remove the photo')).toBeVisible();
  await button(page, 'Make video').click();

  await page.waitForURL(/\/editor$/);
  const words = wordsIn(await storedCaptions(page, projectIn(page)));
  expect(textOf(words)).toBe([HOOK, BEAT, ENDING].join(' '));
  await button(page, 'Export').click();
  await button(page, /^Post text/).click();
  await expect(page.getByRole('dialog')).toContainText(/A day in Galle.*By train\..*#Galle/s);
  await button(page, 'Close').click();

  const { path } = await burnAndSave(page);
  const strongest = (word) => {
    const colour = colourAt(path, (word.startMs + word.endMs) / 2000, 'iw:ih/4:0:0');
    return 'rgb'[colour.indexOf(Math.max(...colour))];
  };
  expect([words[0], words.at(-5), words.at(-4)].map(strongest)).toEqual(['r', 'r', 'b']);
  expect(await sent(google)).toHaveLength(3);
});
