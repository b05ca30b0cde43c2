import { graphics } from '@/rendering/graphics';
import type { Rasterise } from './illustrate';
import { paintImage } from './photo';

export const rasterise: Rasterise = async (text, size) => {
  const svg = graphics.Skia.SVG.MakeFromString(text)!;
  try {
    return paintImage(graphics, size, 'png', (canvas) => canvas.drawSvg(svg, size.width, size.height));
  } finally {
    svg.dispose();
  }
};
