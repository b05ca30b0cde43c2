import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { formatClock } from '../clock';
import type { Captions, Look, Segment } from '../model';
import { DEFAULT_LOOK } from '../styles/presets';
import { readAss } from './assRead';
import { type AssOptions, writeAss } from './assWrite';
import { type Cue, type FoundCues, isUsable, resolveOverlaps, segmentsOf } from './cues';
import { readSrt, writeSrt } from './srt';
import { readVtt, writeVtt } from './vtt';

export const SUBTITLE_FORMATS = ['srt', 'vtt', 'ass'] as const;
export type SubtitleFormat = (typeof SUBTITLE_FORMATS)[number];

export function writeSubtitles(captions: Captions, format: SubtitleFormat, options: AssOptions): string {
  if (format === 'ass') return writeAss(captions, options);
  return format === 'srt' ? writeSrt(captions.segments) : writeVtt(captions.segments);
}

export interface ReadOptions {
  /** Cues are cut off at the video's end. */
  durationMs?: number;
  /** What an ASS file's style is laid over. */
  look?: Look;
}

export interface Subtitles {
  segments: Segment[];
  /** The ids of the segments whose word times are guesses, because the file times only their cue. */
  guessed: Set<string>;
  /** Cues with no text, or with times that can't be read. */
  skipped: number;
  /** Cues that start after the video ends. */
  pastEnd: number;
  look?: Look;
}

/** Ten hours of talk. A file within the size limit could otherwise hold millions of words. */
const MAX_WORDS = 100_000;
const MAX_LINES = 5 * MAX_WORDS;
const tooMuchText = () => new AppError('subtitles.errors.tooMuchText');

function decode(bytes: Uint8Array): string {
  try {
    // Hermes's own decoder knows only UTF-8.
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('subtitles.errors.encoding', {}, { cause });
  }
}

function findCues(text: string, look: Look): { cues: FoundCues; look?: Look } {
  const lines = text.split(/\r{0,2}\n|\r/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw tooMuchText();
  const first = lines.find((line) => line.trim() !== '')?.trim() ?? '';
  if (/^WEBVTT\b/.test(first)) return { cues: readVtt(lines) };
  if (/^(?:;|\[(?:Script Info|V4\+? Styles|Events)\])/i.test(first)) return readAss(lines, look);
  const cues = readSrt(lines);
  if (cues.length > 0) return { cues };
  // UTF-16 without its mark is valid UTF-8, with a zero after each letter.
  throw new AppError(text.includes('\0') ? 'subtitles.errors.encoding' : 'subtitles.errors.notSubtitles');
}

/** Reads SRT, VTT or ASS, told apart by content. Throws the cause when the file gives no caption at all. */
export function readSubtitles(bytes: Uint8Array, options: ReadOptions = {}): Subtitles {
  const { durationMs = Infinity } = options;
  const { cues, look } = findCues(decode(bytes), options.look ?? DEFAULT_LOOK);
  const usable = cues.filter(isUsable);
  const skipped = cues.length - usable.length;
  if (usable.length === 0) throw new AppError('subtitles.errors.noCues', { skipped });

  if (sum(usable.map((cue) => cue.words.length)) > MAX_WORDS) throw tooMuchText();

  const fits = (cue: Cue) => cue.startMs + cue.words.length <= durationMs;
  const inVideo = usable.filter(fits);
  const resolved = resolveOverlaps(inVideo);
  const shown = resolved.filter(fits);
  if (shown.length === 0) throw new AppError('subtitles.errors.pastEnd', { time: formatClock(durationMs) });

  const guessed = new Set<string>();
  const segments = shown.flatMap((cue) =>
    segmentsOf({ ...cue, endMs: Math.min(cue.endMs, durationMs) }).map((segment) => {
      if (!cue.wordStartsMs) guessed.add(segment.id);
      const { position } = cue;
      const moved = position && (position.x !== look?.position.x || position.y !== look.position.y);
      return moved ? { ...segment, look: { position } } : segment;
    }),
  );
  const pastEnd = usable.length - inVideo.length + resolved.length - shown.length;
  return { segments, guessed, skipped, pastEnd, look };
}
