import type { ImageFormat, SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@/captions/model';
import { JPEG, PNG } from '@/rendering/skiaEnums';
import type { Rect } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { INVOICE_LIMITS } from '../model';
import { INK, PAGE, type Page, type Run } from './page';
import type { Typesetter } from './typesetter';

/** Pixels a point. A long invoice gets fewer, to stay within what phones and chat apps open. */
const PAGE_SCALE = 3;
const MOST_PIXELS = 16_000_000;
/** 576 dots an inch. */
const WORD_SCALE = 8;
const JPEG_QUALITY = 75;

function encode(
  { Skia }: Typesetter,
  size: Size,
  scale: number,
  format: ImageFormat,
  paint: (canvas: SkCanvas) => void,
) {
  const surface = Skia.Surface.Make(Math.round(size.width * scale), Math.round(size.height * scale));
  if (!surface) throw new Error('No memory for a picture of the invoice');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(INK.paper));
    canvas.scale(scale, scale);
    paint(canvas);
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(format, format === JPEG ? JPEG_QUALITY : 100);
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}

/** The pages, one below the other, as one PNG. */
export function pagesPng(setter: Typesetter, pages: Page[], sharpest = PAGE_SCALE): Uint8Array {
  const most = INVOICE_LIMITS.picturePages;
  if (pages.length > most) throw new AppError('invoices.errors.pictureTooLong', { most });
  const size = { width: PAGE.width, height: PAGE.height * pages.length };
  const scale = Math.min(sharpest, Math.sqrt(MOST_PIXELS / (size.width * size.height)));
  return encode(setter, size, scale, PNG, (canvas) => {
    const fill = setter.Skia.Paint();
    for (const { boxes, runs } of pages) {
      for (const box of boxes) {
        fill.setColor(setter.Skia.Color(box.color));
        canvas.drawRect(box, fill);
      }
      for (const run of runs) setter.paint(canvas, run);
      canvas.translate(0, PAGE.height);
    }
    fill.dispose();
  });
}

/** A run on white, as a JPEG, with its place around the start of the baseline. */
export function runJpeg(setter: Typesetter, run: Run): { bytes: Uint8Array; box: Rect } {
  const { size } = run.style;
  const [side, above, below] = [0.25, 1.15, 0.45].map((em) => Math.ceil(em * size)) as [
    number,
    number,
    number,
  ];
  const box = { x: -side, y: -above, width: Math.ceil(run.width) + 2 * side, height: above + below };
  const bytes = encode(setter, box, WORD_SCALE, JPEG, (canvas) =>
    setter.paint(canvas, { ...run, x: side, y: above }),
  );
  return { bytes, box };
}
