import { createCaptions } from '../../src/captions/create';
import { textOf } from '../../src/captions/model';
import { makeSpeech, writeWav } from '../../tests/support/speech';
import { makeVideo } from '../../tests/support/videos';
import {
  addVideo,
  button,
  expect,
  pickFiles,
  startAsNewUser,
  storeCaptions,
  storedCaptions,
  test,
  transcribeVideos,
} from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';
import { rows } from '../support/transcript';

const SMALL = { width: 180, height: 320, frameRate: 5 };
const field = (page) => page.getByLabel('Caption text', { exact: true });

test('Retry asks before it replaces typed captions, and they can be restored after a restart', async ({
  page,
}) => {
  const google = await startAsNewUser(page, { key: true });
  const { paths } = await spokenVideos(google, ['talk'], 4);
  await google.fail({ fault: 'region' });
  await transcribeVideos(page, paths);
  await button(jobCard(page, 'talk'), 'Open').click();
  await button(page, 'Type captions').click();
  await page.getByRole('dialog').getByRole('textbox').last().fill('මගේ වචන');
  await button(page.getByRole('dialog'), 'Add caption').click();
  const review = page.url();
  await expect.poll(async () => (await storedCaptions(page, review.split('/')[4])).segments).toHaveLength(1);

  await google.fail();
  await page.goto('/queue');
  await button(jobCard(page, 'talk'), 'Retry').click();
  await expect(page.getByText('Replace the captions of “talk”?')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(jobCard(page, 'talk')).toContainText('Ready');

  await page.goto(review);
  await expect(rows(page).first()).toContainText('අද');
  await button(page, 'More').click();
  await button(page, 'Earlier captions').click();
  await button(page, 'Restore').click();
  await expect(rows(page)).toHaveText([/මගේ\s*වචන/]);
});

test('two tabs that type in different captions at once both keep their text', async ({ page, context }) => {
  await startAsNewUser(page);
  const id = await addVideo(page, makeVideo({ ...SMALL, seconds: 6 }));
  const words = ['one', 'two'].map((text, at) => ({ text, startMs: at * 3000, endMs: at * 3000 + 900 }));
  await storeCaptions(page, id, createCaptions(words, { durationMs: 6000 }));
  await page.reload();
  const [other] = await Promise.all([
    context.waitForEvent('page'),
    page.evaluate(() => void open(location.href)),
  ]);
  const tabs = [page, other];
  for (const [at, tab] of tabs.entries()) await rows(tab).nth(at).click();
  await Promise.all(tabs.map((tab, at) => field(tab).fill(['එක', 'දෙක'][at])));
  await expect.poll(async () => (await storedCaptions(page, id)).segments.map(textOf)).toEqual(['එක', 'දෙක']);
  for (const [at, tab] of tabs.entries())
    await expect(tab.getByText(['දෙක', 'එක'][at], { exact: true })).toBeVisible();
});

test('corrected words follow a new cut, and what differs is shown first', async ({ page }) => {
  const { wavPath, samples, words } = makeSpeech({ seconds: 12 });
  const [fromMs, toMs] = [6, 11].map((index) => words[index].startMs - 15);
  const shorter = writeWav(
    Int16Array.from([...samples.subarray(0, fromMs * 16), ...samples.subarray(toMs * 16)]),
  );
  const corrected = words.map((word, at) => (at === 12 ? { ...word, text: 'ක්‍රීඩා' } : word));
  await startAsNewUser(page);
  const id = await addVideo(page, makeVideo({ ...SMALL, seconds: 12, audio: wavPath, name: 'talk.mp4' }));
  await storeCaptions(page, id, createCaptions(corrected, { durationMs: 12_000 }));

  await page.goto('/');
  await button(page, 'Options for talk').click();
  await button(page, 'Replace video').click();
  const unrelated = makeVideo({
    ...SMALL,
    seconds: 4,
    audio: makeSpeech({ language: 'en', seconds: 4 }).wavPath,
  });
  await pickFiles(page, button(page, 'Pick the new video'), unrelated);
  await expect(page.getByText(/^None of this project's words/)).toBeVisible();
  const seconds = 12 - (toMs - fromMs) / 1000;
  await pickFiles(page, button(page, 'Pick another video'), makeVideo({ ...SMALL, seconds, audio: shorter }));
  await expect(page.getByTestId('difference')).toHaveText([/මේකේ camera quality නම් සුපිරි\.$/]);
  await button(page, 'Use this video').click();

  await expect(rows(page).nth(1)).toContainText('ක්‍රීඩා');
  const moved = (await storedCaptions(page, id)).segments.flatMap((segment) => segment.words);
  expect(moved).toHaveLength(words.length - 5);
  expect(Math.abs(moved[7].startMs - (words[12].startMs - (toMs - fromMs)))).toBeLessThan(30);
});
