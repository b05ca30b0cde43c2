import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, extname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { applyCuts } from '@/captions/cuts';
import { frameSize, SOUND_ONLY_FRAME } from '@/captions/framing';
import { layersOf } from '@/captions/layers';
import type { Span } from '@/captions/model';
import { findUndrawable } from '@/rendering/undrawable';
import { pathOf } from '@/services/media/ffmpeg/args';
import { createFFmpegEngine } from '@/services/media/ffmpeg/engine';
import { fingerprintOf } from '@/services/media/plan/fingerprints';
import { probeWithinLimits } from '@/services/media/probeWithinLimits';
import type { BurnJob, MediaEngine } from '@/services/media/types';
import { isCancelled } from '@/utils/errors';
import { formatDuration } from '@/utils/format';
import { localFile } from '../../ffmpeg/desktopMedia';
import { desktopRunner } from '../../ffmpeg/desktopRunner';
import { loadNodeGraphics, loadNodeRenderer, loadNodeTypesetting } from '../../skia/nodeRenderer';
import { loadWriter } from '../captionsFile';
import { checkDestination } from '../destination';
import { DOCUMENT_OPTIONS, documentBuilder } from '../exportDocument';
import { folderCache, sourceIdOf } from '../folderCache';

const USAGE = [
  'Usage: pipeline export --captions WORDS.json|F.srt|F.vtt|F.ass [--video VIDEO] [--style ID] [--animation ID]',
  '[--keep 0-5300,8000-9100] [--remove-pauses MS] [--shape 9:16] [--level] [--title TEXT] [--logo FILE]',
  '[--second FILE] [--romanise] [--overlay green|transparent] [--cache DIR] --out OUT.mp4|.mov|.srt|.vtt|.ass',
].join(' ');
const FORMATS = ['mp4', 'mov', 'srt', 'vtt', 'ass'] as const;
const OVERLAYS = ['green', 'transparent'] as const;

function parse(args: string[]) {
  const text = { type: 'string' } as const;
  const options = { captions: text, video: text, out: text, overlay: text, cache: text, ...DOCUMENT_OPTIONS };
  const { values } = parseArgs({ args, options });
  if (!values.captions || !values.out) throw new Error(USAGE);
  const out = resolve(values.out);
  const format = FORMATS.find((name) => `.${name}` === extname(out).toLowerCase());
  const overlay = OVERLAYS.find((name) => name === values.overlay);
  if (values.overlay !== undefined && !overlay)
    throw new Error(`--overlay must be ${OVERLAYS.join(' or ')}.`);
  if (overlay === 'transparent' && format !== 'mov')
    throw new Error('With transparency, --out must end in .mov.');
  if (!format || (format === 'mov' && overlay !== 'transparent')) {
    throw new Error('--out must end in .mp4, .srt, .vtt or .ass.');
  }
  const subtitles = format === 'mp4' || format === 'mov' ? undefined : format;
  if (!subtitles && !values.video) throw new Error('A video export needs --video.');
  return { ...values, captions: values.captions, out, overlay, subtitles };
}

async function burn(media: MediaEngine, job: Omit<BurnJob, 'renderer'>, images: Map<string, Uint8Array>) {
  const renderer = await loadNodeRenderer(job.captions, images);
  for (const { startMs, text, characters } of findUndrawable(renderer, layersOf(job.captions)))
    console.error(`No font can draw ${characters.join(' ')} in “${text}”, at ${formatDuration(startMs)}.`);
  const { file, lastResortEncoder } = await media.burnIn({ ...job, renderer });
  if (lastResortEncoder) console.error('No H.264 encoder worked, so the video is MPEG-4 Part 2.');
  return pathOf(file);
}

/** Gives the path of the finished file, in `folder`. */
async function write(
  options: ReturnType<typeof parse>,
  folder: string,
  signal: AbortSignal,
): Promise<string> {
  const { subtitles, overlay } = options;
  const buildDocument = documentBuilder(options);
  const media = createFFmpegEngine(desktopRunner(folder));
  const source = options.video ? localFile(options.video) : undefined;
  const [video] = await Promise.all([
    source && probeWithinLimits(media, source),
    subtitles ?? loadNodeGraphics(),
  ]);
  const readAudio =
    source && video?.hasAudio ? (span: Span) => media.decodeAudio(source, span, signal) : null;
  const { captions, images, durationMs } = await buildDocument(
    options.captions,
    video && { ...video, readAudio, burnInto: subtitles ? undefined : video },
  );

  if (subtitles) {
    const path = join(folder, 'subtitles');
    const request = { format: subtitles, frame: frameSize(video ?? SOUND_ONLY_FRAME, captions.shape) };
    writeFileSync(
      path,
      await loadWriter().subtitleText(applyCuts(captions, durationMs), request, loadNodeTypesetting),
    );
    return path;
  }
  const cache = options.cache === undefined ? undefined : folderCache(resolve(options.cache));
  const sourceId = sourceIdOf(options.video!);
  return burn(media, { source: source!, sourceId, captions, overlay, cache, signal }, images);
}

/** Writes captions as a subtitle file, or burns them into a video, and prints the path of the result. */
export async function run(args: string[]): Promise<void> {
  const options = parse(args);
  const { out } = options;
  checkDestination(out, [options.video, options.captions, options.second, options.logo]);

  // Scratch files lie beside the output, so that it appears whole, by a rename, or not at all. The folder is named
  // for the output, so running a killed export again clears what it left.
  const folder = join(dirname(out), `.captions-${fingerprintOf(out)}`);
  const interruption = new AbortController();
  const interrupt = () => interruption.abort();
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  for (const name of signals) process.on(name, interrupt);
  try {
    mkdirSync(folder, { recursive: true });
    renameSync(await write(options, folder, interruption.signal), out);
  } catch (error) {
    throw isCancelled(error) ? new Error('Cancelled.') : error;
  } finally {
    rmSync(folder, { recursive: true, force: true });
    for (const name of signals) process.off(name, interrupt);
  }
  console.log(out);
}
