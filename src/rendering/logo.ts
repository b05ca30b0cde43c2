import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { logoArea } from '@/captions/branding/logo';
import type { Logo } from '@/captions/branding/schema';
import type { Size } from '@/captions/model';
import { centred, grown } from './geometry';
import { recordPicture } from './record';
import { EM } from './shaper';
import { LINEAR_MIPMAP, SMOOTH } from './skiaEnums';
import type { CaptionLayout, SkiaApi } from './types';

/** The logo as a caption of one still word, so that it is previewed and exported as captions are. */
export function layOutLogo(
  Skia: SkiaApi,
  logo: Logo,
  frame: Size,
  image: SkImage | null,
  recorded?: ReadonlyMap<string, SkPicture>,
): CaptionLayout {
  const area = logoArea(logo, frame);
  const box = { width: area.width, height: area.height };
  const ink = centred(box);
  const side = (name: string, shown: SkImage | null): [string, SkPicture] => {
    const key = JSON.stringify([name, logo.imageId, logo.opacity, box]);
    const picture =
      recorded?.get(key) ??
      recordPicture(Skia, grown(ink, 1, 1), (canvas) => {
        if (!shown) return;
        const paint = Skia.Paint();
        paint.setAlphaf(logo.opacity);
        const whole = { x: 0, y: 0, width: shown.width(), height: shown.height() };
        canvas.drawImageRectOptions(shown, whole, ink, SMOOTH, LINEAR_MIPMAP, paint);
        paint.dispose();
      });
    return [key, picture];
  };
  const [back, front] = [side('back', null), side('front', image)];
  return {
    id: logo.imageId,
    frame: { width: frame.width, height: frame.height },
    anchor: { x: area.x + area.width / 2, y: area.y + area.height / 2 },
    range: { x: 0, y: 0, width: frame.width, height: frame.height },
    box,
    reach: grown(ink, 1, 1),
    em: EM,
    words: [{ ...box, text: '', index: 0, line: 0, x: 0, y: 0, em: EM, lean: 0, turn: 0, room: 0, ink }],
    background: null,
    timeline: { startMs: 0, endMs: Infinity, beats: [] },
    animation: null,
    faces: [{ resting: { back: back[1], front: front[1] }, lit: [] }],
    pictures: [back, front],
    backgroundColor: null,
    travellingPillColor: null,
  };
}
