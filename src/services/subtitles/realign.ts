import { alignInSpan } from '@/captions/alignment';
import { retimeWords, roomFor } from '@/captions/edits';
import {
  type Captions,
  type ReadAudio,
  SAMPLE_RATE,
  type Segment,
  type Span,
  type Word,
} from '@/captions/model';
import { throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import type { CaptionSession } from '../projects/captionSession';

/** The video whose captions are being edited. */
export interface Recording {
  durationMs: number;
  /** Null when it has no sound. */
  readAudio: ReadAudio | null;
}

export const segmentIn = (captions: Captions, segmentId: string): Segment | undefined =>
  captions.segments.find((segment) => segment.id === segmentId);

/** The aligner's times for words `from` up to `to`, which lie between their neighbours. */
const listenTo = (readAudio: ReadAudio, segment: Segment, from: number, to: number, signal?: AbortSignal) =>
  alignInSpan(
    readAudio,
    roomFor(segment, from, to),
    segment.words.slice(from, to).map((word) => word.text),
    { signal },
  );

/** Aligns the words that an edit has changed since `before`, each run between its untouched neighbours. */
export async function alignChanged(session: CaptionSession, { readAudio }: Recording, before: Segment) {
  const segment = segmentIn(session.get().captions, before.id);
  if (!readAudio || !segment) return;
  const old = new Map(before.words.map((word) => [word.id, word]));
  const keepsStart = (word: Word) => old.get(word.id)?.startMs === word.startMs;
  // A word that was only respelt, or moved to another line, already has its time.
  const changed = segment.words.map((word) => !keepsStart(word) || old.get(word.id)?.endMs !== word.endMs);
  for (let from = changed.indexOf(true); from >= 0;) {
    let to = from;
    while (changed[to]) to++;
    const run = segment.words.slice(from, to);
    if (!run.every(keepsStart)) {
      const heard = await listenTo(readAudio, segment, from, to);
      // A word that only lent its tail to a new one still starts where it did.
      if (keepsStart(run[0]!)) heard[0] = { ...heard[0]!, startMs: run[0]!.startMs };
      session.amend((captions) => retimeWords(captions, segment.id, run, heard));
    }
    from = changed.indexOf(true, to);
  }
}

const WINDOW_MS = 30_000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

/** Serves reads that move forwards from half a minute decoded at once, since each decode has a cost to start. */
function readingAhead(readAudio: ReadAudio, durationMs: number): ReadAudio {
  let held: (Span & { samples: Int16Array }) | undefined;
  return async ({ startMs, endMs }) => {
    if (!held || startMs < held.startMs || endMs > held.endMs) {
      const window = { startMs, endMs: Math.max(endMs, Math.min(durationMs, startMs + WINDOW_MS)) };
      held = { ...window, samples: await readAudio(window) };
    }
    return held.samples.subarray(
      (startMs - held.startMs) * SAMPLES_PER_MS,
      (endMs - held.startMs) * SAMPLES_PER_MS,
    );
  };
}

const SEGMENTS_PER_UPDATE = 10;

/**
 * Aligns each segment's words inside its own times, while the user goes on editing. A segment that has been
 * edited meanwhile is left alone, and stopping early keeps what is done.
 */
export async function alignSegments(
  session: CaptionSession,
  { readAudio, durationMs }: Recording,
  segments: readonly Segment[],
  { signal, onProgress }: WorkOptions = {},
): Promise<void> {
  if (!readAudio) return;
  const read = readingAhead(readAudio, durationMs);
  // A session that nobody watches may be closed, and this work outlives the screen.
  const release = session.subscribe(() => {});
  try {
    for (let from = 0; from < segments.length; from += SEGMENTS_PER_UPDATE) {
      const present = new Set(session.get().captions.segments);
      const changes: ((captions: Captions) => Captions)[] = [];
      for (const segment of segments.slice(from, from + SEGMENTS_PER_UPDATE)) {
        throwIfCancelled(signal);
        if (!present.has(segment)) continue;
        const heard = await listenTo(read, segment, 0, segment.words.length, signal);
        changes.push((captions) => retimeWords(captions, segment.id, segment.words, heard));
      }
      session.amend((captions) => changes.reduce((next, change) => change(next), captions));
      onProgress?.(Math.min(1, (from + SEGMENTS_PER_UPDATE) / segments.length));
    }
  } finally {
    release();
  }
}
