import { readFileSync } from 'node:fs';
import { ANIMATION_IDS } from '@/captions/animations';
import { lookOf } from '@/captions/model';
import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { captionsOf } from '@/captions/testing/captions';
import { disposeLayout, drawCaption } from '@/rendering/draw';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import { createCaptionRenderer, openTypeface } from '@/rendering/renderer';
import { frameTimesMs } from '../../../../tests/support/frames';
import { ffmpeg, makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { desktopRunner } from '../../../../tools/ffmpeg/desktopRunner';
import { bundledFontPath, loadNodeGraphics } from '../../../../tools/skia/nodeRenderer';
import { pathOf } from './args';
import { createFFmpegEngine } from './engine';

const FRAME = { width: 320, height: 400 };
const BLOCK = 8;
const SLOT_MS = 1000;
const USER_FONT = 'user-font';
const WORDS = ['ශ්‍රී', 'ලංකාවේ', '25', 'ක්‍රීඩා', 'video?', '👨‍👩‍👧'];

const LOOKS = {
  ...Object.fromEntries(STYLE_PRESETS.map((style) => [`the style ${style.id}`, { style }])),
  ...Object.fromEntries(
    ANIMATION_IDS.map((animation) => [
      `the animation ${animation}`,
      { style: { ...DEFAULT_LOOK.style, animation } },
    ]),
  ),
  'a fixed box': { box: { mode: 'fixed', width: 0.5, height: 0.3 } },
  'the top left corner': { position: { x: 0, y: 0 } },
  'the bottom right corner': { position: { x: 1, y: 1 } },
  "a user's font": { style: { ...DEFAULT_LOOK.style, englishFontId: USER_FONT } },
};

/** One caption a second, each in a look of its own, with a pause after it. */
function captionsInEveryLook() {
  const slots = Object.keys(LOOKS).map((_, slot) =>
    WORDS.map((text, index) => [text, slot * SLOT_MS + 20 + index * 130, slot * SLOT_MS + 150 + index * 130]),
  );
  const captions = captionsOf(...slots);
  const segments = captions.segments.map((segment, slot) => ({
    ...segment,
    look: Object.values(LOOKS)[slot],
  }));
  return { ...captions, segments };
}

let captions, renderer, exported;

beforeAll(async () => {
  captions = captionsInEveryLook();
  const graphics = await loadNodeGraphics();
  const typefaceOf = (id) =>
    openTypeface(graphics.Skia, readFileSync(bundledFontPath(id === USER_FONT ? 'courier-prime' : id)));
  renderer = createCaptionRenderer(
    graphics,
    new Map(fontsNeededBy(captions).map((id) => [id, typefaceOf(id)])),
  );

  // Nearly lossless, so that a difference from the preview is ours and not the encoder's.
  const encoders = [{ ...desktopRunner().encoders.at(-1), settings: () => ['-q:v', '1', '-qmin', '1'] }];
  const media = createFFmpegEngine({ ...desktopRunner(scratchFolder()), encoders });
  const video = makeVideo({
    ...FRAME,
    seconds: captions.segments.length,
    frameRate: '12000/1001',
    audio: false,
  });
  const { file } = await media.burnIn({ source: localFile(video), captions, renderer });
  const planes = ffmpeg(['-i', pathOf(file), '-fps_mode', 'passthrough', '-f', 'rawvideo', '-']);
  const length = FRAME.width * FRAME.height * 1.5;
  exported = frameTimesMs(pathOf(file)).map((timeMs, index) => ({
    timeMs,
    yuv: planes.subarray(index * length, (index + 1) * length),
  }));
});

/** What the editor shows: the whole caption, drawn straight onto the picture. */
function previewOf(segment, timesMs) {
  const layout = renderer.layout(segment, lookOf(captions, segment), FRAME);
  const raster = renderer.createRaster(FRAME);
  const frames = timesMs.map((timeMs) => {
    raster.repaint({ x: 0, y: 0, ...FRAME }, (canvas) => {
      canvas.drawColor(renderer.Skia.Color('#305070'));
      if (timeMs >= segment.startMs && timeMs < segment.endMs)
        drawCaption(renderer.Skia, canvas, layout, timeMs);
    });
    return raster.pixels.slice();
  });
  raster.dispose();
  disposeLayout(layout);
  return frames;
}

/**
 * The worst block's mean difference between a decoded BT.709 frame and RGBA pixels: in brightness pixel by
 * pixel, and in the block's colour, which video keeps at half size.
 */
function difference(yuv, rgba) {
  const area = FRAME.width * FRAME.height;
  const worst = { brightness: 0, colour: 0 };
  for (let top = 0; top < FRAME.height; top += BLOCK) {
    for (let left = 0; left < FRAME.width; left += BLOCK) {
      let [brightness, red, blue] = [0, 0, 0];
      for (let pixel = 0; pixel < BLOCK * BLOCK; pixel++) {
        const x = left + (pixel % BLOCK);
        const y = top + Math.floor(pixel / BLOCK);
        const at = y * FRAME.width + x;
        const chromaAt = area + (y >> 1) * (FRAME.width / 2) + (x >> 1);
        const luma = 0.2126 * rgba[at * 4] + 0.7152 * rgba[at * 4 + 1] + 0.0722 * rgba[at * 4 + 2];
        brightness += Math.abs(16 + (luma * 219) / 255 - yuv[at]);
        blue += 128 + (((rgba[at * 4 + 2] - luma) / 1.8556) * 224) / 255 - yuv[chromaAt];
        red += 128 + (((rgba[at * 4] - luma) / 1.5748) * 224) / 255 - yuv[chromaAt + area / 4];
      }
      worst.brightness = Math.max(worst.brightness, brightness / BLOCK ** 2);
      worst.colour = Math.max(worst.colour, Math.abs(red) / BLOCK ** 2, Math.abs(blue) / BLOCK ** 2);
    }
  }
  return worst;
}

const LIMITS = { brightness: 3, colour: 8 };
const differs = ({ brightness, colour }) => brightness > LIMITS.brightness || colour > LIMITS.colour;
const framesOf = (slot) => exported.filter(({ timeMs }) => Math.floor(timeMs / SLOT_MS) === slot);

test.each(Object.keys(LOOKS).map((name, slot) => [name, slot]))(
  'every exported frame equals the preview: %s',
  (name, slot) => {
    const frames = framesOf(slot);
    const previews = previewOf(
      captions.segments[slot],
      frames.map(({ timeMs }) => Math.floor(timeMs)),
    );
    const differences = frames.map(({ yuv, timeMs }, index) => ({
      timeMs,
      ...difference(yuv, previews[index]),
    }));
    expect(differences.filter(differs)).toEqual([]);
    expect(differs(difference(frames[8].yuv, previews.at(-1)))).toBe(true);
  },
);

test('the comparison notices an animation that is 30 ms late', () => {
  const slot = Object.keys(LOOKS).indexOf('the animation pop');
  const frames = framesOf(slot);
  const late = previewOf(
    captions.segments[slot],
    frames.map(({ timeMs }) => timeMs - 30),
  );
  expect(frames.filter(({ yuv }, index) => differs(difference(yuv, late[index]))).length).toBeGreaterThan(4);
});
