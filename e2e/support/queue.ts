import { makeSpeech } from '../../tests/support/speech';
import { makeVideo } from '../../tests/support/videos';

/** Small videos of the same mixed speech, which the stand-in is taught. */
export async function spokenVideos(google, names, seconds = 6) {
  const { wavPath, words } = makeSpeech({ seconds });
  await google.addClip(wavPath, words);
  const shape = { width: 180, height: 320, frameRate: 5, seconds, audio: wavPath };
  return { words, paths: names.map((name) => makeVideo({ ...shape, name: `${name}.mp4` })) };
}

export const jobCard = (page, name) =>
  page.getByTestId('job').filter({ has: page.getByText(name, { exact: true }) });
