import { type Area, BLUR } from '@/captions/framing';
import type { Size } from '@/captions/model';
import { clamp, sum } from '@/utils/numbers';
import { createPlacer } from './place';
import { halved, type Planes, planesOf } from './planes';
import { createPicture, type Picture } from './yuv';

/** The ground is blurred at this size and then enlarged, since a blur leaves no finer detail. */
const SHORT_SIDE = 64;

/** A Gaussian blur in place, which also brings each value towards `dark`. */
function blurPlane(plane: Uint8Array, { width, height }: Size, deviation: number, dark: number) {
  const reach = Math.ceil(3 * deviation);
  const bell = Array.from({ length: 2 * reach + 1 }, (_, at) =>
    Math.exp(-(((at - reach) / deviation) ** 2) / 2),
  );
  const total = sum(bell);
  /** Blurs along rows and writes them as columns, so that twice does both ways. */
  function pass(values: ArrayLike<number>, length: number, lines: number) {
    const blurred = new Float32Array(length * lines);
    for (let line = 0; line < lines; line++) {
      for (let at = 0; at < length; at++) {
        let value = 0;
        for (let by = -reach; by <= reach; by++)
          value += values[line * length + clamp(at + by, 0, length - 1)]! * bell[by + reach]!;
        blurred[at * lines + line] = value / total;
      }
    }
    return blurred;
  }
  pass(pass(plane, width, height), height, width).forEach((value, at) => {
    plane[at] = Math.round(dark + (value - dark) * BLUR.brightness);
  });
}

/** Gives a function that fills a picture with a part of a frame, blurred and dimmed. `black` is the frame's luma. */
export function createBlurrer(picture: Picture): (planes: Planes, from: Area, black: number) => void {
  const scale = SHORT_SIDE / Math.min(picture.width, picture.height);
  const side = (length: number) => 2 * Math.round((length * scale) / 2);
  const small = createPicture({ width: side(picture.width), height: side(picture.height) });
  const whole = ({ width, height }: Size) => ({ x: 0, y: 0, width, height });
  const [shrink, enlarge] = [createPlacer(small), createPlacer(picture)];
  const deviation = BLUR.deviation * SHORT_SIDE;
  return (planes, from, black) => {
    shrink(planes, from, whole(small));
    blurPlane(small.y, small, deviation, black);
    for (const plane of [small.u, small.v]) blurPlane(plane, halved(small), deviation / 2, 128);
    enlarge(planesOf(small), whole(small), whole(picture));
  };
}
