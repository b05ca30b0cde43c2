import { RGBA_8888, STRAIGHT_ALPHA } from '@/rendering/skiaEnums';
import type { Point } from '@/rendering/types';
import type { OpenWarp } from './warp.types';

/** Places in the photo are in 16.16 fixed point. */
const ONE = 65_536;
const EVEN_BYTES = 0x00ff00ff;

/** Its place in the frame, and in the photo. */
interface Corner {
  at: Point;
  from: Point;
}

interface Pixels {
  data: Int32Array;
  width: number;
  height: number;
}

/** From `a` towards `b` by `share` of 256, in two channels at once. */
const mix = (a: number, b: number, share: number) =>
  ((Math.imul(a, 256 - share) + Math.imul(b, share) + 0x00800080) >>> 8) & EVEN_BYTES;

/** Fills a run of a row with bilinear samples along a line of the photo: its start's x and y, then its step's. */
function fillRun(out: Int32Array, from: number, to: number, photo: Pixels, line: Int32Array) {
  const { data, width } = photo;
  const lastU = ((width - 1) * ONE - 1) | 0;
  const lastV = ((photo.height - 1) * ONE - 1) | 0;
  const du = line[2]!;
  const dv = line[3]!;
  for (let at = from | 0, x = line[0]!, y = line[1]!; at < to; at++, x = (x + du) | 0, y = (y + dv) | 0) {
    const left = x < 0 ? 0 : x > lastU ? lastU : x;
    const top = y < 0 ? 0 : y > lastV ? lastV : y;
    const first = (top >> 16) * width + (left >> 16);
    const across = (left >> 8) & 255;
    const down = (top >> 8) & 255;
    const a = data[first]!;
    const b = data[first + 1]!;
    const c = data[first + width]!;
    const d = data[first + width + 1]!;
    const even = mix(
      mix(a & EVEN_BYTES, b & EVEN_BYTES, across),
      mix(c & EVEN_BYTES, d & EVEN_BYTES, across),
      down,
    );
    const green = mix(
      mix((a >> 8) & 255, (b >> 8) & 255, across),
      mix((c >> 8) & 255, (d >> 8) & 255, across),
      down,
    );
    out[at] = 0xff000000 | (green << 8) | even;
  }
}

/** Fills the pixels whose centres lie in a triangle. Neighbours work out a shared edge alike, so none is missed. */
function fillTriangle(frame: Pixels, photo: Pixels, corners: Corner[]) {
  const [top, middle, bottom] = corners.sort((a, b) => a.at.y - b.at.y) as [Corner, Corner, Corner];
  const [dx1, dy1, dx2, dy2] = [
    middle.at.x - top.at.x,
    middle.at.y - top.at.y,
    bottom.at.x - top.at.x,
    bottom.at.y - top.at.y,
  ];
  const area = dx1 * dy2 - dx2 * dy1;
  const slopesOf = (axis: keyof Point) => {
    const [d1, d2] = [middle.from[axis] - top.from[axis], bottom.from[axis] - top.from[axis]];
    return { x: (d1 * dy2 - d2 * dy1) / area, y: (d2 * dx1 - d1 * dx2) / area, start: top.from[axis] - 0.5 };
  };
  const [u, v] = [slopesOf('x'), slopesOf('y')];
  const edgeAt = ({ at: a }: Corner, { at: b }: Corner, y: number) =>
    a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
  const line = Int32Array.of(0, 0, u.x * ONE, v.x * ONE);
  const endRow = Math.min(frame.height, Math.ceil(bottom.at.y - 0.5));
  for (let row = Math.max(0, Math.ceil(top.at.y - 0.5)); row < endRow; row++) {
    const y = row + 0.5;
    const long = edgeAt(top, bottom, y);
    const short = y < middle.at.y ? edgeAt(top, middle, y) : edgeAt(middle, bottom, y);
    const from = Math.max(0, Math.ceil(Math.min(long, short) - 0.5));
    const to = Math.min(frame.width, Math.ceil(Math.max(long, short) - 0.5));
    const dx = from + 0.5 - top.at.x;
    line[0] = (u.start + u.x * dx + u.y * (y - top.at.y)) * ONE;
    line[1] = (v.start + v.x * dx + v.y * (y - top.at.y)) * ONE;
    fillRun(frame.data, row * frame.width + from, row * frame.width + to, photo, line);
  }
}

/** CanvasKit samples a picture without vector instructions, several times slower than a browser runs this loop. */
export const openWarp: OpenWarp = (_, { image, corners, triangles }, { width, height }) => {
  const size = { width: image.width(), height: image.height() };
  const bytes = image.readPixels(0, 0, { ...size, colorType: RGBA_8888, alphaType: STRAIGHT_ALPHA });
  const photo = { ...size, data: new Int32Array((bytes as Uint8Array).slice().buffer) };
  const frame = { width, height, data: new Int32Array(width * height) };
  const pixels = new Uint8Array(frame.data.buffer);
  return {
    draw(places) {
      for (let first = 0; first < triangles.length; first += 3) {
        const three = triangles
          .slice(first, first + 3)
          .map((index) => ({ at: places[index]!, from: corners[index]! }));
        fillTriangle(frame, photo, three);
      }
      return pixels;
    },
    dispose() {},
  };
};
