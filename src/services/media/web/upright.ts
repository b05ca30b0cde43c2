import type { VideoSample } from 'mediabunny';
import type { Size } from '@/captions/model';
import { createCanvas } from './canvas';
import { orientPlane, type PlaneView } from './orient';
import { createScaler, SPARE_BYTES } from './scale';
import { blend, convertToRec709, type Picture } from './yuv';

const BT_601_MATRICES = ['smpte170m', 'bt470bg'];
const ORDINARY = [null, 'bt709', 'iec61966-2-1', ...BT_601_MATRICES];

/** True when the decoder's planes need no tone-mapping or change of gamut. */
const isOrdinaryYuv = ({ format, colorSpace: { matrix, primaries, transfer } }: VideoSample) =>
  (format === 'I420' || format === 'NV12') &&
  [matrix, primaries, transfer].every((name) => ORDINARY.includes(name));

const isSameSize = (a: Size, b: Size) => a.width === b.width && a.height === b.height;
const halved = ({ width, height }: Size) => ({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) });

/** Fills `picture` from the planes of frames that are shaped like `first`. */
function planeCopier(first: VideoSample, picture: Picture, content: Size) {
  const unturned = ({ width, height }: Size) =>
    first.rotation % 180 ? { width: height, height: width } : { width, height };
  const source = { width: first.visibleRect.width, height: first.visibleRect.height };
  const [target, filled] = [unturned(picture), unturned(content)];
  const scaled = !isSameSize(source, target) || !isSameSize(source, filled);
  if (!scaled && first.format === 'I420' && !first.rotation && !first.flip) {
    return (sample: VideoSample): Promise<unknown> => sample.copyTo(picture.data);
  }

  const ratio = { width: source.width / filled.width, height: source.height / filled.height };
  const asItIs = (plane: PlaneView) => plane;
  const scaleLuma = scaled ? createScaler(source, target, ratio) : asItIs;
  const scaleColour = scaled ? createScaler(halved(source), halved(target), ratio) : asItIs;
  const data = new Uint8Array(first.allocationSize() + SPARE_BYTES);
  return async (sample: VideoSample) => {
    const [y, u, v] = await sample.copyTo(data);
    // NV12 keeps both colours in one plane, turn about.
    const colour = { data, ...halved(source), pixelStride: v ? 1 : 2 };
    orientPlane(scaleLuma({ data, ...source, offset: y!.offset, pixelStride: 1 }), sample, picture.y);
    orientPlane(scaleColour({ ...colour, offset: u!.offset }), sample, picture.u);
    orientPlane(scaleColour({ ...colour, offset: v?.offset ?? u!.offset + 1 }), sample, picture.v);
  };
}

/**
 * Gives a function that fills `picture` with a decoded frame, upright and `content` large. Most footage stays
 * in YUV, which is faster and leaves its colours untouched; HDR and other formats are drawn by the browser.
 */
export function uprightInto(picture: Picture, content: Size): (sample: VideoSample) => Promise<void> {
  let copier: { shape: string; copy: ReturnType<typeof planeCopier> } | undefined;
  let context: OffscreenCanvasRenderingContext2D | undefined;

  async function copyPlanes(sample: VideoSample) {
    // A recording of a call or a screen can change its size part-way.
    const shape = `${sample.format} ${sample.visibleRect.width} ${sample.visibleRect.height}`;
    if (copier?.shape !== shape) copier = { shape, copy: planeCopier(sample, picture, content) };
    await copier.copy(sample);
    const bt601 = BT_601_MATRICES.includes(sample.colorSpace.matrix ?? '');
    const fullRange = sample.colorSpace.fullRange === true;
    if (bt601 || fullRange) convertToRec709(picture, { bt601, fullRange });
  }

  function draw(sample: VideoSample) {
    const { width, height } = picture;
    context ??= createCanvas(picture);
    if (sample.hasAlpha) context.clearRect(0, 0, width, height);
    sample.draw(context, 0, 0, content.width, content.height);
    blend(picture, context.getImageData(0, 0, width, height).data, { x: 0, y: 0, width, height });
  }

  // Planes are padded before they are turned, which would put the padding on the wrong side.
  const turnsPadding = (sample: VideoSample) =>
    !isSameSize(picture, content) && (sample.rotation !== 0 || sample.flip);
  return async (sample) =>
    isOrdinaryYuv(sample) && !turnsPadding(sample) ? copyPlanes(sample) : draw(sample);
}
