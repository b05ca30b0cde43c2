import type { Rasterise } from './illustrate';

/** CanvasKit has no SVG reader. As an image, an SVG can run no script and fetch nothing. */
export const rasterise: Rasterise = async (text, { width, height }) => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(text)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
};
