import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { frameAt, inspect } from './frames';
import { makeFile } from './videos';

const DATA = resolve('../shared/data');
const SECONDS = 16;

export const CORPUS_JOBS = [
  { speech: 'spliced-mixed-booking', language: 'mixed', video: 'rotated-180.mp4' },
  { speech: 'talk-cold', language: 'en', video: 'selfie-mono-44k.mp4' },
];

/** Real speech over real footage, looped and not re-encoded, with the words that are said in it. */
export function corpusVideo({ speech, video }) {
  const all = JSON.parse(readFileSync(join(DATA, 'speech', `${speech}.words.json`), 'utf8'));
  const words = all.filter(({ endMs }) => endMs < (SECONDS - 2) * 1000);
  const silent = makeFile('loop.mp4', [
    '-stream_loop',
    '-1',
    '-i',
    join(DATA, 'video', video),
    '-an',
    '-c',
    'copy',
    '-t',
    String(SECONDS),
  ]);
  const sound = `atrim=end=${words.at(-1).endMs / 1000},adelay=500,apad=whole_dur=${SECONDS}`;
  return {
    video: makeFile(`${speech}.mp4`, [
      '-i',
      silent,
      '-i',
      join(DATA, 'speech', `${speech}.flac`),
      '-af',
      sound,
      '-c:v',
      'copy',
      '-c:a',
      'aac',
      '-ar',
      '44100',
    ]),
    words: words.map((word) => ({ ...word, startMs: word.startMs + 500, endMs: word.endMs + 500 })),
  };
}

/** The middle of each cue, and of each gap between cues that is longer than a few frames. */
export const momentsOf = (cues) => ({
  shown: cues.map(({ start, end }) => (start + end) / 2),
  blank: cues.flatMap(({ start }, i) => {
    const from = cues[i - 1]?.end ?? 0;
    return start - from > 150 ? [(from + start) / 2] : [];
  }),
});

function changedPixels(source, output, timeMs) {
  const [before, after] = [frameAt(source, timeMs).rgba, frameAt(output, timeMs).rgba];
  let count = 0;
  for (let at = 1; at < before.length; at += 4) if (Math.abs(before[at] - after[at]) > 80) count++;
  return count;
}

/** The export has the source's size and sound, the spoken words on time, and captions only during cues. */
export function expectCaptioned(expect, { video, mp4, cues, words }) {
  const [source, output] = [inspect(video), inspect(mp4)];
  expect([output.video.width, output.video.height]).toEqual([source.video.width, source.video.height]);
  expect(Number(output.audio.duration)).toBeCloseTo(Number(source.audio.duration), 1);

  const cueWords = cues.map((cue) => cue.text.split(/\s+/));
  expect(cueWords.flat()).toEqual(words.map((word) => word.text));
  cues.forEach((cue, i) =>
    expect(Math.abs(cue.start - words[cueWords.slice(0, i).flat().length].startMs)).toBeLessThan(300),
  );

  const { shown, blank } = momentsOf(cues);
  expect(blank.length).toBeGreaterThan(0);
  for (const timeMs of shown) expect(changedPixels(video, mp4, timeMs)).toBeGreaterThan(500);
  for (const timeMs of blank) expect(changedPixels(video, mp4, timeMs)).toBeLessThan(50);
}
