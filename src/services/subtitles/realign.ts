import { alignInSpan } from '@/captions/alignment/align';
import { retimeWords, roomFor } from '@/captions/edits';
import { type Captions, type ReadAudio, SAMPLE_RATE, type Segment, type Span } from '@/captions/model';
import { throwIfCancelled } from '@/utils/errors';
import type { CaptionSession } from '../projects/captionSession';

/** The video whose captions are being edited. */
export interface Recording {
  durationMs: number;
  /** Null when it has no sound. */
  readAudio: ReadAudio | null;
}

export interface WorkOptions {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

export const segmentIn = (captions: Captions, segmentId: string): Segment | undefined =>
  captions.segments.find((segment) => segment.id === segmentId);

async function listenTo(
  readAudio: ReadAudio,
  segment: Segment,
  from: number,
  to: number,
  signal?: AbortSignal,
) {
  const run = segment.words.slice(from, to);
  const texts = run.map((word) => word.text);
  const heard = await alignInSpan(readAudio, roomFor(segment, from, to), texts, { signal });
  return (captions: Captions) => retimeWords(captions, segment.id, run, heard);
}

/** Aligns the words that an edit has changed since `before`, each run between its untouched neighbours. */
export async function alignChanged(session: CaptionSession, { readAudio }: Recording, before: Segment) {
  const segment = segmentIn(session.get().captions, before.id);
  if (!readAudio || !segment) return;
  // A word that was only respelt, or moved to another line, already has its time.
  const timed = new Set(before.words.map((word) => `${word.id} ${word.startMs} ${word.endMs}`));
  const changed = segment.words.map((word) => !timed.has(`${word.id} ${word.startMs} ${word.endMs}`));
  for (let from = changed.indexOf(true); from >= 0;) {
    let to = from;
    while (changed[to]) to++;
    session.amend(await listenTo(readAudio, segment, from, to));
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
        if (present.has(segment))
          changes.push(await listenTo(read, segment, 0, segment.words.length, signal));
      }
      session.amend((captions) => changes.reduce((next, change) => change(next), captions));
      onProgress?.(Math.min(1, (from + SEGMENTS_PER_UPDATE) / segments.length));
    }
  } finally {
    release();
  }
}
