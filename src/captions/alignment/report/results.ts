import { clamp, sum } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacer';
import { firstEndingAfter, type Span, type TimedWord } from '../../model';
import { confine, lengthOf, MIN_WORD_MS, spanOf } from '../../timing';
import type { Analysis } from '../analysis';
import type { Checked } from '../search/support';
import { soundNamed } from '../spelling/sounds';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { around, median, quantiles } from '../statistics';
import { isUnsure } from './unsure';
import { DOUBTS } from '../tuning';

export interface AlignedWord extends TimedWord {
  /** Its sounds fit badly. One true word in twenty is weak, so it tells only about a run of words. */
  weak?: boolean;
}

const CLOSURE = soundNamed('closure');
const CLOSURE_FRAMES = 2;
const SQUEEZED_WORD_MS = 10;
const USUAL_LEVEL_WORDS = 30;

/** The silence before a word's opening p, t or k looks just like a pause, so only its end counts as the word's. */
function audibleSpan(word: Pronunciation, { start, end, phoneEnds }: Checked, given?: Span): Span {
  const release = word.phones[0]?.sound === CLOSURE ? (phoneEnds[0] ?? start) : start;
  const found = { startMs: Math.max(start, release - CLOSURE_FRAMES) * FRAME_MS, endMs: end * FRAME_MS };
  const edge = (name: keyof Span) =>
    (given && Math.abs(given[name] - found[name]) <= DOUBTS.agreementMs ? given : found)[name];
  return { startMs: edge('startMs'), endMs: edge('endMs') };
}

/** Shares out the room between two found words among the words between them that were not found. */
function fillRoom(words: Pronunciation[], room: Span, speech: Span[], given?: Span[]): Span[] {
  const sound = speech
    .slice(firstEndingAfter(speech, room.startMs), firstEndingAfter(speech, room.endMs) + 1)
    .filter((span) => span.startMs < room.endMs);
  const wanted = given ? spanOf(given) : sound.length ? spanOf(sound) : room;
  const leastMs = Math.min(lengthOf(room), words.length * MIN_WORD_MS);
  const startMs = clamp(wanted.startMs, room.startMs, room.endMs - leastMs);
  const endMs = clamp(wanted.endMs, startMs + leastMs, room.endMs);
  if (given && startMs === wanted.startMs && endMs === wanted.endMs) return given;
  const weights = words.map((word) => word.ms + MIN_WORD_MS);
  const scale = (endMs - startMs) / sum(weights);
  let ms = startMs;
  return weights.map((weight) => ({ startMs: ms, endMs: (ms += weight * scale) }));
}

function spansOf({ words, speech, durationMs }: Analysis, fitted: Checked[], given?: Span[]): Span[] {
  const spans = fitted.map((placed, at) => audibleSpan(words[at]!, placed, given?.[at]));
  for (let from = 0, to = 0; from < spans.length; from = ++to) {
    while (fitted[to]?.match === 'absent') to++;
    if (to === from) continue;
    const previous = spans[from - 1];
    const endMs = Math.min(durationMs, spans[to]?.startMs ?? durationMs);
    // Where there is no room, the word before gives up its end, so that no start has to move.
    if (previous)
      previous.endMs = Math.max(
        previous.startMs + MIN_WORD_MS,
        Math.min(previous.endMs, endMs - (to - from) * SQUEEZED_WORD_MS),
      );
    const room = { startMs: Math.min(endMs, previous?.endMs ?? 0), endMs };
    fillRoom(words.slice(from, to), room, speech, given?.slice(from, to)).forEach(
      ({ startMs, endMs }, at) => {
        spans[from + at] = { startMs, endMs: Math.max(endMs, startMs + SQUEEZED_WORD_MS) };
      },
    );
  }
  return confine(spans, { startMs: 0, endMs: durationMs });
}

/** The words with their final times: whole milliseconds, in order, and inside the recording. */
export async function timedWords(
  analysis: Analysis,
  fitted: Checked[],
  pacer: Pacer,
  given?: Span[],
): Promise<AlignedWord[]> {
  const { texts, words, evidence } = analysis;
  const spans = spansOf(analysis, fitted, given);
  const peaks: (number | null)[] = [];
  for (const { start, end, match } of fitted) {
    peaks.push(match !== 'absent' ? quantiles(evidence.levels.subarray(start, end), [0.85])[0] : null);
    await pacer.breathe();
  }
  const timed: AlignedWord[] = [];
  for (const [at, peak] of peaks.entries()) {
    const { phones, spoken } = words[at]!;
    const { match, misfit } = fitted[at]!;
    const weak = spoken && (match === 'absent' || (phones.length > 0 && misfit > DOUBTS.weakMisfit));
    const unsure = isUnsure(words, fitted, at);
    const usual = median(around(peaks, at, USUAL_LEVEL_WORDS).filter((other) => other !== null));
    const loudnessDb = Math.round(10 * ((peak ?? usual) - usual)) / 10 || 0;
    timed.push({
      text: texts[at]!,
      ...spans[at]!,
      loudnessDb,
      ...(unsure && { unsure }),
      ...(weak && { weak }),
    });
    await pacer.breathe();
  }
  pacer.report(1);
  return timed;
}
