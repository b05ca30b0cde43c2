import equal from 'fast-deep-equal';
import { buildSegments } from '@/captions/lines';
import { BUNDLED_FONTS } from '@/captions/styles/fonts';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { type DeviceCheck, verdict } from './types';

const FRAME = { width: 240, height: 240 };

export const shaping: DeviceCheck = {
  id: 'shaping',
  async run(tools) {
    const renderer = await tools.renderer();
    function draw(text: string, sinhalaFontId: string) {
      const [segment] = buildSegments([{ text, startMs: 0, endMs: 1000 }]);
      const look = { ...DEFAULT_LOOK, style: { ...DEFAULT_LOOK.style, sinhalaFontId } };
      const layout = renderer.layout(segment!, look, FRAME);
      const raster = renderer.createRaster(FRAME);
      raster.repaint({ x: 0, y: 0, ...FRAME }, (canvas) => drawCaption(renderer.Skia, canvas, layout, 500));
      const drawn = { width: layout.words[0]!.width, pixels: raster.pixels.slice() };
      raster.dispose();
      disposeLayout(layout);
      return drawn;
    }

    const fonts = BUNDLED_FONTS.filter(({ script }) => script === 'sinhala');
    const faults = fonts.flatMap(({ id }) => [
      // Joined, the ර is a stroke under its letter. Unjoined, it stands beside it.
      ...(draw('ශ්\u200dරී', id).width < 0.9 * draw('ශ්රී', id).width ? [] : [`${id} does not join ශ්\u200dරී`]),
      ...(equal(draw('බෝ', id).pixels, draw('බො', id).pixels) ? [`${id} draws බෝ as බො`] : []),
    ]);
    return [
      verdict(
        !faults.length,
        faults.join('; ') || `${fonts.length} fonts join conjuncts and tell long vowels from short`,
      ),
    ];
  },
};
