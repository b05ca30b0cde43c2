import type { Size } from '@/captions/model';

/** An I420 picture with even sides: limited-range BT.709, as every export is tagged. */
export interface Picture extends Size {
  /** The three planes, one after another. */
  data: Uint8Array;
  y: Uint8Array;
  u: Uint8Array;
  v: Uint8Array;
}

export const REC_709 = { matrix: 'bt709', primaries: 'bt709', transfer: 'bt709', fullRange: false } as const;

/** A scaler reads whole words, so a buffer of planes must go on for this many bytes after them. */
export const SPARE_BYTES = 4;

export function createPicture({ width, height }: Size): Picture {
  const area = width * height;
  const data = new Uint8Array(area * 1.5 + SPARE_BYTES);
  const plane = (from: number, to: number) => data.subarray(area * from, area * to);
  return { width, height, data, y: plane(0, 1), u: plane(1, 1.25), v: plane(1.25, 1.5) };
}

/** Gives a function that fills a picture with a colour such as `#00FF00`. */
export function fillerOf(color: string): (picture: Picture) => void {
  const rgba = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16)).concat(255);
  const dot = createPicture({ width: 2, height: 2 });
  blend(dot, Uint8Array.of(...rgba, ...rgba, ...rgba, ...rgba), { x: 0, y: 0, width: 2, height: 2 });
  return ({ y, u, v }) => {
    y.fill(dot.y[0]!);
    u.fill(dot.u[0]!);
    v.fill(dot.v[0]!);
  };
}

/** The weights of red and blue in luma. */
const BT_709 = { red: 0.2126, blue: 0.0722 };
const BT_601 = { red: 0.299, blue: 0.114 };

const fixed = (value: number) => Math.round(value * 65536);
const GREEN = 1 - BT_709.red - BT_709.blue;
const [YR, YG, YB] = [BT_709.red, GREEN, BT_709.blue].map((w) => fixed((w * 219) / 255)) as Triple;
const [UR, UG, UB] = chromaWeights(-BT_709.red, -GREEN, 1 - BT_709.blue);
const [VR, VG, VB] = chromaWeights(1 - BT_709.red, -GREEN, -BT_709.blue);

type Triple = [number, number, number];
function chromaWeights(...weights: Triple): Triple {
  return weights.map((w) => fixed(((w / Math.max(...weights)) * 112) / 255)) as Triple;
}

/** Pixels are little-endian RGBA words. */
const lumaOf = (pixel: number) =>
  (YR * (pixel & 255) + YG * ((pixel >> 8) & 255) + YB * ((pixel >> 16) & 255) + 0x108000) >> 16;

function blendLuma(y: Uint8Array, at: number, pixel: number) {
  y[at]! += ((lumaOf(pixel) - y[at]!) * (pixel >>> 24) * 257 + 0x8000) >> 16;
}

/** Lays straight-alpha RGBA over a picture, at an even-aligned box inside it. */
export function blend(
  picture: Picture,
  rgba: Uint8Array | Uint8ClampedArray,
  box: Size & { x: number; y: number },
) {
  const { y, u, v, width: stride } = picture;
  const { width, height } = box;
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  for (let row = 0; row < height; row += 2) {
    let from = row * width;
    let luma = (box.y + row) * stride + box.x;
    let chroma = ((box.y + row) >> 1) * (stride >> 1) + (box.x >> 1);
    for (const rowEnd = from + width; from < rowEnd; from += 2, luma += 2, chroma++) {
      const a = pixels[from]!;
      const b = pixels[from + 1]!;
      const c = pixels[from + width]!;
      const d = pixels[from + width + 1]!;
      if ((a | b | c | d) >>> 24 === 0) continue;

      if ((a & b & c & d) >>> 24 === 255) {
        y[luma] = lumaOf(a);
        y[luma + 1] = lumaOf(b);
        y[luma + stride] = lumaOf(c);
        y[luma + stride + 1] = lumaOf(d);
        const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
        const red = redBlue & 0xffff;
        const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
        const blue = redBlue >> 16;
        u[chroma] = (UR * red + UG * green + UB * blue + 0x2020000) >> 18;
        v[chroma] = (VR * red + VG * green + VB * blue + 0x2020000) >> 18;
        continue;
      }

      blendLuma(y, luma, a);
      blendLuma(y, luma + 1, b);
      blendLuma(y, luma + stride, c);
      blendLuma(y, luma + stride + 1, d);
      // The four pixels share one colour sample. Weighing each by its alpha keeps dark fringes off the edges.
      const red = weighed(a, b, c, d, 0);
      const green = weighed(a, b, c, d, 8);
      const blue = weighed(a, b, c, d, 16);
      const uncovered = 1 - ((a >>> 24) + (b >>> 24) + (c >>> 24) + (d >>> 24)) / 1020;
      u[chroma] = 128.5 + (u[chroma]! - 128) * uncovered + (UR * red + UG * green + UB * blue) / 65536;
      v[chroma] = 128.5 + (v[chroma]! - 128) * uncovered + (VR * red + VG * green + VB * blue) / 65536;
    }
  }
}

const weighed = (a: number, b: number, c: number, d: number, shift: number) =>
  (((a >> shift) & 255) * (a >>> 24) +
    ((b >> shift) & 255) * (b >>> 24) +
    ((c >> shift) & 255) * (c >>> 24) +
    ((d >> shift) & 255) * (d >>> 24)) /
  1020;

/** Converts, in place, a picture that was decoded as BT.601 or full range. */
export function convertToRec709(picture: Picture, source: { bt601: boolean; fullRange: boolean }) {
  const { red, blue } = source.bt601 ? BT_601 : BT_709;
  const lumaScale = source.fullRange ? 219 / 255 : 1;
  const chromaScale = source.fullRange ? 1 / 255 : 1 / 224;
  // What one step of each old chroma adds to the new luma, U and V.
  const effectOf = (r: number, b: number): Triple => {
    const luma = BT_709.red * r + BT_709.blue * b - (GREEN * (red * r + blue * b)) / (1 - red - blue);
    const steps = [219 * luma, (112 * (b - luma)) / (1 - BT_709.blue), (112 * (r - luma)) / (1 - BT_709.red)];
    return steps.map((step) => fixed(step * chromaScale)) as Triple;
  };
  const [yu, uu, vu] = effectOf(0, 2 * (1 - blue));
  const [yv, uv, vv] = effectOf(2 * (1 - red), 0);
  const gain = fixed(lumaScale);
  const lift = fixed(source.fullRange ? 16.5 : 0.5);

  const clamped = (plane: Uint8Array) => new Uint8ClampedArray(plane.buffer, plane.byteOffset, plane.length);
  const [y, u, v] = [clamped(picture.y), clamped(picture.u), clamped(picture.v)];
  const { width, height } = picture;
  for (let row = 0, chroma = 0; row < height; row += 2) {
    for (let at = row * width, rowEnd = at + width; at < rowEnd; at += 2, chroma++) {
      const oldU = u[chroma]! - 128;
      const oldV = v[chroma]! - 128;
      const offset = yu * oldU + yv * oldV + lift;
      y[at] = (y[at]! * gain + offset) >> 16;
      y[at + 1] = (y[at + 1]! * gain + offset) >> 16;
      y[at + width] = (y[at + width]! * gain + offset) >> 16;
      y[at + width + 1] = (y[at + width + 1]! * gain + offset) >> 16;
      u[chroma] = (uu * oldU + uv * oldV + 0x808000) >> 16;
      v[chroma] = (vu * oldU + vv * oldV + 0x808000) >> 16;
    }
  }
}
