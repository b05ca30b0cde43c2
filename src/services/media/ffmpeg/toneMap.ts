import type { Size } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { filterValue } from './args';
import type { Stream } from './streams';
import { type HdrTransfer, toStandardRange } from './toneCurve';

/*
 * The usual zscale and tonemap chain works on floating-point RGB, takes several times as long as the rest of
 * an export, and is missing from some builds. This one never leaves YUV. At full size, each plane is mapped
 * alone: luma by the curve for grey, and chroma by one gain. That keeps all detail and is nearly right. A 3D
 * table then gives what is left to add, on a picture a sixteenth the size.
 */

const STEPS = 32;
const STEP = 1023 / STEPS;
const GRID = Array.from({ length: STEPS + 1 }, (_, index) => index * STEP);

/** How much a mid-tone's chroma grows. */
const CHROMA_GAIN = { hlg: 1.4, pq: 2.4 };
/** Real colours fill only the middle of chroma's range, so the table spends its entries there. */
const CHROMA_ZOOM = { hlg: 1.4, pq: 2 };
const REDUCTION = 4;

/** Dolby Vision from phones carries an ordinary HLG or PQ picture, and says which. */
export function hdrTransferOf(video: Stream): HdrTransfer | undefined {
  if (video.color_transfer === 'arib-std-b67') return 'hlg';
  return video.color_transfer === 'smpte2084' ? 'pq' : undefined;
}

/** From and to 10-bit limited-range codes. */
function mapCodes(transfer: HdrTransfer, y: number, u: number, v: number): [number, number, number] {
  const [luma, cb, cr] = toStandardRange(transfer, [(y - 64) / 876, (u - 512) / 896, (v - 512) / 896]);
  return [64 + luma * 876, 512 + cb * 896, 512 + cr * 896];
}

const greyCurve = (transfer: HdrTransfer) => GRID.map((y) => mapCodes(transfer, y, 512, 512)[0]);

function buildTable(transfer: HdrTransfer): string {
  const grey = greyCurve(transfer);
  const gained = (code: number) => clamp(512 + (code - 512) * CHROMA_GAIN[transfer], 0, 1023);
  // 512 stands for no change. lut3d rounds down, hence the half.
  const share = (change: number) => (clamp(512.5 + change, 0, 1023) / 1023).toFixed(4);
  const lines = [`LUT_3D_SIZE ${GRID.length}`];
  // The planes Y, U and V pose as G, B and R, and a cube file's red runs fastest.
  const chromas = GRID.map((code) => 512 + (code - 512) / CHROMA_ZOOM[transfer]);
  for (const u of chromas) {
    GRID.forEach((y, index) => {
      for (const v of chromas) {
        const [luma, cb, cr] = mapCodes(transfer, y, u, v);
        lines.push(`${share(cr - gained(v))} ${share(luma - grey[index]!)} ${share(cb - gained(u))}`);
      }
    });
  }
  return `${lines.join('\n')}\n`;
}

const tables: Partial<Record<HdrTransfer, string>> = {};

/** The text of the `.cube` file that `toneMapFilters` reads. */
export const toneMapTable = (transfer: HdrTransfer): string => (tables[transfer] ??= buildTable(transfer));

function greyExpression(transfer: HdrTransfer): string {
  const grey = greyCurve(transfer);
  const ramps = GRID.slice(0, -1).map((from, index) => {
    const slope = (grey[index + 1]! - grey[index]!) / STEP;
    return `${slope.toFixed(5)}*clip(val-${from},0,${STEP})`;
  });
  return [grey[0]! + 0.5, ...ramps].join('+');
}

const chromaTimes = (factor: number) =>
  ['u', 'v'].map((plane) => `${plane}='clip(512.5+(val-512)*${factor},0,1023)'`).join(':');

const relabelPlanes = (format: string) => `mergeplanes=map1p=1:map2p=2:format=${format}`;

/** Takes yuv420p10le of an even size, and gives BT.709 yuv420p. */
export function toneMapFilters(transfer: HdrTransfer, tablePath: string, { width, height }: Size): string {
  const correction = [
    `scale=${Math.ceil(width / REDUCTION)}:${Math.ceil(height / REDUCTION)}:flags=area,format=yuv444p10le`,
    `lutyuv=y=val:${chromaTimes(CHROMA_ZOOM[transfer])}`,
    relabelPlanes('gbrp10le'),
    `lut3d=file=${filterValue(tablePath)}`,
    relabelPlanes('yuv444p10le'),
    `scale=${width}:${height}:flags=bilinear,format=yuv420p`,
  ];
  return [
    'split[hdrSmall][hdrFull]',
    `[hdrSmall]${correction.join(',')}[correction]`,
    `[hdrFull]lutyuv=y='${greyExpression(transfer)}':${chromaTimes(CHROMA_GAIN[transfer])},scale,format=yuv420p[rough]`,
    '[correction][rough]blend=all_mode=grainmerge',
  ].join(';');
}
