import { readFileSync } from 'node:fs';
import { caption, lookWith, preview } from '@/rendering/testing/pictures';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { bundledFontPath, loadNodeGraphics } from '../../../../tools/skia/nodeRenderer';
import { createFontLibrary } from '../fontLibrary';

export const fromDisk = async (id) => readFileSync(bundledFontPath(id));

export async function open(workspace = memoryWorkspace(), bundledBytes = fromDisk) {
  const library = createFontLibrary(workspace, { graphics: await loadNodeGraphics(), bundledBytes });
  await library.ready;
  return { library, disk: workspace.disk };
}

export const captionsIn = (englishFontId, text = 'Hello ලංකා', style = {}) => ({
  look: lookWith('classic', { englishFontId, ...style }),
  segments: [caption(text)],
  wordsPerCaption: null,
});
export const file = (bytes, name = 'My font.ttf') => ({ name, bytes });
export const ownFonts = (library) => library.get().fonts.filter(({ userAdded }) => userAdded);

export async function drawn(library, ...look) {
  const captions = captionsIn(...look);
  const renderer = await library.rendererFor(captions);
  const picture = preview(renderer, captions.segments[0], captions.look, 0);
  renderer.dispose();
  return picture;
}
