import { compareWords } from '../../src/services/deviceCheck/compare';
import {
  button,
  expect,
  openTab,
  startAsNewUser,
  storedCaptions,
  test,
  transcribeVideos,
} from '../support/app';
import { jobCard, spokenVideos } from '../support/queue';

test('a mixed 60 s clip becomes ready, with words of both scripts in order', async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  const { paths, words: truth } = await spokenVideos(google, ['review'], 60);
  await transcribeVideos(page, paths);
  await expect(jobCard(page, 'review')).toContainText('Ready', { timeout: 120_000 });
  await openTab(page, 'Home');
  await button(page, 'review, Ready').click();
  await page.waitForURL(/\/projects\//);

  const { segments } = await storedCaptions(page, /projects\/([^/]+)/.exec(page.url())[1]);
  const words = segments.flatMap((segment) => segment.words);
  expect(new Set(words.map(({ script }) => script))).toEqual(new Set(['sinhala', 'latin']));
  expect(
    words.every((word, i) => word.startMs < word.endMs && word.startMs >= (words[i - 1]?.endMs ?? 0)),
  ).toBe(true);
  expect(words.map(({ text }) => text)).toEqual(truth.map(({ text }) => text));
  expect(compareWords(words, truth).onTime / truth.length).toBeGreaterThan(0.9);

  const uploads = (await google.generations()).flatMap(({ audio }) => audio ?? []);
  expect(uploads).toMatchObject([{ channels: 1 }]);
  expect(uploads[0].bytes).toBeLessThan(300_000);
});
