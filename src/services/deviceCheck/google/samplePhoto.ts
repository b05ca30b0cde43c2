import { paintImage, type Photo, preparePhoto } from '@/services/images/photo';
import type { Graphics } from '@/rendering/types';

const SIDE = 1000;
/** In shares of the photo. */
export const SAMPLE_SCENE = { horizon: 0.45, top: 0.3, left: 0.35, bottom: 0.95, right: 0.65 };

/** A drawn figure on a field under the sky, at known places. */
export function samplePhoto(graphics: Graphics): Photo {
  const { Skia } = graphics;
  const { horizon, top, left, bottom, right } = SAMPLE_SCENE;
  const paint = Skia.Paint();
  const ink = (colour: string) => (paint.setColor(Skia.Color(colour)), paint);
  const bytes = paintImage(graphics, { width: SIDE, height: SIDE }, 'png', (canvas) => {
    canvas.scale(SIDE, SIDE);
    canvas.drawColor(Skia.Color('skyblue'));
    canvas.drawRect(Skia.XYWHRect(0, horizon, 1, 1), ink('forestgreen'));
    canvas.drawRect(Skia.XYWHRect(left, top + 0.18, right - left, bottom - top - 0.18), ink('crimson'));
    canvas.drawCircle((left + right) / 2, top + 0.1, 0.1, ink('burlywood'));
  });
  paint.dispose();
  return preparePhoto(graphics, { name: 'figure.png', bytes });
}
