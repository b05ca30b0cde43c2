import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_FONTS, bundledFont } from '@/captions/styles/fonts';
import { splitUnits } from '@/captions/units';
import { bundledFontPath, loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { openTypeface } from '../renderer';
import { createShaper, EM } from '../shaper';
import { inkOf, paint } from './pictures';

export const SINHALA_FONT_IDS = BUNDLED_FONTS.filter(({ script }) => script === 'sinhala').map(
  ({ id }) => id,
);

const ORIGIN = { x: EM, y: 2 * EM };

/** Solid pixels of one picture with no ink within a pixel in the other. Hinting moves an edge by less than that. */
function strays({ pixels, width }, other) {
  const around = [-width, 0, width].flatMap((row) => [row - 1, row, row + 1]);
  let count = 0;
  for (let at = 0; at < pixels.length / 4; at++) {
    if (pixels[4 * at + 3] > 200 && !around.some((step) => other.pixels[4 * (at + step) + 3] > 0)) count++;
  }
  return count;
}

export function harfbuzz(fontId, words) {
  const script = join(__dirname, 'harfbuzz.mjs');
  const options = { encoding: 'utf8', maxBuffer: 2 ** 28 };
  return JSON.parse(execFileSync(process.execPath, [script, bundledFontPath(fontId), ...words], options));
}

/** What is wrong with how one font draws the words, judged against a HarfBuzz that is not Skia's own. */
export async function shapingFaults(fontId, words, { drawn = words, beside } = {}) {
  const graphics = await loadNodeGraphics();
  const { Skia } = graphics;
  const typeface = openTypeface(Skia, readFileSync(bundledFontPath(fontId)));
  const [dottedCircle] = typeface.getGlyphIDs('\u25CC');
  const shaper = createShaper(Skia, new Map([[fontId, typeface]]));
  const fonts = { sinhalaFontId: fontId, englishFontId: beside ?? fontId };
  const ink = Skia.Paint();
  const reference = harfbuzz(fontId, words);
  const unjoined = harfbuzz(
    fontId,
    words.map((word) => word.replaceAll('\u200D', '')),
  );
  const scale = (EM * bundledFont(fontId).scale) / reference.unitsPerEm;
  const idsOf = (glyphs) => glyphs.map(({ id }) => id).join();

  const faults = words.flatMap((word, index) => {
    const glyphs = reference.words[index];
    const { width, above, below, overhang } = shaper.measure(word, fonts);
    const size = { width: Math.ceil((width + 2) * EM), height: 3.5 * EM };
    const ours = paint(graphics, size, (canvas) => {
      canvas.translate(ORIGIN.x, ORIGIN.y);
      shaper.paint(canvas, drawn[index], fonts, { paint: ink, emoji: true });
    });
    const theirs = paint(graphics, size, (canvas) => {
      for (const { x, y, outline } of glyphs) {
        canvas.save();
        canvas.translate(ORIGIN.x + x * scale, ORIGIN.y - y * scale);
        canvas.scale(scale, -scale);
        if (outline) canvas.drawPath(Skia.Path.MakeFromSVGString(outline), ink);
        canvas.restore();
      }
    });
    const { left, top, right, bottom } = inkOf(ours);
    const clipped =
      top < ORIGIN.y - above * EM - 1 ||
      bottom > ORIGIN.y + below * EM + 1 ||
      left < ORIGIN.x - overhang * EM ||
      right > ORIGIN.x + (width + overhang) * EM;
    const joins = splitUnits(word).some((unit) => /\u0DCA\u200D[රය]/.test(unit));
    return [
      glyphs.some(({ id }) => id === 0 || id === dottedCircle) && 'a box or a dotted circle',
      joins && idsOf(glyphs) === idsOf(unjoined.words[index]) && 'its conjunct is not formed',
      strays(ours, theirs) + strays(theirs, ours) > 0 && 'differs from HarfBuzz',
      clipped && 'a sign would be clipped',
    ]
      .filter(Boolean)
      .map((fault) => `${word}: ${fault}`);
  });
  shaper.dispose();
  return faults;
}
