import { differing } from '@/rendering/testing/pictures';
import { samplePhoto } from '@/services/deviceCheck/google/samplePhoto';
import { loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { openFilm } from './film';
import { readScene } from './scene';
import { openWarp as browserWarp } from './warp.web';

test("a browser's frames are Skia's, with no pixel left out", async () => {
  const graphics = await loadNodeGraphics();
  const photo = samplePhoto(graphics);
  const skia = openFilm(graphics, photo, readScene(''));
  for (const index of [0, 71, 143]) {
    const browser = openFilm(graphics, photo, readScene(''), browserWarp);
    expect(differing({ pixels: browser.frame(index) }, { pixels: skia.frame(index) }, 4)).toBe(0);
    browser.dispose();
  }
  skia.dispose();
});
