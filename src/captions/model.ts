import { z } from 'zod';
import { logoSchema, titleSchema, type WordEmphasis, wordEmphasisSchema } from './branding/schema';
import { cutSchema } from './cuts/schema';
import { msSchema, pointSchema, shareSchema } from './fields';
import { backdropSchema, shapeSchema, soundSchema } from './framing/schema';
import { gapSchema } from './gaps/schema';
import { postSchema } from './post';
import { captionStyleSchema } from './styles/schema';
import { showSchema, trackSchema } from './tracks/schema';

/** A stretch of the video's timeline, in whole milliseconds. The end is exclusive. */
export interface Span {
  startMs: number;
  endMs: number;
}

/** A word as Google, the aligner and words files give it. */
export interface TimedWord extends Span {
  text: string;
  /** The aligner could not match it to the audio, so it may be misheard. */
  unsure?: boolean;
  /** Decibels above or below the speaker's usual level. */
  loudnessDb?: number;
}

export const SAMPLE_RATE = 16_000;

/** Gives exactly a span's length of mono 16 kHz samples, silent where the recording has no sound. */
export type ReadAudio = (span: Span) => Promise<Int16Array>;

export interface Size {
  width: number;
  height: number;
}

export const languageModeSchema = z.enum(['si', 'en', 'mixed']);
export type LanguageMode = z.infer<typeof languageModeSchema>;

export interface Word extends TimedWord {
  id: string;
  script: 'sinhala' | 'latin';
  /** The user or an imported file ends the line after this word. */
  breakAfter?: boolean;
  emphasis?: WordEmphasis;
}

const isMs = (value: unknown) => Number.isSafeInteger(value) && (value as number) >= 0;
const isOptional = (value: unknown, type: string) => value === undefined || typeof value === type;

/** Checked by hand: an hour holds 10,000 words, and a schema for each would be felt whenever it is opened. */
const isWord = (word: Partial<Record<keyof Word, unknown>> | null) =>
  typeof word?.id === 'string' &&
  typeof word.text === 'string' &&
  word.text !== '' &&
  isMs(word.startMs) &&
  isMs(word.endMs) &&
  (word.script === 'sinhala' || word.script === 'latin') &&
  isOptional(word.unsure, 'boolean') &&
  isOptional(word.loudnessDb, 'number') &&
  isOptional(word.breakAfter, 'boolean') &&
  (word.emphasis === undefined || wordEmphasisSchema.safeParse(word.emphasis).success);

const wordsSchema = z.custom<Word[]>(
  (words) => Array.isArray(words) && words.length > 0 && words.every(isWord),
);

export const lookSchema = z.object({
  style: captionStyleSchema,
  /** The centre of the caption, as shares of the frame. */
  position: pointSchema,
  box: z.discriminatedUnion('mode', [
    /** `maxWidth` is the share of the frame's width that the box may take. */
    z.object({ mode: z.literal('fit'), maxWidth: shareSchema.optional() }),
    z.object({ mode: z.literal('fixed'), width: shareSchema, height: shareSchema }),
  ]),
});
export type Look = z.infer<typeof lookSchema>;

const segmentSchema = z.object({
  id: z.string(),
  startMs: msSchema,
  endMs: msSchema,
  /** The truth about the segment's text. */
  words: wordsSchema,
  /** The parts of the project's look that this caption overrides. */
  look: lookSchema.partial().optional(),
});
export type Segment = z.infer<typeof segmentSchema>;

const freeSpanSchema = z.object({ startMs: z.int(), endMs: z.int() });

/** How far all captions have been shifted, and the times that those at the video's edges would have had. */
const shiftSchema = z.object({
  totalMs: z.int(),
  squeezed: z.array(z.object({ id: z.string(), wanted: freeSpanSchema, shown: freeSpanSchema })),
});

/**
 * A project's one document: all that the user decides about it, under one undo history. Its times are the
 * source's. A part that is absent is at its default.
 */
export const captionsSchema = z.object({
  /** In time order, never overlapping. An edit keeps the identity of the segments it leaves alone. */
  segments: z.array(segmentSchema),
  look: lookSchema,
  /** Null for full lines; else at most this many words show at once. */
  wordsPerCaption: z.int().min(1).max(4).nullable(),
  shift: shiftSchema.optional(),
  gaps: z.array(gapSchema).optional(),
  cuts: z.array(cutSchema).optional(),
  shape: shapeSchema.optional(),
  sound: soundSchema.optional(),
  backdrop: backdropSchema.optional(),
  titles: z.array(titleSchema).optional(),
  logo: logoSchema.optional(),
  tracks: z.array(trackSchema).optional(),
  show: showSchema.optional(),
  post: postSchema.optional(),
});
export type Captions = z.infer<typeof captionsSchema>;

export const lookOf = (captions: Pick<Captions, 'look'>, segment: Segment): Look =>
  segment.look ? { ...captions.look, ...segment.look } : captions.look;

export const textOf = (segment: Pick<Segment, 'words'>): string =>
  segment.words.map((word) => word.text).join(' ');

/** The index of the first span that ends after `timeMs`, or the list's length. Spans are in order. */
export function firstEndingAfter(spans: readonly Span[], timeMs: number): number {
  'worklet';
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.endMs <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
