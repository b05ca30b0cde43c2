import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { titleCaptions } from '@/captions/branding/titles';
import { layersOf } from '@/captions/layers';
import { lookOf } from '@/captions/model';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { scratchFolder } from '../../../../tests/support/videos';
import { loadNodeRenderer, loadNodeTypesetting } from '../../../../tools/skia/nodeRenderer';
import { FRAME, write } from './write';

const GROUND = '#607080';

/** As libass draws the ASS file, on a computer whose only fonts are the ones offered with it. */
export async function inLibass(captions, timeMs, options?) {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'captions.ass'), await write(captions, 'ass', options));
  for (const [id, bytes] of (await loadNodeTypesetting(captions)).fontFiles)
    writeFileSync(join(cwd, `${id}.ttf`), bytes);
  writeFileSync(join(cwd, 'fonts.conf'), `<fontconfig><cachedir>${cwd}</cachedir></fontconfig>`);
  const args = `-v error -f lavfi -i color=${GROUND}:size=${FRAME.width}x${FRAME.height}:rate=100,format=rgb24
    -vf setpts=${timeMs / 1000}/TB,ass=captions.ass:fontsdir=. -frames:v 1 -pix_fmt rgba -f rawvideo -`;
  const env = { ...process.env, FONTCONFIG_FILE: join(cwd, 'fonts.conf') };
  return {
    ...FRAME,
    rgba: execFileSync('ffmpeg', args.split(/\s+/), { cwd, env, maxBuffer: 2 ** 24, stdio: 'pipe' }),
  };
}

export async function inRenderer(captions, timeMs) {
  const renderer = await loadNodeRenderer(captions);
  const layers = layersOf(captions);
  const raster = renderer.createRaster(FRAME);
  raster.repaint({ x: 0, y: 0, ...FRAME }, (canvas) => {
    canvas.drawColor(renderer.Skia.Color(GROUND));
    for (const shown of [
      ...titleCaptions(layers.titles, layers.look.style),
      ...layers.second,
      ...layers.segments,
    ]) {
      if (timeMs < shown.startMs || timeMs >= shown.endMs) continue;
      const layout = renderer.layout(shown, lookOf(layers, shown), FRAME);
      drawCaption(renderer.Skia, canvas, layout, timeMs);
      disposeLayout(layout);
    }
  });
  raster.dispose();
  return { ...FRAME, rgba: raster.pixels };
}
