import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { decodeFrames, frameAt, inkOf, inspect, pixelAt } from '../support/frames';
import { frameDifference, previewOf } from '../support/preview';
import { makeFile, makeVideo } from '../support/videos';
import { assertAtMost, assertColour, assertNear } from './asserts';
import { cutsOf, documentOf, shapeOf } from './documents';
import { FRAME, H264, lavfi, rumble, spliced } from './footage';

const [RED, GREEN, BLUE] = [
  [200, 30, 30],
  [30, 200, 30],
  [30, 30, 200],
];
const hex = (rgb) => `0x${Buffer.from(rgb).toString('hex')}`;

/** Red, green and blue side by side. */
function stripes(seconds) {
  const stripe = (rgb) => lavfi(`color=${hex(rgb)}:size=160x270:rate=30:duration=${seconds},format=rgb24`);
  return makeFile('stripes.mp4', [
    ...[RED, GREEN, BLUE].flatMap(stripe),
    ...[
      '-filter_complex',
      'hstack=3,scale=out_color_matrix=bt709:out_range=tv',
      ...H264,
      '-colorspace',
      'bt709',
    ],
  ]);
}

const sizeOf = ({ width, height }) => `${width}x${height}`;
const WORDS = [
  [
    ['ශ්‍රී', 100, 500],
    ['Lanka', 500, 900],
  ],
];

