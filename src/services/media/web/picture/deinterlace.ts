import type { PlaneView } from './orient';

/** A line that stands out from both of its neighbours by no more than this is fine detail or noise. */
const COMB_STEP = 6;

/**
 * Keeps the top field, and replaces the pixels of the other one that comb. What stands still keeps its detail.
 * It looks at one frame alone, so a piece comes out the same wherever it starts.
 */
export function deinterlace({ data, offset, width, height, pixelStride, rowStride }: PlaneView): void {
  for (let row = 1; row < height; row += 2) {
    const down = row + 1 < height ? rowStride : -rowStride;
    const start = offset + row * rowStride;
    for (let at = start, end = start + width * pixelStride; at < end; at += pixelStride) {
      const [above, here, below] = [data[at - rowStride]!, data[at]!, data[at + down]!];
      if (here > Math.max(above, below) + COMB_STEP || here < Math.min(above, below) - COMB_STEP) {
        data[at] = (above + below + 1) >> 1;
      }
    }
  }
}
