import { smartColorsOf } from '@/captions/styles/emphasis';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { captionStyleSchema } from '@/captions/styles/schema';
import { COLOUR_PARTS, partsOf } from './colourParts';

test.each(STYLE_PRESETS.map((style) => [style.id, style]))(
  'every colour of %s can be changed',
  (_, preset) => {
    const red = partsOf(preset).reduce(
      (style, name) => ({ ...style, ...COLOUR_PARTS[name].write('#ff0000', style) }),
      preset,
    );
    const colours = [
      ...JSON.stringify(captionStyleSchema.parse(red)).match(/#[0-9a-f]{6}/gi),
      ...smartColorsOf(red),
    ];
    expect([...new Set(colours)]).toEqual(['#ff0000']);
  },
);
