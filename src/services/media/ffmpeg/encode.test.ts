import { colourDistance, decodeFrames, inspect, pixelAt } from '../../../../tests/support/frames';
import { makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { desktopRunner } from '../../../../tools/ffmpeg/desktopRunner';
import { pathOf } from './args';
import { ENCODERS } from './encoders';
import { createFFmpegEngine } from './engine';
import { burn, numberedSprites, timingFaults } from './testing/burns';
import { asSoftware, damaging, editGraph, ended, rigged } from './testing/rigged';

const clip = (options) =>
  makeVideo({ width: 160, height: 96, seconds: 1, background: 'pattern', ...options });
// Each encoder that fails is logged.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

let source;
beforeAll(() => void (source = clip()));

describe('falling back', () => {
  test.each(['android', 'ios'])('with no working chip, %s ends on MPEG-4 and says so', async (platform) => {
    const { runner, left, attempts } = rigged((args, start) => start(args), ENCODERS[platform]);
    const { path, lastResortEncoder } = await burn(source, numberedSprites(), { runner });
    expect([attempts(), lastResortEncoder, inspect(path).video.codec_name]).toEqual([3, true, 'mpeg4']);
    expect(timingFaults(source, path)).toEqual([]);
    expect(left()).toHaveLength(1);
  });

  test("the phone's first choice is NV12, with a bit rate and a key-frame interval", async () => {
    let asked;
    const { runner, attempts } = rigged((args, start) => start(asSoftware((asked = args))), ENCODERS.android);
    const { path, lastResortEncoder } = await burn(source, numberedSprites(), { runner });
    expect(asked.join(' ')).toMatch(/format=nv12\[out\].* -b:v 400000 .*-g 60 /);
    expect(asked.join(' ')).toContain('-flags:v -global_header');
    expect([attempts(), lastResortEncoder]).toEqual([1, false]);
    expect(timingFaults(source, path)).toEqual([]);
  });

  test.each([
    ['fails', () => ended(1)],
    ['writes no file', () => ended(0)],
    ['writes no frames', (args, start) => start(editGraph(args, 'select=0'))],
    ['drops a frame', (args, start) => start(editGraph(args, "select='n-7'"))],
    ['writes another size', (args, start) => start(editGraph(args, 'pad=176:96'))],
    ['loses its first key frame', damaging('filter_units=remove_types=5')],
    ['garbles a frame in the middle', damaging("noise=amount='if(eq(n\\,20)\\,3\\,0)'")],
  ])('an encoder that %s gives way to the next', async (_, misbehave) => {
    const { runner, left, attempts } = rigged(
      (args, start, attempt) =>
        (attempt === 0 ? misbehave : () => start(asSoftware(args)))(asSoftware(args), start),
      ENCODERS.android,
    );
    const { path, lastResortEncoder } = await burn(source, numberedSprites(), { runner });
    expect([attempts(), lastResortEncoder, left().length]).toEqual([2, false, 1]);
    expect(timingFaults(source, path)).toEqual([]);
  });

  test('an encoder that hangs, and cannot even be stopped, gives way to the next', async () => {
    const never = new Promise(() => {});
    const hang = () => {
      jest.advanceTimersByTime(61_000);
      return never;
    };
    jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'] });
    try {
      const { runner } = rigged((args, start, attempt) =>
        attempt ? start(args) : { ...ended(0), finished: never, write: hang },
      );
      expect(timingFaults(source, (await burn(source, numberedSprites(), { runner })).path)).toEqual([]);
    } finally {
      jest.useRealTimers();
    }
  });

  test('when every encoder fails, nothing is left', async () => {
    const { runner, left } = rigged((args, start) => start(editGraph(args, 'select=0')));
    await expect(burn(source, undefined, { runner })).rejects.toThrow('media.errors.encodeFailed');
    expect(left()).toEqual([]);
  });

  test('a full disk is reported at once', async () => {
    const { runner, attempts } = rigged(() => ended(1, 'Error writing trailer: No space left on device'));
    await expect(burn(source, undefined, { runner })).rejects.toThrow('media.errors.noSpace');
    expect(attempts()).toBe(1);
  });
});

describe('stopping', () => {
  async function stoppedAt(interrupt) {
    let run;
    const { runner, left } = rigged((args, start) => (run = start(args)));
    const sprites = numberedSprites();
    const controller = new AbortController();
    const render = (timeMs) => {
      if (timeMs > 400) interrupt(controller);
      return sprites.render(timeMs);
    };
    const error = await burn(source, { ...sprites, render }, { runner, signal: controller.signal }).catch(
      (thrown) => thrown,
    );
    expect(left()).toEqual([]);
    expect((await run.finished).exitCode).not.toBe(0);
    expect(Math.max(...sprites.drawnAt)).toBeLessThan(470);
    return error;
  }

  test('cancelling ends FFmpeg and the drawing, and leaves nothing', async () => {
    expect((await stoppedAt((controller) => controller.abort())).name).toBe('AbortError');
  });

  test('so does a failure to draw, which no other encoder would cure', async () => {
    const fail = () => {
      throw new Error('no surface');
    };
    expect((await stoppedAt(fail)).message).toBe('no surface');
  });
});

test('progress only rises, whatever times FFmpeg reports, and reaches 1 once the file is checked', async () => {
  const real = desktopRunner(scratchFolder());
  const start = (program, args, onProgress) => {
    if (program === 'ffmpeg') [-40, 500, NaN, 250, 9000].forEach(onProgress);
    return real.start(program, args, () => {});
  };
  const shares = [];
  await burn(source, undefined, {
    runner: { ...real, start, encoders: desktopRunner().encoders.slice(-1) },
    onProgress: (share) => shares.push(share),
  });
  expect(shares).toEqual([0.48, 0.96, 0.975, 0.99, 1]);
});

test('drawn frames become a silent video of their colours', async () => {
  const colours = [
    [200, 30, 30],
    [30, 200, 30],
    [30, 30, 200],
  ];
  const pixels = new Uint8Array(65 * 48 * 4);
  const frame = (index) => pixels.map((_, at) => [...colours[index], 255][at % 4]);
  const media = createFFmpegEngine(desktopRunner(scratchFolder()));
  const { file } = await media.encodeFrames({ width: 65, height: 48, frameCount: 3, frameRate: 30, frame });
  const frames = decodeFrames(pathOf(file));
  expect(inspect(pathOf(file)).streams).toMatchObject([
    { codec_name: 'h264', width: 66, height: 48, nb_frames: '3' },
  ]);
  expect(
    Math.max(...frames.map((shown, index) => colourDistance(pixelAt(shown, 64, 24), colours[index]))),
  ).toBeLessThan(10);
});
