import { readerOf } from '@/captions/alignment';
import { createCaptions } from '@/captions/create';
import { clipOf } from '@/captions/cuts';
import { setSegmentText, shiftAll } from '@/captions/edits';
import { textOf } from '@/captions/model';
import { writeSubtitles } from '@/captions/subtitles';
import { textsOf, timingFaults, wordsOf } from '@/captions/testing/captions';
import { INPUT_LIMITS } from '@/config/limits';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { makeSpeech } from '../../../tests/support/speech';
import { captionSessionsOf } from '../projects/captionSession';
import { importSubtitles, redoPassage, timeTranscript } from './fill';
import { readSubtitleFile } from './readFile';
import { createTypist } from './typing';

const { words, samples } = makeSpeech({ seconds: 40 });
const recording = { durationMs: 40_000, readAudio: readerOf(samples) };
const spoken = createCaptions(words, recording);
const srt = () => readSubtitleFile(Buffer.from(writeSubtitles(spoken, 'srt', undefined)));
const onTime = (captions) =>
  wordsOf(captions).filter((word, at) => Math.abs(word.startMs - words[at].startMs) <= 100).length /
  words.length;

let workspace, session;
const now = () => session.get().captions;
const start = (captions) => session.amend(() => captions);
beforeEach(async () => {
  session = await captionSessionsOf((workspace = memoryWorkspace())).open('project');
});
afterEach(() => {
  workspace.close();
  return session.flush();
});

describe('importing', () => {
  test('shows the cues at once, then aligns their words with few decodes, as one undo step', async () => {
    const readAudio = jest.fn(recording.readAudio);
    const aligned = importSubtitles(session, { ...recording, readAudio }, srt());
    const guessed = now();
    expect(textsOf(guessed)).toEqual(textsOf(spoken));
    await aligned;
    expect(onTime(now())).toBeGreaterThan(Math.max(0.85, onTime(guessed)));
    expect(now().segments.map((each) => [each.startMs, each.endMs])).toEqual(
      spoken.segments.map((each) => [each.startMs, each.endMs]),
    );
    expect(timingFaults(now())).toEqual([]);
    expect(readAudio).toHaveBeenCalledTimes(2);
    session.undo();
    expect(now().segments).toEqual([]);
  });

  test('never overwrites an edit made while it aligns', async () => {
    const aligned = importSubtitles(session, recording, srt());
    session.edit((captions) => setSegmentText(captions, captions.segments[0].id, 'mine'));
    const [mine] = now().segments;
    await aligned;
    expect(now().segments[0]).toBe(mine);
  });

  test('keeps the cues when it is stopped', async () => {
    const stop = new AbortController();
    const aligned = importSubtitles(session, recording, srt(), { signal: stop.signal });
    stop.abort();
    await expect(aligned).rejects.toMatchObject({ name: 'AbortError' });
    expect(textsOf(now())).toEqual(textsOf(spoken));
  });

  test('refuses a file over the limit', () => {
    expect(() => readSubtitleFile(new Uint8Array(INPUT_LIMITS.subtitleBytes + 1))).toThrow(
      'subtitles.errors.tooLarge',
    );
  });
});

describe('a pasted transcript', () => {
  test('is timed to the speech', async () => {
    expect(await timeTranscript(session, recording, textsOf(spoken).join('\n'))).toEqual({ straying: false });
    expect(onTime(now())).toBeGreaterThan(0.85);
  });

  test.each([
    ['noWords', recording, ' \n'],
    ['textTooLong', recording, 'a '.repeat(401)],
    ['noAudio', { ...recording, readAudio: null }, 'hello'],
  ])('is refused as %s', async (name, source, text) => {
    await expect(timeTranscript(session, source, text)).rejects.toThrow(`subtitles.errors.${name}`);
  });
});

describe('typing', () => {
  const [first] = spoken.segments;

  test('text rubbed out and typed again, key by key, gets its times back', async () => {
    start(spoken);
    const typist = createTypist(session, recording, first.id);
    const text = textOf(first);
    for (let length = text.length; length >= 0; length--) typist.type(text.slice(0, length));
    for (let length = 1; length <= text.length; length++) typist.type(text.slice(0, length));
    await typist.finish();
    expect(now()).toEqual(spoken);
  });

  test('a missed word is found in the time of the word that swallowed it', async () => {
    const [a, b, missed, ...rest] = first.words;
    const swallowed = [a, { ...b, endMs: rest[0].startMs }, ...rest];
    start({ ...spoken, segments: [{ ...first, words: swallowed }] });
    const typist = createTypist(session, recording, first.id);
    typist.type(textOf(first));
    expect(Math.abs(wordsOf(now())[2].startMs - missed.startMs)).toBeGreaterThan(60);
    await typist.finish();
    expect(Math.abs(wordsOf(now())[2].startMs - missed.startMs)).toBeLessThanOrEqual(60);
    expect(wordsOf(now())[1].startMs).toBe(b.startMs);
    expect(wordsOf(now()).slice(3)).toEqual(rest);
  });

  test('Undo inside an emptied field brings its text back, and leaves the edit before it', async () => {
    start(spoken);
    const second = spoken.segments[1];
    session.edit((captions) => setSegmentText(captions, first.id, 'corrected'));
    const typist = createTypist(session, recording, second.id);
    typist.type('');
    session.undo();
    await typist.finish();
    expect(textsOf(now()).slice(0, 2)).toEqual(['corrected', textOf(second)]);
  });

  test('an edit made between two keys survives the second', () => {
    start(spoken);
    const typist = createTypist(session, recording, first.id);
    typist.type(`${textOf(first)}!`);
    session.edit((captions) => shiftAll(captions, 100, recording.durationMs));
    typist.type(`${textOf(first)}!!`);
    expect(now().segments[0].startMs).toBe(first.startMs + 100);
  });
});

describe('a passage heard again', () => {
  const [first] = spoken.segments;
  const heard = [{ text: 'again', startMs: first.startMs, endMs: first.endMs }];

  test('changes nothing when nothing is heard', async () => {
    start(spoken);
    await expect(redoPassage(session, first, async () => ({ words: [], gaps: [] }))).rejects.toThrow(
      'transcript.errors.nothingHeard',
    );
    expect(now()).toBe(spoken);
  });

  test('never overwrites a newer edit', async () => {
    start(spoken);
    const late = redoPassage(session, first, async () => ({ words: heard, gaps: [] }));
    session.edit((captions) => setSegmentText(captions, first.id, 'mine'));
    await expect(late).rejects.toThrow('transcript.errors.editedMeanwhile');
    expect(textsOf(now())[0]).toBe('mine');
  });
});

test("a transcript that is pasted into a clip is timed to the clip's own stretch of the source", async () => {
  const own = words.filter(({ startMs }) => startMs > 25_000);
  const trim = { startMs: own[0].startMs - 50, endMs: 40_000 };
  start(clipOf(shiftAll(spoken, 10, 40_000), trim, 40_000));
  const readAudio = jest.fn(recording.readAudio);
  await timeTranscript(session, { ...recording, readAudio }, textOf({ words: own }));
  expect(Math.min(...readAudio.mock.calls.map(([span]) => span.startMs))).toBe(trim.startMs);
  const timed = wordsOf(now()).slice(-own.length);
  expect(timed.filter((word, at) => Math.abs(word.startMs - own[at].startMs) > 200)).toEqual([]);
  expect([timingFaults(now(), 40_000), now().shift]).toEqual([[], undefined]);
});
