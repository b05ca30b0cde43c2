import { execFileSync } from 'node:child_process';
import { makeSpeech } from '../../tests/support/speech';
import { makeVideo } from '../../tests/support/videos';
import { button, choice, expect, pickFiles, storedCaptions, test } from '../support/app';
import {
  field,
  meter,
  openBrief,
  sent,
  spoken,
  spokenTexts,
  TOPIC,
  typeScript,
  writeScript,
} from '../support/scripts';

const CAPTION = 'Caption a video with this script';
const videoOf = ({ wavPath, words }) =>
  makeVideo({ audio: wavPath, seconds: Math.ceil(words.at(-1).endMs / 1000) + 1 });
const textOf = ({ words }) => words.map((word) => word.text).join(' ');
const scrolled = (page) => page.getByTestId('prompter-text').evaluate((view) => view.scrollTop);

async function captionedWords(page) {
  await button(page, 'Continue').click();
  await page.waitForURL(/\/transcript$/);
  const { segments } = await storedCaptions(page, /projects\/([^/]+)/.exec(page.url())[1]);
  return segments.flatMap((segment) => segment.words);
}

test('a topic becomes an edited script, a teleprompter and a captioned video', async ({ page }) => {
  const google = await openBrief(page);
  await writeScript(page, 'Phone එකෙන් video හදන හැටි', ['Funny', '15 s']);
  await expect(meter(page)).toContainText('Fits');

  await button(page, /^Use this hook: මේකට/).click();
  await spoken(page, 'Ending').fill('ශ්‍රී ලංකාවේ හැමෝටම share කරන්න.');
  const script = await spokenTexts(page);
  expect(script[0]).toBe('මේකට අලුත් phone එකක් ඕනේ නෑ.');

  await button(page, 'Teleprompter').click();
  await expect(page.getByTestId('prompter')).toContainText('ශ්‍රී ලංකාවේ හැමෝටම share කරන්න.');
  for (let step = 0; step < 10; step++) await button(page, 'Increase Speed').click();
  await button(page, 'Start').click();

  const audio = test.info().outputPath('reading.wav');
  execFileSync('espeak-ng', ['-v', 'si', '-w', audio, script.join(' ')]);
  await pickFiles(page, button(page, 'Caption your recording'), makeVideo({ audio, seconds: 25 }));
  expect(textOf({ words: await captionedWords(page) })).toBe(script.join(' '));
  await expect(button(page, 'Continue to editor')).toBeVisible();
  expect(await sent(google)).toHaveLength(1);
});

test('the teleprompter counts down, scrolls, pauses, seeks and keeps its settings', async ({ page }) => {
  await openBrief(page);
  await writeScript(page, 'Light', ['3 min']);
  const total = /\d:\d\d/.exec(await meter(page).innerText())[0];
  await button(page, 'Teleprompter').click();
  const left = page.getByRole('timer');
  await expect(left).toHaveText(`${total} left`);

  await button(page, 'Teleprompter settings').click();
  await choice(page, '10 s').click();
  await page.getByRole('switch', { name: 'Mirror' }).click();
  await button(page, 'Increase Text size').click();
  await page.keyboard.press('Escape');
  await button(page, 'Start').click();
  await expect(page.getByTestId('countdown')).toBeVisible();
  expect(await scrolled(page)).toBe(0);
  await expect.poll(() => scrolled(page)).toBeGreaterThan(30);
  await button(page, 'Increase Speed').click();
  const before = await scrolled(page);
  await expect.poll(() => scrolled(page)).toBeGreaterThan(before + 30);

  await page.getByTestId('prompter').click();
  await expect(button(page, 'Start')).toBeVisible();
  await page.mouse.wheel(0, 4000);
  await expect(left).toHaveText(/^[01]:\d\d left$/);
  await button(page, 'Back to the start').click();
  await expect.poll(() => scrolled(page)).toBe(0);

  await page.reload();
  await expect(page.getByTestId('prompter')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await expect(page.getByText('ඔයාගේ videos ඇයි මෙච්චර dark?')).toHaveCSS('font-size', '38px');
});

test('a recording that strays is transcribed with the script as a spelling hint', async ({ page }) => {
  const google = await openBrief(page);
  await writeScript(page, 'Light', ['15 s', 'English']);
  const [hook] = await spokenTexts(page);
  const speech = makeSpeech({ language: 'mixed', seconds: 15 });
  await google.addClip(speech.wavPath, speech.words);

  await pickFiles(page, button(page, CAPTION), videoOf(speech));
  await expect(page.getByText('The recording strays from the script')).toBeVisible();
  expect(await sent(google)).toHaveLength(1);
  await button(page, 'Transcribe it').click();
  await button(page, 'Agree and continue').click();
  await expect.poll(async () => (await sent(google)).find(({ audio }) => audio)?.prompt).toContain(hook);
});

test('without a key, a typed script captions a video and teaches the app the speaker’s pace', async ({
  page,
}) => {
  await openBrief(page, { key: false });
  await expect(button(page, 'Write script')).toBeDisabled();
  await expect(page.getByText('AI features are off').last()).toBeVisible();
  const speech = makeSpeech({ language: 'mixed', seconds: 20 });
  await typeScript(page, textOf(speech));

  await pickFiles(page, button(page, CAPTION), makeVideo({ audio: false }));
  await expect(page.getByText('That video has no sound')).toBeVisible();
  await pickFiles(page, button(page, CAPTION), videoOf(speech));
  const words = await captionedWords(page);
  const near = words.filter((word, at) => Math.abs(word.startMs - speech.words[at].startMs) <= 100);
  expect(near.length / speech.words.length).toBeGreaterThan(0.9);

  await button(page, 'Back').click();
  await expect(meter(page)).toContainText(/^0:(18|19|20)/);
  await meter(page).click();
  await expect(page.getByText('Timed at your own pace')).toBeVisible();
});

test('a script starts from a transcript only after the user agrees to send it', async ({ page }) => {
  const google = await openBrief(page);
  const speech = makeSpeech({ language: 'si', seconds: 8 });
  await typeScript(page, textOf(speech));
  await pickFiles(page, button(page, CAPTION), videoOf(speech));
  await captionedWords(page);

  await page.goto('/new-script');
  for (const answer of ['Cancel', 'Agree and send']) {
    await button(page, 'Start from a transcript').click();
    await page.getByRole('dialog').getByRole('button', { name: /video/ }).click();
    await expect(button(page, 'Agree and send')).toBeVisible();
    await button(page, answer).click();
  }
  await expect(field(page, TOPIC)).toBeEmpty();
  await button(page, 'Write script').click();
  await expect(meter(page)).toBeVisible();
  expect((await sent(google))[0].prompt).toContain(textOf(speech));
});