export const PICTURE_CASES = {
  'a crop fills its shape, moves where a stretch asks, and lies under captions as previewed': async (
    engine,
  ) => {
    const reframes = [{ startMs: 1500, endMs: 1800, centre: { x: 1, y: 0.5 } }];
    const parts = { shape: shapeOf('9:16', { reframes }), cuts: cutsOf([[1000, 1300]]) };
    const captions = documentOf(WORDS, parts);
    const frames = decodeFrames((await engine.burn(stripes(2), { captions })).path);
    assert.equal(sizeOf(frames[0]), '270x480');
    for (const frame of frames) {
      const rgb = frame.timeMs > 1199 && frame.timeMs < 1499 ? BLUE : GREEN;
      for (const x of [6, 263]) assertColour(frame, x, 10, rgb);
    }
    const previewed = (await previewOf(captions))(frames[0], frames[21].timeMs);
    assertAtMost(frameDifference(frames[21], previewed).worst, 16, 'the difference from the preview');
  },

  'the whole picture lies on a dimmed blur of its middle': async (engine) => {
    const captions = documentOf([], { shape: shapeOf('1:1', { fill: 'blur' }) });
    const [frame] = decodeFrames((await engine.burn(stripes(0.2), { captions })).path, { indexes: [2] });
    assert.equal(sizeOf(frame), '270x270');
    [RED, GREEN, BLUE].forEach((rgb, index) => assertColour(frame, 45 + 90 * index, 135, rgb));
    assertColour(frame, 135, 20, [21, 140, 21]);
    assertColour(frame, 55, 250, [80, 80, 21], 24);
  },

  'a title shows for its own time': async (engine) => {
    const title = { id: 't', text: 'අලුත් news', preset: 'headline', position: { x: 0.5, y: 0.3 }, scale: 1 };
    const captions = documentOf([], { titles: [{ ...title, startMs: 310, endMs: 690 }] });
    const frames = decodeFrames((await engine.burn(makeVideo({ ...FRAME, seconds: 1 }), { captions })).path);
    const shown = frames.filter((frame) => inkOf(frame).count > 50).map(({ timeMs }) => Math.round(timeMs));
    assert.deepEqual([shown[0], shown.at(-1), shown.length], [333, 667, 11]);
  },

  'a recording that turns midway keeps a square square': async (engine) => {
    const part = (size, atSeconds) => ({
      atSeconds,
      args: [
        ...lavfi(`color=black:size=${size}:duration=0.6,drawbox=iw/2-40:ih/2-40:80:80:white:fill`),
        ...H264,
      ],
    });
    const source = spliced('turn.ts', [part('320x180', 0), part('180x320', 0.6)]);
    const { path } = await engine.burn(source, { captions: documentOf([]) });
    for (const [timeMs, side] of [
      [200, 80],
      [1000, 45],
    ]) {
      const { left, right, top, bottom } = inkOf(frameAt(path, timeMs), 128);
      assertNear(right - left, side, 2, 'its width');
      assertNear(bottom - top, side, 2, 'its height');
    }
  },

  'interlaced footage comes out without combs': async (engine) => {
    const bar =
      "nullsrc=size=320x240:rate=50:duration=0.6,geq=lum='if(between(X,N*8,N*8+40),235,16)':cb=128:cr=128";
    const fields = ['-vf', 'interlace=lowpass=0', '-flags', '+ildct+ilme'];
    const source = makeFile('fields.mp4', [...lavfi(bar), ...fields, ...H264]);
    const combing = (path) => {
      const frame = frameAt(path, 290);
      const steps = Array.from(
        { length: 320 },
        (_, x) => pixelAt(frame, x, 120)[0] - pixelAt(frame, x, 121)[0],
      );
      return steps.filter((step) => Math.abs(step) > 100).length;
    };
    assert.ok(combing(source) > 12);
    assert.equal(combing((await engine.burn(source, { captions: documentOf([]) })).path), 0);
  },

  'sound alone becomes a portrait video on its colour': async (engine) => {
    const source = makeFile('voice.mp3', rumble(1.5));
    const { durationMs, ...info } = await engine.probe(source);
    assertNear(durationMs, 1500, 60, 'its length');
    assert.deepEqual([sizeOf(info), info.soundOnly, info.hasAudio], ['1080x1920', true, true]);
    const captions = documentOf(WORDS, { backdrop: { color: '#C81E1E', photos: [] } });
    const { path } = await engine.burn(source, {
      captions,
      shrink: { shortSide: 270, bitsPerSecond: 900_000 },
    });
    const { video, audio } = inspect(path);
    assert.deepEqual([sizeOf(video), audio.codec_name], ['270x480', 'aac']);
    assertNear(video.nb_frames, 46, 1, 'the count of frames');
    assertColour(frameAt(path, 1300), 135, 240, RED, 6);
    assert.deepEqual(
      [400, 1300].map((ms) => inkOf(frameAt(path, ms)).count > 50),
      [true, false],
    );
  },

  'photos fill the frame in turn, and move slowly under the captions': async (engine) => {
    const photo = (rgb) => {
      const picture = lavfi(`color=${hex(rgb)}:size=600x400,format=rgb24,drawbox=0:40:600:30:white:fill`);
      return [...readFileSync(makeFile('photo.png', [...picture, '-frames:v', '1']))];
    };
    const photos = ['red', 'blue'].map((imageId, index) => ({ imageId, aspect: 1.5, startMs: index * 2000 }));
    const { path } = await engine.burn(makeFile('voice.wav', rumble(2.5)), {
      captions: documentOf(WORDS, { backdrop: { color: '#000000', photos } }),
      images: { red: photo(RED), blue: photo(BLUE) },
      shrink: { shortSide: 180, bitsPerSecond: 900_000 },
    });
    const frames = decodeFrames(path);
    for (const frame of frames) assertColour(frame, 3, 316, frame.timeMs < 1999 ? RED : BLUE);
    // The stripe's lower edge, in fractions of a pixel, rises in every few frames as the photo grows.
    const edgeOf = (frame) =>
      Array.from({ length: 30 }, (_, y) => (pixelAt(frame, 90, 40 + y)[1] - 30) / 225).reduce(
        (a, b) => a + b,
        40,
      );
    for (const index of [0, 20, 40, 59])
      assertNear(edgeOf(frames[index]), 56 - index * 0.083, 0.7, 'the edge');
    const lowerHalf = (frame) => ({ ...frame, height: 200, rgba: frame.rgba.subarray(120 * 180 * 4) });
    assert.deepEqual(
      [12, 40].map((index) => inkOf(lowerHalf(frames[index])).count > 50),
      [true, false],
    );
  },

  'captions alone lie on green, at an even rate and without sound': async (engine) => {
    const captions = documentOf(WORDS, { cuts: cutsOf([[1010, 1510]]) });
    const source = makeVideo({ ...FRAME, seconds: 2, background: 'pattern' });
    const { path } = await engine.burn(source, { captions, overlay: 'green' });
    const frames = decodeFrames(path);
    assert.equal(inspect(path).audio, undefined);
    assert.equal(frames.length, 45);
    frames.forEach(({ timeMs }, index) => assertNear(timeMs, (index * 1000) / 30, 1, 'a frame’s time'));
    assertColour(frames[15], 2, 2, [0, 255, 0], 4);
    assert.deepEqual(
      [15, 40].map((index) => inkOf(frames[index]).count > 50),
      [true, false],
    );
  },
};
