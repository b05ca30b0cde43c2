import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { INTERSECT } from './skiaEnums';
import type { Rect, SkiaApi } from './types';

export function recordPicture(Skia: SkiaApi, limit: Rect, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(limit);
  // A tower of stacked accents must not leave the area that an export repaints.
  canvas.clipRect(limit, INTERSECT, false);
  draw(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
