import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { z } from 'zod';
import { ANIMATION_IDS } from '@/captions/animations';
import { aspectOf } from '@/captions/aspect';
import { createCaptions } from '@/captions/create';
import { DEFAULT_LAYOUTS, withLayout } from '@/captions/layouts';
import type { Captions, Look, Size, TimedWord } from '@/captions/model';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { INPUT_LIMITS } from '@/config/limits';
import { localFile } from '../ffmpeg/desktopMedia';

/** Loaded on use: burning in a words file needs none of it, and start-up is part of an export's time. */
const loadSubtitles = () =>
  createRequire(__filename)('@/captions/subtitles') as typeof import('@/captions/subtitles');
export const loadWriter = () =>
  createRequire(__filename)('@/services/subtitles/write') as typeof import('@/services/subtitles/write');

const time = z.number().nonnegative();

const wordsSchema = z.array(
  z
    .object({ text: z.string(), startMs: time, endMs: time, loudnessDb: z.number().optional() })
    .refine((word) => word.endMs >= word.startMs, { path: ['endMs'], error: 'it is before startMs' }),
);

function readWords(path: string, bytes: Uint8Array): TimedWord[] {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Error(`${path} is not a words file: it is not JSON in UTF-8 (${(cause as Error).message}).`, {
      cause,
    });
  }
  const words = wordsSchema.safeParse(json);
  if (words.success) return words.data.sort((a, b) => a.startMs - b.startMs);
  const { path: [index, field = 'entry'] = [], message } = words.error.issues[0]!;
  const fault =
    index === undefined
      ? 'it must be a list of {"text", "startMs", "endMs"}'
      : `word ${Number(index) + 1}, ${String(field)}: ${message}`;
  throw new Error(`${path} is not a words file: ${fault}.`);
}

/** A document without captions. For a frame it is laid out as the app's new projects are. */
export function blankDocument(frame?: Size): Captions {
  const blank = createCaptions([], {});
  return frame ? withLayout(blank, DEFAULT_LAYOUTS[aspectOf(frame)]) : blank;
}

/** Reads a words file or a subtitle file. What is said after the video ends is left out, with a note. */
export function readCaptionsFile(path: string, durationMs = Infinity, blank = blankDocument()): Captions {
  if (localFile(path).sizeBytes > INPUT_LIMITS.subtitleBytes) {
    throw new Error(`${path} is larger than the limit of ${INPUT_LIMITS.subtitleBytes / 2 ** 20} MB.`);
  }
  const bytes = readFileSync(path);
  if (extname(path).toLowerCase() !== '.json') {
    const { readSubtitles, withSubtitles } = loadSubtitles();
    const subtitles = readSubtitles(bytes, { durationMs, look: blank.look });
    const { look, offeredStyle: style = look.style, skipped, pastEnd, hoursRemoved, wasLegacy } = subtitles;
    if (skipped > 0) console.error(`Cues skipped as empty or invalid: ${skipped}`);
    if (pastEnd > 0) console.error(`Cues after the end of the video: ${pastEnd}`);
    if (hoursRemoved > 0)
      console.error(`The file's timeline starts at ${hoursRemoved}:00:00, which was taken off.`);
    if (wasLegacy) console.error('Sinhala in a legacy FM font was converted to Unicode.');
    return withSubtitles(blank, { ...subtitles, look: { ...look, style } });
  }
  const words = readWords(path, bytes);
  const inVideo = words.filter((word) => word.startMs < durationMs);
  const captions = { ...blank, segments: createCaptions(inVideo, { durationMs }).segments };
  if (captions.segments.length === 0) {
    throw new Error(`${path} has no words${words.length > inVideo.length ? ' before the video ends' : ''}.`);
  }
  if (words.length > inVideo.length)
    console.error(`Words after the end of the video: ${words.length - inVideo.length}`);
  return captions;
}

function checkId(kind: string, id: string | undefined, ids: readonly string[]) {
  if (id !== undefined && !ids.includes(id))
    throw new Error(`Unknown ${kind} "${id}". Choose one of: ${ids.join(', ')}.`);
}

/** Checks the ids, and gives the change that they make to a look. */
export function restyler(ids: { style?: string; animation?: string }): (look: Look) => Look {
  checkId(
    'style',
    ids.style,
    STYLE_PRESETS.map(({ id }) => id),
  );
  checkId('animation', ids.animation, ANIMATION_IDS);
  return (look) => {
    const style = STYLE_PRESETS.find(({ id }) => id === ids.style) ?? look.style;
    return { ...look, style: { ...style, animation: ids.animation ?? style.animation } };
  };
}
