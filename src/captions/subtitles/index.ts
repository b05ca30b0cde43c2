import type { Captions } from '../model';
import { importTrack, showTrack } from '../tracks';
import { editableText } from '../words';
import { textCuesOf, type WriteOptions } from './lines';
import type { Subtitles } from './read';
import { writeSrt } from './srt';
import { writeVtt } from './vtt';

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

/** Puts a file's captions in the document. A bilingual file's other language becomes the second line. */
export function withSubtitles(captions: Captions, { segments, look, translation }: Subtitles): Captions {
  const replaced = { ...captions, segments, look, shift: undefined, gaps: undefined };
  if (!translation) return replaced;
  const track = importTrack(replaced, translation);
  return showTrack(track.captions, { main: 'spoken', second: track.id });
}

/** SRT or VTT. An ASS file is set by the renderer, in `services/subtitles`. */
export const writeSubtitles = (captions: Captions, format: 'srt' | 'vtt', options?: WriteOptions): string =>
  (format === 'srt' ? writeSrt : writeVtt)(textCuesOf(captions, options));
