import { z } from 'zod';
import type { Captions } from '@/captions/model';
import { showSchema } from '@/captions/tracks/schema';
import type { Project } from '@/types/project';
import { safeFileName } from '../sharing/fileNames';
import { PRESET_IDS } from './presets';

export const MIME_TYPES = {
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  srt: 'application/x-subrip',
  vtt: 'text/vtt',
  ass: 'text/x-ssa',
} as const;
export type ExportKind = keyof typeof MIME_TYPES;

/** What the user asked to be made of a project. */
export const choiceSchema = z.object({
  kind: z.enum(Object.keys(MIME_TYPES) as ExportKind[]),
  /** A video's size. */
  preset: z.enum(PRESET_IDS).optional(),
  /** The captions alone, to lay over the video in another editor. */
  overlay: z.enum(['green', 'transparent']).optional(),
  /** A subtitle file has a cue for each page of words at once, in place of full lines. */
  pages: z.boolean().optional(),
  /** One track in place of those on show, and the language code that names its file. */
  track: z.object({ id: showSchema.shape.main, code: z.string() }).optional(),
});
export type ExportChoice = z.infer<typeof choiceSchema>;

export const isVideo = ({ kind }: Pick<ExportChoice, 'kind'>): boolean => kind === 'mp4' || kind === 'mov';

export const choiceOf = ({ kind, preset, overlay, pages, track }: ExportChoice): ExportChoice => ({
  kind,
  preset,
  overlay,
  pages,
  track,
});

/** Whether two exports are of the same thing, whatever their size. */
export const isSameOutput = (a: ExportChoice, b: ExportChoice): boolean =>
  a.kind === b.kind && a.overlay === b.overlay && a.track?.id === b.track?.id;

export const isSameChoice = (a: ExportChoice, b: ExportChoice): boolean =>
  isSameOutput(a, b) && a.preset === b.preset;

export function documentFor(captions: Captions, choice: ExportChoice): Captions {
  const shown = choice.track ? { ...captions, show: { main: choice.track.id, second: null } } : captions;
  return isVideo(choice) || choice.pages ? shown : { ...shown, wordsPerCaption: null };
}

/** A file is named when it is handed over, so it follows a project that has been renamed. */
export function exportName({ name }: Pick<Project, 'name'>, choice: ExportChoice): string {
  const { kind, overlay, track } = choice;
  const what = overlay ? ' captions' : isVideo(choice) && !track ? ' captioned' : '';
  return safeFileName(`${name}${what}${track ? `.${track.code}` : ''}.${kind}`);
}
