import { renameSync } from 'node:fs';
import { dirname, extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Captions, Size } from '@/captions/model';
import { bundledFont } from '@/captions/styles/fonts';
import type { SubtitleFormat } from '@/captions/subtitles';
import { pathOf } from '@/services/media/ffmpeg/args';
import { createFFmpegEngine } from '@/services/media/ffmpeg/engine';
import { withScratch } from '@/services/media/ffmpeg/execute';
import { probeWithinLimits } from '@/services/media/probeWithinLimits';
import type { MediaEngine } from '@/services/media/types';
import type { LocalFile } from '@/types/files';
import { isCancelled } from '@/utils/errors';
import { localFile } from '../../ffmpeg/desktopMedia';
import { desktopRunner } from '../../ffmpeg/desktopRunner';
import { loadNodeGraphics, loadNodeRenderer } from '../../skia/nodeRenderer';
import { loadSubtitles, readCaptionsFile, restyler } from '../captionsFile';
import { checkDestination } from '../destination';

const USAGE =
  'Usage: pipeline export --captions WORDS.json|F.srt|F.vtt|F.ass [--video VIDEO] [--style ID] [--animation ID] --out OUT.mp4|.srt|.vtt|.ass';
const FORMATS = ['mp4', 'srt', 'vtt', 'ass'] as const;
/** The frame that an ASS file is laid out for when no video is given. */
const PORTRAIT: Size = { width: 1080, height: 1920 };

function subtitleText(captions: Captions, format: SubtitleFormat, frame: Size) {
  const { writeSubtitles } = loadSubtitles();
  return writeSubtitles(captions, format, { frame, fontFamily: (id) => bundledFont(id)?.family ?? id });
}

async function burn(media: MediaEngine, source: LocalFile, captions: Captions): Promise<LocalFile> {
  const renderer = await loadNodeRenderer(captions);
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());
  try {
    const { file, lastResortEncoder } = await media.burnIn({
      source,
      captions,
      renderer,
      signal: interruption.signal,
    });
    if (lastResortEncoder) console.error('No H.264 encoder worked, so the video is MPEG-4 Part 2.');
    return file;
  } catch (error) {
    throw isCancelled(error) ? new Error('Cancelled.') : error;
  }
}

/** Writes captions as a subtitle file, or burns them into a video, and prints the path of the result. */
export async function run(args: string[]): Promise<void> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: { captions: text, video: text, style: text, animation: text, out: text },
  });
  if (!values.captions || !values.out) throw new Error(USAGE);
  const out = resolve(values.out);
  const format = FORMATS.find((name) => `.${name}` === extname(out).toLowerCase());
  if (!format) throw new Error('--out must end in .mp4, .srt, .vtt or .ass.');
  if (format === 'mp4' && !values.video) throw new Error('An MP4 export needs --video.');
  const restyle = restyler(values);
  checkDestination(out, [values.video, values.captions]);

  // Scratch files lie beside the output, so that it appears whole, by a rename, or not at all.
  const runner = desktopRunner(dirname(out));
  const media = createFFmpegEngine(runner);
  const source = values.video ? localFile(values.video) : undefined;
  const [video] = await Promise.all([
    source && probeWithinLimits(media, source),
    format === 'mp4' && loadNodeGraphics(),
  ]);
  const read = readCaptionsFile(values.captions, video?.durationMs);
  const captions = { ...read, look: restyle(read.look) };

  if (format !== 'mp4') {
    await withScratch(runner, async (scratch) => {
      const draft = scratch(format);
      draft.write(subtitleText(captions, format, video ?? PORTRAIT));
      renameSync(pathOf(draft), out);
    });
  } else if (source) renameSync(pathOf(await burn(media, source, captions)), out);
  console.log(out);
}
