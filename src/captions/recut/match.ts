import { sum } from '@/utils/numbers';
import { createPacer, type WorkOptions } from '@/utils/pacer';
import type { ReadAudio, Span } from '../model';
import { joined } from '../spans';
import { lengthOf } from '../timing';
import { believable, runsOf } from './runs';
import { findShifts, type Unit } from './shifts';
import { FRAME_MS, type Soundprint, soundprintOf } from './soundprint';

/** A stretch of the old recording that the new one holds, `shiftMs` later. */
export interface Piece extends Span {
  shiftMs: number;
}

/** How a new cut of a recording relates to the old one. */
export interface Match {
  /** In the old recording's order, and apart. */
  pieces: Piece[];
  /** Sound in the new cut that the old one lacks, in the new cut's time. */
  added: Span[];
}

export interface Heard {
  readAudio: ReadAudio;
  durationMs: number;
}

const FILLER_FRAMES = 30;
/** A frame this far under a recording's loud frames is a pause, whose codes are noise. */
const QUIET_DECIBELS = 24;
const ADDED_MS = { least: 600, apart: 700 };

function loudFrames({ decibels }: Soundprint): (frame: number) => boolean {
  const floor = decibels.slice().sort()[Math.floor(decibels.length * 0.98)]! - QUIET_DECIBELS;
  return (frame) => decibels[frame]! > Math.max(floor, 1);
}

/** The words, and what lies between them in short stretches, so that a cut is never placed inside a word. */
function unitsOf(words: readonly Span[], frames: number): Unit[] {
  const units: Unit[] = [];
  let from = 0;
  function reach(end: number, step: number) {
    for (const last = Math.min(end, frames); from < last; from = units.at(-1)!.to)
      units.push({ from, to: Math.min(from + step, last) });
  }
  for (const { startMs, endMs } of words) {
    reach(Math.round(startMs / FRAME_MS), FILLER_FRAMES);
    reach(Math.round(endMs / FRAME_MS), Infinity);
  }
  reach(frames, FILLER_FRAMES);
  return units;
}

/** Finds the old recording's words in a new cut of it, by their sound, wherever they have been moved. */
export async function matchCut(old: Heard, next: Heard, words: readonly Span[], options?: WorkOptions) {
  const pacer = createPacer(options);
  const oldPrint = await soundprintOf(old.readAudio, old.durationMs, pacer.part(0, 0.45));
  const newPrint = await soundprintOf(next.readAudio, next.durationMs, pacer.part(0.45, 0.9));
  const units = unitsOf(words, oldPrint.codes.length);
  const isSpoken = loudFrames(oldPrint);
  const found = await findShifts(units, [oldPrint, newPrint], isSpoken, pacer.part(0.9, 1));

  const runs = believable(runsOf(units, found, isSpoken));

  // Each moment of the new cut is given once: first to the runs that fit best, and last to pauses.
  const claims = runs.sort((a, b) => b.fit - a.fit).flatMap((run) => run.units);
  const taken = new Uint8Array(newPrint.codes.length);
  const kept = [...claims.filter(({ fit }) => fit > 0), ...claims.filter(({ fit }) => fit <= 0)].filter(
    ({ from, to, shift }) => {
      const place = taken.subarray(Math.max(0, from + shift), Math.max(0, to + shift));
      const isFree = place.length - sum([...place]) > (to - from) / 2;
      if (isFree) place.fill(1);
      return isFree;
    },
  );

  const pieces: Piece[] = [];
  for (const { from, to, shift } of kept.sort((a, b) => a.from - b.from)) {
    const piece = { startMs: from * FRAME_MS, endMs: to * FRAME_MS, shiftMs: shift * FRAME_MS };
    const last = pieces.at(-1);
    if (last?.endMs === piece.startMs && last.shiftMs === piece.shiftMs) last.endMs = piece.endMs;
    else pieces.push(piece);
  }

  const isLoud = loudFrames(newPrint);
  const unclaimed: Span[] = [];
  taken.forEach((isTaken, frame) => {
    const endMs = Math.min((frame + 1) * FRAME_MS, next.durationMs);
    if (!isTaken && isLoud(frame)) unclaimed.push({ startMs: frame * FRAME_MS, endMs });
  });
  const added = joined(
    joined(unclaimed, 100).filter((span) => lengthOf(span) > 100),
    ADDED_MS.apart,
  );
  return { pieces, added: added.filter((span) => lengthOf(span) >= ADDED_MS.least) } satisfies Match;
}
