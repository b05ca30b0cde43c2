import fc from 'fast-check';
import { createCaptions } from '../create';
import { wrapLines } from '../lines';
import { captionsSchema, textOf } from '../model';
import { DEFAULT_LOOK } from '../styles/presets';
import { lineLoad, scriptOf } from '../units';
import { createSegment, createWord } from '../words';

export const VOCABULARY = [
  ...['ශ්‍රී', 'ලංකාව', 'ක්‍රීඩා', 'ආචාර්‍ය්‍ය', 'කොහොමද?', 'එක', 'videoඑක', 'අධ්‍යාපනය', 'හරි,'],
  ...['a', 'the', 'phone', 'today.', 'internationalisation', '2,500', '👨‍👩‍👧'],
];

/** Words one after another, from `[text, lengthMs, gapBeforeMs]`. */
export function spoken(entries) {
  let endMs = 0;
  return entries.map(([text, lengthMs = 300, gapMs = 0]) => {
    const startMs = endMs + gapMs;
    endMs = startMs + lengthMs;
    return { text, startMs, endMs };
  });
}

export const say = (text, lengthMs = 300) => spoken(text.split(' ').map((word) => [word, lengthMs]));

export const anySpeech = fc
  .array(
    fc.tuple(
      fc.constantFrom(...VOCABULARY),
      fc.integer({ min: 10, max: 1200 }),
      fc.oneof(fc.constant(0), fc.constant(0), fc.integer({ min: 0, max: 450 }), fc.nat(2000)),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(spoken);

/** Captions with one segment for each list of `[text, startMs, endMs]`. */
export const captionsOf = (...segments) => ({
  look: DEFAULT_LOOK,
  wordsPerCaption: null,
  segments: segments.map((entries) => {
    const words = entries.map(([text, startMs, endMs]) => createWord({ text, startMs, endMs }));
    return createSegment(words, { startMs: words[0].startMs, endMs: words.at(-1).endMs });
  }),
});

/** An hour of mixed speech: 10,000 words. */
export const hourOfCaptions = (count = 10_000) =>
  createCaptions(
    spoken(Array.from({ length: count }, (_, n) => [VOCABULARY[(n * 7) % 15], 300, n % 11 ? 10 : 500])),
    { durationMs: 3_600_000 },
  );

export const wordsOf = ({ segments }) => segments.flatMap((segment) => segment.words);
export const timesOf = (captions) => wordsOf(captions).map((word) => [word.text, word.startMs, word.endMs]);
export const textsOf = ({ segments }) => segments.map(textOf);

/** The specification's timing validation: a list of what is wrong. */
export function timingFaults(captions, durationMs = Infinity) {
  const faults = captionsSchema.safeParse(captions).success ? [] : ['schema'];
  const ids = [...captions.segments, ...wordsOf(captions)].map(({ id }) => id);
  if (new Set(ids).size !== ids.length) faults.push('an id is used twice');
  let timeMs = 0;
  const reach = (what, nextMs, leastMs = 0) => {
    if (nextMs - timeMs < leastMs) faults.push(`${what} at ${nextMs}, after ${timeMs}`);
    timeMs = nextMs;
  };
  for (const segment of captions.segments) {
    reach('segment starts', segment.startMs);
    for (const word of segment.words) {
      reach('word starts', word.startMs);
      reach('word ends', word.endMs, 1);
      if (/\s/.test(word.text) || word.script !== scriptOf(word.text)) faults.push(`word "${word.text}"`);
    }
    reach('segment ends', segment.endMs);
  }
  reach('video ends', durationMs);
  return faults;
}

/** The specification's line building: a list of what is wrong. */
export function lineFaults(segments, durationMs = Infinity) {
  return segments.flatMap((segment, index) => {
    const { words, startMs, endMs } = segment;
    const lines = wrapLines(words);
    const hemmedIn =
      startMs === (segments[index - 1]?.endMs ?? 0) && endMs === (segments[index + 1]?.startMs ?? durationMs);
    return [
      lines.length > 2 && 'three lines',
      lines.some((line) => line.length > 1 && lineLoad(textOf({ words: line })) > 1) && 'a line is too long',
      words.some((word, at) => at > 0 && word.startMs - words[at - 1].endMs > 400) && 'holds a pause',
      endMs - startMs > 7000 && 'over 7 s',
      endMs - startMs < 800 && !hemmedIn && 'under 0.8 s beside a silence',
    ]
      .filter(Boolean)
      .map((fault) => `${fault}: ${textOf(segment)}`);
  });
}
