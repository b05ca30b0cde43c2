import type { Segment } from '../model';
import { scriptOf, splitWords } from '../units';
import type { CaptionStyle } from './schema';
import type { SmartId } from './smart';

/** Sample words take turns at being usual, quick and quiet, or slow and loud, so that every smart style shows. */
const DELIVERIES = [
  { ms: 420, loudnessDb: 0 },
  { ms: 240, loudnessDb: -6 },
  { ms: 700, loudnessDb: 6 },
  { ms: 420, loudnessDb: 0 },
  { ms: 420, loudnessDb: 3 },
];
const HOLD_MS = 600;

/** A caption for previews, spoken from time zero. A new line in the text is a new line in the caption. */
export function sampleSegment(text: string): Segment {
  let endMs = 0;
  const words = text
    .split('\n')
    .flatMap((line) => splitWords(line).map((word, at, all) => ({ word, breakAfter: at === all.length - 1 })))
    .map(({ word, breakAfter }, index) => {
      const { ms, loudnessDb } = DELIVERIES[index % DELIVERIES.length]!;
      endMs += ms;
      return {
        id: `${index}`,
        text: word,
        script: scriptOf(word),
        startMs: endMs - ms,
        endMs,
        loudnessDb,
        breakAfter,
      };
    });
  return { id: 'sample', startMs: 0, endMs: endMs + HOLD_MS, words };
}

export const FONT_SAMPLES = {
  sinhala: { short: 'ආයුබෝවන්\nශ්‍රී ලංකා', long: 'අපේ ශ්‍රී ලංකාව' },
  latin: { short: 'Hello\nSri Lanka', long: 'Hello Sri Lanka' },
};

const SMART_SAMPLES: Record<string, string> = {
  keywords: 'මේක the secret',
  numbers: 'අද 50%\nඅඩුවට',
  loudness: 'මේක නම්\nwow',
  script: 'මගේ new\nvideo එක',
  pace: 'ඉක්මනට\nthen slow',
  questions: 'ඇයි මේ\ntrend එක?',
} satisfies Record<SmartId, string>;

/** A smart style reacts only to certain words, so it is previewed on those. */
export const sampleFor = ({ smart, animation }: CaptionStyle, text: string): Segment =>
  sampleSegment((smart !== null && animation === null && SMART_SAMPLES[smart]) || text);
