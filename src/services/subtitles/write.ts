import type { Captions, Size } from '@/captions/model';
import { type SubtitleFormat, writeSubtitles } from '@/captions/subtitles';
import type { CaptionRenderer } from '@/rendering/types';
import { type Typesetting, writeAss } from './ass/write';

export interface SubtitleRequest {
  format: SubtitleFormat;
  /** The output's size, which an ASS file is laid out for. */
  frame: Size;
  /** A cue for each page of words at once, in place of full lines. */
  pages?: boolean;
}

/** Loads what drawing a document takes. The caller disposes of the renderer. */
export type LoadTypesetting = (
  captions: Captions,
) => Promise<Typesetting & { renderer: Pick<CaptionRenderer, 'dispose'> }>;

/** The text of a subtitle file, from a document in the output's time. */
export async function subtitleText(
  captions: Captions,
  { format, frame, pages }: SubtitleRequest,
  load: LoadTypesetting,
): Promise<string> {
  if (format !== 'ass') return writeSubtitles(captions, format, { pages });
  const shown = pages ? captions : { ...captions, wordsPerCaption: null };
  const typesetting = await load(shown);
  return writeAss(shown, frame, typesetting).finally(() => typesetting.renderer.dispose());
}
