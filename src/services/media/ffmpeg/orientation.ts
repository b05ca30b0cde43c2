import type { Size } from '@/captions/model';
import type { Stream } from './streams';

/** The display matrix's turn and flip: a point (x, y) shows at (ax + cy, bx + dy). */
function matrixOf(video: Stream) {
  const text = video.side_data_list.find((entry) => entry.displaymatrix)?.displaymatrix ?? '';
  const [a = 1, b = 0, , c = 0, d = 1] = text.replace(/\d+:/g, '').match(/-?\d+/g)?.map(Number) ?? [];
  return { a, b, c, d, sideways: Math.abs(b) > Math.abs(a) };
}

/** Swaps the sides for a video that is stored sideways, in either direction. */
export const turned = (video: Stream, { width, height }: Size): Size =>
  matrixOf(video).sideways ? { width: height, height: width } : { width, height };

export const displayedSize = (video: Stream): Size =>
  turned(video, {
    width: Math.max(1, Math.round((video.width ?? 0) * (video.sample_aspect_ratio || 1))),
    height: video.height ?? 0,
  });

/** FFmpeg would turn the picture before scaling it, which is slower and breaks when its size changes midway. */
export function uprightFilters(video: Stream): string[] {
  const { a, b, c, d, sideways } = matrixOf(video);
  if (!sideways) return [...(a < 0 ? ['hflip'] : []), ...(d < 0 ? ['vflip'] : [])];
  return [`transpose=${c < 0 ? 'clock' : 'cclock'}${b < 0 === c < 0 ? '_flip' : ''}`];
}
