import { type Area, BLUR } from '@/captions/framing';
import type { Size } from '@/captions/model';
import { type ExportPlan, type Frame, type Ground, type Piece, steadyRuns } from '../plan';
import { seekArgs, stepwise } from './args';
import { BT709, type Colour, fromRgbFilter, labelFilter } from './colour';
import { evenSize, pictureInputArgs, pictureOf } from './picture';
import type { FFmpegRunner } from './runner';
import type { Source } from './source';

/** What lies under a piece's layers, with exactly the piece's frames. */
export interface GroundGraph {
  inputArgs: string[];
  /** It reads the clock as input 0 and its own input as 1. Its one open output is the picture. */
  graph: string;
  colour: Colour;
}

/** A source frame is due this early, which covers rounding and is less than any two frames lie apart. */
const EARLY_US = 40;
/** The blur is worked out on a picture this small, where its deviation is still a few pixels. */
const BLUR_SHORT_SIDE = 96;
/** A file without an index seeks to any frame near a time, so reading starts this far before the key frame. */
const ROUGH_SEEK_SECONDS = 1.5;
const INDEXED_CONTAINERS = ['mov', 'matroska'];
/** FFmpeg seeks this much earlier in Matroska with reordered frames, and would land a whole key frame back. */
const REORDER_SECONDS = 3 / 23;

/**
 * Gives the latest picture at each tick of the clock. That drops, repeats and holds frames as the plan says,
 * whatever the decoder gives.
 */
function onTheClock(picture: string, { width, height }: Size, format: string, colour: Colour): string {
  const ticks = `trim=start_pts=0,${fromRgbFilter(colour, format)},${labelFilter(colour)}`;
  return [
    `${picture}[picture]`,
    `[0:v]${ticks},pad=${width}:${height},setsar=1[clock]`,
    '[clock][picture]blend=all_mode=normal:all_opacity=0',
  ].join(';');
}

/** Moves the source's frames to the times at which the piece shows them. Those that are cut pile up on a join. */
function retimeFilters({ startSeconds }: Source, { frames, startUs }: Piece): string {
  const originUs = Math.round(startSeconds * 1e6) + EARLY_US;
  const runs = steadyRuns(frames, ({ outputUs, sourceUs }) => outputUs - sourceUs);
  const steps = runs.map(({ first, value }, index) => ({
    from: (runs[index - 1]?.last.sourceUs ?? 0) + originUs,
    value: `max(${first.outputUs - startUs - EARLY_US},PTS+(${value - startUs - originUs}))`,
  }));
  // The first frame also stands in for any time before it.
  return `settb=AVTB,setpts='if(N,${stepwise('PTS', steps)},-${EARLY_US})'`;
}

function cropFilter({ frames, startUs }: Piece): string {
  const runs = steadyRuns(frames, ({ crop }) => crop);
  const secondsOf = (frame: Frame) => (frame.outputUs - startUs - EARLY_US) / 1e6;
  const along = (axis: 'x' | 'y') =>
    stepwise(
      't',
      runs.map(({ first, value }) => ({ from: secondsOf(first), value: value[axis] })),
    );
  const { width, height } = evenSize(frames[0]!.crop);
  return `crop=${width}:${height}:x='${along('x')}':y='${along('y')}'`;
}

/** Takes the picture at `area`'s size, and puts it on a blurred and dimmed part of itself. */
function blurFilters({ video, output }: ExportPlan, area: Area, blurred: Area): string {
  const scale = BLUR_SHORT_SIDE / Math.min(output.width, output.height);
  const small = evenSize({
    width: Math.round(output.width * scale),
    height: Math.round(output.height * scale),
  });
  const dimmed = (zero: number) => `${zero}+(val-${zero})*${BLUR.brightness}`;
  const ground = [
    `crop=iw*${blurred.width / video.width}:ih*${blurred.height / video.height}`,
    `scale=${small.width}:${small.height}:flags=area`,
    `gblur=sigma=${BLUR.deviation * BLUR_SHORT_SIDE}:steps=3`,
    `lutyuv=y=${dimmed(16)}:u=${dimmed(128)}:v=${dimmed(128)}`,
    `scale=${output.width}:${output.height}:flags=bilinear,format=yuv420p`,
  ];
  // Stacking copies rows, where `overlay` would blend every pixel.
  const inputs = `inputs=2:layout=0_0|${area.x}_${area.y}`;
  return `split[whole][part];[part]${ground.join(',')}[ground];[ground][whole]xstack=${inputs}`;
}

function seekSecondsFor({ container, video }: Source, { keyUs }: Piece): number {
  if (keyUs <= 0) return 0;
  if (!INDEXED_CONTAINERS.includes(container)) return keyUs / 1e6 - ROUGH_SEEK_SECONDS;
  return (keyUs + EARLY_US) / 1e6 + (container === 'matroska' && video?.has_b_frames ? REORDER_SECONDS : 0);
}

export function footageGraph(
  source: Source,
  plan: ExportPlan,
  { shape, area, blurred }: Extract<Ground, { kind: 'footage' }>,
  piece: Piece,
  scratch: FFmpegRunner['scratch'],
  decoderArgs: string[],
): GroundGraph {
  const video = source.video!;
  const picture = pictureOf(video, scratch);
  const isCropped = shape?.fill === 'crop';
  const size = isCropped ? plan.video : area;
  const shown = evenSize(area);
  const fitted = `[1:${video.index}]${picture.fit(size)},${retimeFilters(source, piece)}`;
  return {
    inputArgs: pictureInputArgs(source, video, [
      ...decoderArgs,
      ...seekArgs(source, seekSecondsFor(source, piece)),
    ]),
    graph: [
      onTheClock(fitted, evenSize(size), picture.format, picture.colour),
      ...(isCropped ? [cropFilter(piece), `scale=${shown.width}:${shown.height}`] : []),
      picture.finish(shown),
      ...(blurred ? [blurFilters(plan, area, blurred)] : []),
      'setsar=1',
    ].join(','),
    colour: picture.colour,
  };
}

/** One flat colour as `#RRGGBB`, or nothing at all. */
export function flatGraph({ output }: ExportPlan, color: string | undefined): GroundGraph {
  const format = color ? 'yuv420p' : 'yuva444p';
  const flat = [
    `color=${color ? `0x${color.slice(1)}` : 'black@0'}:size=2x2,format=rgba,trim=end_frame=1`,
    fromRgbFilter(BT709, format),
    labelFilter(BT709),
    `scale=${output.width}:${output.height}:flags=neighbor,setsar=1`,
  ];
  return { inputArgs: [], graph: onTheClock(flat.join(','), output, format, BT709), colour: BT709 };
}
