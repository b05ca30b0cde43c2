import { clamp } from '@/utils/numbers';
import { firstEndingAfter, type Span } from '../../model';
import { lengthOf } from '../../timing';
import type { Guide } from './locate';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { median } from '../statistics';
import { LOCATING } from '../tuning';

const DRIFT_REACH = LOCATING.driftReachMs / FRAME_MS;
const ROUGH_BATCH_WORDS = 300;

/** Looks around each rough start, moved by the drift so far, so that drift may grow without limit. */
export const nearRoughStarts =
  (rough: number[], gaps: (number | undefined)[]): Guide =>
  (placed, count) => {
    const spread = clamp(LOCATING.driftShare * rough.at(-1)!, DRIFT_REACH / 12, DRIFT_REACH / 2);
    const recent = Math.max(0, placed.length - LOCATING.driftWords);
    const drift = median(placed.slice(recent).map(({ start }, at) => start - rough[recent + at]!));
    return rough
      .slice(placed.length, placed.length + Math.min(count, ROUGH_BATCH_WORDS))
      .map((start, at) => ({
        gap: gaps[placed.length + at],
        earliest: start + drift - DRIFT_REACH,
        latest: start + drift + DRIFT_REACH,
        hint: { start: start + drift, spread, weight: LOCATING.pull },
      }));
  };

const CLOSE_REACH = LOCATING.closeReachMs / FRAME_MS;

/** Looks only just around each rough start, as if there were no drift. */
export const atRoughStarts =
  (words: Pronunciation[], rough: number[], gaps: (number | undefined)[]): Guide =>
  (placed, count) =>
    rough.slice(placed.length, placed.length + count).map((start, at) => ({
      gap: gaps[placed.length + at],
      hint: { start, spread: CLOSE_REACH / 2, weight: LOCATING.closePull },
      earliest: start - CLOSE_REACH,
      latest: start + words[placed.length + at]!.ms / FRAME_MS + CLOSE_REACH,
    }));

/** A function from an amount of speech after `fromMs` to the time by which that much has been said. */
function speechClock(speech: Span[], fromMs: number): (spokenMs: number) => number {
  let index = firstEndingAfter(speech, fromMs);
  let passedMs = -Math.max(0, fromMs - (speech[index]?.startMs ?? fromMs));
  return (spokenMs) => {
    while (index < speech.length && passedMs + lengthOf(speech[index]!) <= spokenMs)
      passedMs += lengthOf(speech[index++]!);
    return index < speech.length
      ? speech[index]!.startMs + spokenMs - passedMs
      : Math.max(fromMs, speech.at(-1)?.endMs ?? 0);
  };
}

/** With no times to go by, counts speech from the last word placed. Pauses of any length cost no reach. */
export const alongSpeech =
  (words: Pronunciation[], speech: Span[], tempo: number): Guide =>
  (placed, count) => {
    const fromMs = (placed.at(-1)?.end ?? 0) * FRAME_MS;
    const [early, late] = [speechClock(speech, fromMs), speechClock(speech, fromMs)];
    let spokenMs = 0;
    return words.slice(placed.length, placed.length + count).map((word) => {
      spokenMs += word.ms * tempo;
      return {
        earliest: (spokenMs > LOCATING.passedMs ? early(spokenMs - LOCATING.passedMs) : fromMs) / FRAME_MS,
        latest: (late(spokenMs + LOCATING.addedMs) + LOCATING.unheardMs) / FRAME_MS,
      };
    });
  };
