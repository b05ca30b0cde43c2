import { clamp } from '@/utils/numbers';
import { firstEndingAfter, type Span } from '../../model';
import { lengthOf } from '../../timing';
import type { Guide } from './locate';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { median } from '../statistics';

const DRIFT_REACH = 12_000 / FRAME_MS;
const DRIFT_WORDS = 40;
const ROUGH_BATCH_WORDS = 300;
const PULL = 0.3;
/** Rough times stray further in a longer recording: by about this share of its length. */
const DRIFT_SHARE = 0.04;

/** Looks around each rough start, moved by the drift so far, so that drift may grow without limit. */
export const nearRoughStarts =
  (rough: number[], gaps: (number | undefined)[]): Guide =>
  (placed, count) => {
    const spread = clamp(DRIFT_SHARE * rough.at(-1)!, DRIFT_REACH / 12, DRIFT_REACH / 2);
    const recent = Math.max(0, placed.length - DRIFT_WORDS);
    const drift = median(placed.slice(recent).map(({ start }, at) => start - rough[recent + at]!));
    return rough
      .slice(placed.length, placed.length + Math.min(count, ROUGH_BATCH_WORDS))
      .map((start, at) => ({
        gap: gaps[placed.length + at],
        earliest: start + drift - DRIFT_REACH,
        latest: start + drift + DRIFT_REACH,
        hint: { start: start + drift, spread, weight: PULL },
      }));
  };

const CLOSE_REACH = 1500 / FRAME_MS;
const CLOSE_PULL = 0.5;

/** Looks only just around each rough start, as if there were no drift. */
export const atRoughStarts =
  (words: Pronunciation[], rough: number[], gaps: (number | undefined)[]): Guide =>
  (placed, count) =>
    rough.slice(placed.length, placed.length + count).map((start, at) => ({
      gap: gaps[placed.length + at],
      hint: { start, spread: CLOSE_REACH / 2, weight: CLOSE_PULL },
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

/** The most speech that may be added to the text, and the most text that may be passed over, in one batch. */
const ADDED_MS = 90_000;
const PASSED_MS = 90_000;
/** Room after the last speech found, in case some was too faint to find. */
const UNHEARD_MS = 10_000;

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
        earliest: (spokenMs > PASSED_MS ? early(spokenMs - PASSED_MS) : fromMs) / FRAME_MS,
        latest: (late(spokenMs + ADDED_MS) + UNHEARD_MS) / FRAME_MS,
      };
    });
  };
