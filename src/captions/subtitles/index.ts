import { isCut, keptRanges } from '../cuts/timeMap';
import { overlapping } from '../gaps/find';
import type { Captions } from '../model';
import { byStart } from '../spans';
import { importTrack, showTrack } from '../tracks';
import { editableText } from '../words';
import { textCuesOf, type WriteOptions } from './lines';
import type { Subtitles } from './read';
import { writeSrt } from './srt';
import { writeVtt } from './vtt';

export { inSourceTime } from './cutVersion';
export { type PlainTextOptions, writePlainText } from './plainText';
export { type ReadOptions, readSubtitles, type Subtitles } from './read';

export const SUBTITLE_FORMATS = ['srt', 'vtt', 'ass'] as const;
export type SubtitleFormat = (typeof SUBTITLE_FORMATS)[number];

export const SUBTITLE_EXTENSIONS = [...SUBTITLE_FORMATS, 'ssa', 'sbv', 'txt'];

/** A file as another language's track. Of a bilingual file, that is the half that is not the speech. */
export const cuesOfTrack = ({ segments, translation }: Subtitles) =>
  translation ??
  segments.map((segment) => ({
    startMs: segment.startMs,
    endMs: segment.endMs,
    text: editableText(segment),
  }));

/**
 * Puts a file's captions in the document. A bilingual file's other language becomes the second line. Captions
 * that are cut and lie under no cue stay, so that their cut can still be restored.
 */
export function withSubtitles(captions: Captions, { segments, look, translation }: Subtitles): Captions {
  const kept = keptRanges(captions.cuts, Number.MAX_SAFE_INTEGER);
  const cutOut = captions.segments.filter(
    (old) => old.words.every((word) => isCut(kept, word)) && overlapping(segments, old).length === 0,
  );
  const all = [...segments, ...cutOut].sort(byStart);
  const replaced = { ...captions, segments: all, look, shift: undefined, gaps: undefined };
  if (!translation) return replaced;
  const track = importTrack(replaced, translation);
  return showTrack(track.captions, { main: 'spoken', second: track.id });
}

/** SRT or VTT. An ASS file is set by the renderer, in `services/subtitles`. */
export const writeSubtitles = (captions: Captions, format: 'srt' | 'vtt', options?: WriteOptions): string =>
  (format === 'srt' ? writeSrt : writeVtt)(textCuesOf(captions, options));
