import { createCaptions } from '../../src/captions/create';
import { makeSpeech } from '../../tests/support/speech';
import { makeVideo } from '../../tests/support/videos';
import { addVideo, expect, startAsNewUser, storeCaptions, storedCaptions } from './app';

export const rows = (page) => page.getByTestId('caption-row');
export const row = (page, text) => rows(page).filter({ hasText: text });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/**
 * A new user on Transcript review, with a video that opens with 12 s of mixed speech. `captions` makes the project's
 * captions from the words that are really said; without it the project has none.
 */
export async function openTranscript(page, { captions, key = false, audio = true, seconds = 12 } = {}) {
  const { wavPath, words } = makeSpeech({ seconds: 12 });
  const video = makeVideo({ width: 72, height: 128, seconds, frameRate: 2, audio: audio && wavPath });
  const google = await startAsNewUser(page, { key });
  await google?.addClip(video, words);
  const projectId = await addVideo(page, video);
  if (captions) {
    await storeCaptions(page, projectId, captions(words));
    await page.reload();
    await expect(rows(page).first()).toBeVisible();
  }
  const saved = async () => (await storedCaptions(page, projectId))?.segments ?? [];
  const savedWords = async () => (await saved()).flatMap((segment) => segment.words);
  const savedTexts = async () =>
    (await saved()).map((segment) => segment.words.map((word) => word.text).join(' '));
  return { words, google, saved, savedWords, savedTexts };
}

export const asSpoken = (words) => createCaptions(words, { durationMs: 12_000 });

/** The share of words that start within 100 ms of when they are said. */
export const shareOnTime = (found, said) =>
  said.filter(
    (word, at) => found[at]?.text === word.text && Math.abs(found[at].startMs - word.startMs) <= 100,
  ).length / said.length;
