import type { VideoSample } from 'mediabunny';
import type { Size } from '@/captions/model';
import { createCanvas } from './canvas';
import { orientPlane } from './orient';
import { blend, convertToRec709, type Picture } from './yuv';

const BT_601_MATRICES = ['smpte170m', 'bt470bg'];
const ORDINARY = [null, 'bt709', 'iec61966-2-1', ...BT_601_MATRICES];

/** True when the decoder's planes need no scaling, tone-mapping or change of gamut. */
function hasUsablePlanes(sample: VideoSample, { width, height }: Size): boolean {
  const { matrix, primaries, transfer } = sample.colorSpace;
  const [across, down] = sample.rotation % 180 ? [height, width] : [width, height];
  return (
    (sample.format === 'I420' || sample.format === 'NV12') &&
    sample.visibleRect.width === across &&
    sample.visibleRect.height === down &&
    [matrix, primaries, transfer].every((name) => ORDINARY.includes(name))
  );
}

/**
 * Gives a function that fills `picture` with a decoded frame, upright and `content` large. Most footage stays
 * in YUV, which is faster and leaves its colours untouched; the rest is drawn by the browser.
 */
export function uprightInto(picture: Picture, content: Size): (sample: VideoSample) => Promise<void> {
  const padded = content.width !== picture.width || content.height !== picture.height;
  let staging: Uint8Array | undefined;
  let context: OffscreenCanvasRenderingContext2D | undefined;

  async function copyPlanes(sample: VideoSample) {
    if (sample.format === 'I420' && !sample.rotation && !sample.flip) {
      await sample.copyTo(picture.data);
    } else {
      const data = (staging ??= new Uint8Array(picture.data.length));
      await sample.copyTo(data);
      const { width, height } = sample.visibleRect;
      const area = width * height;
      const shared = sample.format === 'NV12';
      const colour = { data, width: width / 2, height: height / 2, pixelStride: shared ? 2 : 1 };
      orientPlane({ data, width, height, offset: 0, pixelStride: 1 }, sample, picture.y);
      orientPlane({ ...colour, offset: area }, sample, picture.u);
      orientPlane({ ...colour, offset: shared ? area + 1 : area * 1.25 }, sample, picture.v);
    }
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

  return async (sample) => (!padded && hasUsablePlanes(sample, picture) ? copyPlanes(sample) : draw(sample));
}
