import type { Size } from '@/captions/model';

export function createCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false })!;
  context.imageSmoothingQuality = 'high';
  return context;
}

/**
 * Whether a canvas brings HDR frames into the ordinary range. One that does not shows PQ's reference white
 * as the grey that its code would mean in ordinary video, and an export would look washed out.
 */
export function toneMaps(): boolean {
  const PQ_WHITE = 143;
  const UNMAPPED = ((PQ_WHITE - 16) * 255) / 219;
  const size = { width: 2, height: 2 };
  const colorSpace = { transfer: 'pq', primaries: 'bt2020', matrix: 'bt2020-ncl', fullRange: false };
  try {
    const frame = new VideoFrame(Uint8Array.of(PQ_WHITE, PQ_WHITE, PQ_WHITE, PQ_WHITE, 128, 128), {
      format: 'I420',
      codedWidth: size.width,
      codedHeight: size.height,
      timestamp: 0,
      // TypeScript's DOM types lack the HDR values.
      colorSpace: colorSpace as VideoColorSpaceInit,
    });
    const context = createCanvas(size);
    context.drawImage(frame, 0, 0);
    frame.close();
    return context.getImageData(0, 0, 1, 1).data[1]! > UNMAPPED + 10;
  } catch {
    return false;
  }
}
