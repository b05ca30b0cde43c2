import type { VideoSample } from 'mediabunny';
import type { Size } from '@/captions/model';
import { createCanvas } from './canvas';
import { type Orientation, packedPlane, type PlaneView } from './orient';
import { blend, createPicture, type Picture, SPARE_BYTES } from './yuv';

/** A frame as it is stored: luma, and two planes of colour at half the size. */
export interface Planes extends Orientation {
  yuv: PlaneView[];
}

const BT_601_MATRICES = ['smpte170m', 'bt470bg'];
const ORDINARY = [null, 'bt709', 'iec61966-2-1', ...BT_601_MATRICES];

/** True when the decoder's planes need no tone-mapping or change of gamut. */
export const isOrdinaryYuv = ({
  format,
  colorSpace: { matrix, primaries, transfer },
}: VideoSample): boolean =>
  (format === 'I420' || format === 'NV12') &&
  [matrix, primaries, transfer].every((name) => ORDINARY.includes(name));

/** How the planes that are read from a frame differ from limited-range BT.709. */
export function coloursOf(sample: VideoSample) {
  const copied = isOrdinaryYuv(sample);
  return {
    bt601: copied && BT_601_MATRICES.includes(sample.colorSpace.matrix ?? ''),
    fullRange: copied && sample.colorSpace.fullRange === true,
  };
}

export const halved = ({ width, height }: Size): Size => ({
  width: Math.ceil(width / 2),
  height: Math.ceil(height / 2),
});

export const planesOf = (picture: Picture, size: Size = picture): Planes => ({
  rotation: 0,
  flip: false,
  yuv: [
    { ...packedPlane(picture.data, size), rowStride: picture.width },
    ...[picture.u, picture.v].map(({ byteOffset }) => ({
      ...packedPlane(picture.data, halved(size)),
      offset: byteOffset,
      rowStride: picture.width / 2,
    })),
  ],
});

/**
 * Gives a function that reads a frame's planes, which last until its next call. Most footage is copied, which is
 * faster and leaves its colours untouched. HDR and other formats are drawn by the browser, at the size given.
 */
export function planeReader(): (sample: VideoSample, drawn: Size) => Promise<Planes> {
  let data = new Uint8Array();
  let easel: { context: OffscreenCanvasRenderingContext2D; picture: Picture } | undefined;

  async function copy(sample: VideoSample): Promise<Planes> {
    const length = sample.allocationSize() + SPARE_BYTES;
    if (data.length < length) data = new Uint8Array(length);
    const [y, u, v] = await sample.copyTo(data);
    // NV12 keeps both colours in one plane, turn about.
    const colour = { data, ...halved(sample.visibleRect), pixelStride: v ? 1 : 2, rowStride: u!.stride };
    const yuv = [
      { ...packedPlane(data, sample.visibleRect), offset: y!.offset, rowStride: y!.stride },
      { ...colour, offset: u!.offset },
      { ...colour, offset: v?.offset ?? u!.offset + 1 },
    ];
    return { yuv, rotation: sample.rotation, flip: sample.flip };
  }

  function draw(sample: VideoSample, size: Size): Planes {
    const [width, height] = [halved(size).width * 2, halved(size).height * 2];
    if (easel?.picture.width !== width || easel.picture.height !== height) {
      easel = { context: createCanvas({ width, height }), picture: createPicture({ width, height }) };
    }
    const { context, picture } = easel;
    if (sample.hasAlpha) context.clearRect(0, 0, width, height);
    sample.draw(context, 0, 0, size.width, size.height);
    blend(picture, context.getImageData(0, 0, width, height).data, { x: 0, y: 0, width, height });
    return planesOf(picture, size);
  }

  return async (sample, drawn) => (isOrdinaryYuv(sample) ? copy(sample) : draw(sample, drawn));
}
