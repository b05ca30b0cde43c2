import fc from 'fast-check';
import { orientPlane, packedPlane } from './orient';
import { createScaler } from './scale';
import { blend, convertToRec709, createPicture, SPARE_BYTES } from './yuv';

const anyColour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));

function yuvOf([r, g, b], { bt601 = false, fullRange = false } = {}) {
  const [kr, kb] = bt601 ? [0.299, 0.114] : [0.2126, 0.0722];
  const luma = (kr * r + (1 - kr - kb) * g + kb * b) / 255;
  const chroma = (value, k) => 128 + ((fullRange ? 255 : 224) * (value / 255 - luma)) / (2 * (1 - k));
  return [fullRange ? 255 * luma : 16 + 219 * luma, chroma(b, kb), chroma(r, kr)];
}

function flat(yuv) {
  const picture = createPicture({ width: 4, height: 4 });
  [picture.y, picture.u, picture.v].forEach((plane, i) => plane.fill(Math.min(255, Math.round(yuv[i]))));
  return picture;
}

function expectCorner({ y, u, v }, yuv) {
  [y[15], u[3], v[3]].forEach((value, i) => expect(Math.abs(value - yuv[i])).toBeLessThan(1.5));
}

test('a sprite blends as it would in RGB, and only inside its box', () => {
  fc.assert(
    fc.property(anyColour, anyColour, fc.oneof(fc.nat(255), fc.constant(255)), (under, over, alpha) => {
      const picture = flat(yuvOf(under));
      const sprite = Uint8Array.from({ length: 16 }, (_, at) => over[at % 4] ?? alpha);
      blend(picture, sprite, { x: 2, y: 2, width: 2, height: 2 });
      expectCorner(picture, yuvOf(under.map((value, i) => value + ((over[i] - value) * alpha) / 255)));
      expect(picture.y.subarray(0, 10)).toEqual(flat(yuvOf(under)).y.subarray(0, 10));
    }),
  );
});

test('the colour of clear pixels does not bleed into an edge', () => {
  const picture = flat(yuvOf([0, 0, 0]));
  const [green, white] = [
    [0, 255, 0, 0],
    [255, 255, 255, 255],
  ];
  blend(picture, Uint8Array.of(...green, ...green, ...green, ...white), { x: 2, y: 2, width: 2, height: 2 });
  expectCorner(picture, [235, 128, 128]);
});

test('BT.601 and full range become limited BT.709', () => {
  fc.assert(
    fc.property(anyColour, fc.record({ bt601: fc.boolean(), fullRange: fc.boolean() }), (colour, source) => {
      const picture = flat(yuvOf(colour, source));
      convertToRec709(picture, source);
      expectCorner(picture, yuvOf(colour));
    }),
  );
});

test.each([
  [0, false, '123456'],
  [90, false, '415263'],
  [180, false, '654321'],
  [270, false, '362514'],
  [0, true, '321654'],
  [90, true, '142536'],
  [180, true, '456123'],
  [270, true, '635241'],
])('123/456 turned by %d, mirrored %s, reads %s', (rotation, flip, expected) => {
  const interleaved = Uint8Array.of(0, 1, 0, 2, 0, 3, 0, 4, 0, 5, 0, 6);
  const target = new Uint8Array(6);
  orientPlane(
    { data: interleaved, offset: 1, pixelStride: 2, rowStride: 6, width: 3, height: 2 },
    { rotation, flip },
    target,
  );
  expect(target.join('')).toBe(expected);
});

test.each([
  ['averages when shrinking', [0, 30, 60, 90, 120, 150], [10, 50, 100, 140]],
  ['interpolates when enlarging', [0, 100], [0, 25, 75, 100]],
])('scaling %s, across and down', (_, values, expected) => {
  for (const shape of [(width) => ({ width, height: 1 }), (height) => ({ width: 1, height })]) {
    const plane = packedPlane(
      Uint8Array.of(...values, ...Array(SPARE_BYTES).fill(255)),
      shape(values.length),
    );
    expect([...createScaler(plane, shape(4))(plane).data]).toEqual(expected);
  }
});

test('a packed plane, which takes the fast paths, comes out as an interleaved one does', () => {
  const side = fc.integer({ min: 2, max: 21 });
  const anyTurn = fc.record({ rotation: fc.constantFrom(0, 90, 180, 270), flip: fc.boolean() });
  fc.assert(
    fc.property(side, side, anyTurn, (width, height, turn) => {
      const [packed, interleaved] = [1, 2].map((pixelStride) => {
        const length = width * height * pixelStride + SPARE_BYTES;
        const data = Uint8Array.from({ length }, (_, at) => Math.floor(at / pixelStride) * 37);
        const plane = { data, offset: 0, pixelStride, rowStride: width * pixelStride, width, height };
        const turned = new Uint8Array(width * height);
        orientPlane(plane, turn, turned);
        return [turned, createScaler(plane, { width: 5, height: 3 })(plane).data];
      });
      expect(packed).toEqual(interleaved);
    }),
  );
});
