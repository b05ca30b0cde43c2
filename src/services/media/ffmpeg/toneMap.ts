import type { Size } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { filterValue } from './args';
import type { Stream } from './streams';
import { type HdrTransfer, toStandardRange } from './toneCurve';

/*
 * The usual zscale and tonemap chain works on floating-point RGB, takes several times as long as the rest of
 * an export, and is missing from some builds. This one never leaves YUV. Full-size luma goes through the curve
 * for grey. A 3D table, at the chroma's quarter size, gives the new chroma and how far each colour's luma
 * departs from that curve; the two lumas are then added.
 */

const STEPS = 32;
const STEP = 1023 / STEPS;
const GRID = Array.from({ length: STEPS + 1 }, (_, index) => index * STEP);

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
  // lut3d rounds down, hence the half.
  const share = (code: number) => (clamp(code + 0.5, 0, 1023) / 1023).toFixed(4);
  const lines = [`LUT_3D_SIZE ${GRID.length}`];
  // The planes Y, U and V pose as G, B and R, and a cube file's red runs fastest.
  for (const u of GRID) {
    GRID.forEach((y, index) => {
      for (const v of GRID) {
        const [luma, cb, cr] = mapCodes(transfer, y, u, v);
        lines.push(`${share(cr)} ${share(512 + luma - grey[index]!)} ${share(cb)}`);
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

const relabelPlanes = (format: string) => `mergeplanes=map1p=1:map2p=2:format=${format}`;

/** Takes yuv420p10le of an even size, and gives BT.709 yuv420p. */
export function toneMapFilters(transfer: HdrTransfer, tablePath: string, { width, height }: Size): string {
  const colour = [
    `scale=${width / 2}:${height / 2}:flags=neighbor,format=yuv444p10le`,
    relabelPlanes('gbrp10le'),
    `lut3d=file=${filterValue(tablePath)}`,
    relabelPlanes('yuv444p10le'),
    `scale=${width}:${height}:flags=neighbor,format=yuv420p`,
  ];
  return [
    'split[hdrColour][hdrGrey]',
    `[hdrColour]${colour.join(',')}[sdrColour]`,
    `[hdrGrey]lutyuv=y='${greyExpression(transfer)}':u=val:v=val,scale,format=yuv420p[sdrGrey]`,
    '[sdrColour][sdrGrey]blend=c0_mode=grainmerge',
  ].join(';');
}
