import { readFileSync } from 'node:fs';
import { addTitle, LONGEST_TITLE, newLogo, newTitle, setLogo } from '@/captions/branding';
import {
  createListener,
  findPauses,
  keepOnly,
  keptRanges,
  outputLength,
  removePauses,
  sourceTime,
} from '@/captions/cuts';
import { frameSize, RATIOS, type Shape } from '@/captions/framing';
import { type Captions, type ReadAudio, type Size, type Span, textOf } from '@/captions/model';
import { importTrack, showOf, showTrack } from '@/captions/tracks';
import { preparePicture } from '@/services/pictures/prepare';
import { localFile } from '../ffmpeg/desktopMedia';
import { loadNodeGraphics } from '../skia/nodeRenderer';
import { blankDocument, readCaptionsFile, restyler } from './captionsFile';

/** The options of `export` that change the document, as `parseArgs` takes them. */
export const DOCUMENT_OPTIONS = {
  style: { type: 'string' },
  animation: { type: 'string' },
  keep: { type: 'string' },
  'remove-pauses': { type: 'string' },
  shape: { type: 'string' },
  level: { type: 'boolean' },
  title: { type: 'string' },
  logo: { type: 'string' },
  second: { type: 'string' },
  romanise: { type: 'boolean' },
} as const;

type Options = {
  [Name in keyof typeof DOCUMENT_OPTIONS]?: (typeof DOCUMENT_OPTIONS)[Name]['type'] extends 'string'
    ? string
    : boolean;
};

interface Recording {
  durationMs: number;
  readAudio: ReadAudio | null;
  /** The picture, where the export is a video. */
  burnInto?: Size;
}

function parseKeep(text: string): Span[] {
  return text.split(',').map((part) => {
    const [, startMs, endMs] = /^\s*(\d{1,12})-(\d{1,12})\s*$/.exec(part)?.map(Number) ?? [];
    if (startMs === undefined || !endMs || endMs <= startMs) {
      throw new Error(`--keep takes ranges of milliseconds, such as 0-5300,8000-9100, not "${part}".`);
    }
    return { startMs, endMs };
  });
}

/** The title stays for its usual time in the output, whatever has been cut from the start. */
function withTitle(captions: Captions, text: string, durationMs: number): Captions {
  const kept = keptRanges(captions.cuts, durationMs);
  const title = newTitle({ text }, outputLength(kept));
  return addTitle(captions, { ...title, startMs: sourceTime(kept, 0), endMs: sourceTime(kept, title.endMs) });
}

function withSecondLine(captions: Captions, path: string, durationMs?: number): Captions {
  const cues = readCaptionsFile(path, durationMs).segments.map((cue) => ({ ...cue, text: textOf(cue) }));
  const track = importTrack(captions, cues);
  return showTrack(track.captions, { main: 'spoken', second: track.id });
}

/** Checks the options before any work, and gives the function that builds the document from a captions file. */
export function documentBuilder(options: Options) {
  const { title, 'remove-pauses': longestPause } = options;
  const restyle = restyler(options);
  const keep = options.keep === undefined ? undefined : parseKeep(options.keep);
  const ratio = RATIOS.find((name) => name === options.shape);
  if (options.shape !== undefined && !ratio) throw new Error(`--shape must be one of: ${RATIOS.join(', ')}.`);
  const shape: Shape | undefined = ratio && { ratio, fill: 'crop', centre: { x: 0.5, y: 0.5 } };
  if (longestPause !== undefined && !/^\d+$/.test(longestPause)) {
    throw new Error('--remove-pauses takes a whole number of milliseconds.');
  }
  if (title !== undefined && (!title.trim() || title.length > LONGEST_TITLE)) {
    throw new Error(`--title takes text of 1 to ${LONGEST_TITLE} characters.`);
  }
  if (options.logo !== undefined) localFile(options.logo);

  return async (path: string, recording?: Recording) => {
    const blank = blankDocument(recording?.burnInto && frameSize(recording.burnInto, shape));
    const read = readCaptionsFile(path, recording?.durationMs, blank);
    let captions: Captions = {
      ...read,
      look: restyle(read.look),
      shape,
      ...(options.level && { sound: { level: true } }),
    };
    if (options.second !== undefined)
      captions = withSecondLine(captions, options.second, recording?.durationMs);
    if (options.romanise) captions = showTrack(captions, { ...showOf(captions), main: 'singlish' });

    const durationMs =
      recording?.durationMs ??
      Math.max(read.segments.at(-1)!.endMs, ...(keep ?? []).map(({ endMs }) => endMs));
    if (keep) captions = keepOnly(captions, keep, durationMs);
    if (longestPause !== undefined) {
      const pauses = await findPauses(
        captions,
        createListener(recording?.readAudio ?? null, durationMs),
        durationMs,
      );
      captions = removePauses(captions, pauses, Number(longestPause), durationMs);
    }
    if (title !== undefined) captions = withTitle(captions, title, durationMs);

    const images = new Map<string, Uint8Array>();
    if (options.logo !== undefined) {
      const logo = preparePicture(await loadNodeGraphics(), readFileSync(options.logo), 'logo');
      images.set(logo.imageId, logo.bytes);
      captions = setLogo(captions, newLogo(logo));
    }
    return { captions, images, durationMs };
  };
}
