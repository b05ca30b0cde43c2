import { createStore } from '@/utils/store';
import { inspect } from '../../../../tests/support/frames';
import { makeFile, makeVideo } from '../../../../tests/support/videos';
import { ENCODERS } from './encoders';
import { burn, numberedSprites, timingFaults } from './testing/burns';
import { asSoftware, ended, rigged } from './testing/rigged';

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

const inPieces = (options) =>
  makeVideo({ frameRate: 10, seconds: 12, audio: false, args: ['-g', '10'], ...options });
let source;
beforeAll(() => void (source = inPieces({ width: 160, height: 96, background: 'pattern' })));

test('pieces whose headers differ are given up for one pass of the same encoder', async () => {
  const counts = [];
  const { runner, left } = rigged((args, start, attempt) => {
    counts.push(Number(args[args.indexOf('-frames:v') + 1]));
    const otherHeader = attempt === 1 ? ['-bsf:v', 'h264_metadata=level=51'] : [];
    return start([...asSoftware(args).slice(0, -1), ...otherHeader, args.at(-1)]);
  }, ENCODERS.android);
  const { path } = await burn(source, numberedSprites(), { runner });
  expect([counts, left().length]).toEqual([[60, 60, 120], 1]);
  expect(timingFaults(source, path)).toEqual([]);
});

describe('leaving the app on iOS', () => {
  /** The app leaves during the second piece, and the chip then works in the background or does not. */
  function leaving({ worksAway }) {
    const away = createStore(false);
    const formats = [];
    let onWaiting;
    const waiting = new Promise((resolve) => (onWaiting = resolve));
    const { runner, left } = rigged((args, start, attempt) => {
      formats.push(/format=(\w+)\[out\]/.exec(args.join())[1]);
      if (attempt === 1) away.set(true);
      if (attempt === 2) setImmediate(onWaiting);
      const fails = attempt === 1 || (away.get() && !worksAway);
      return fails ? ended(1, 'Error encoding frame: -12903') : start(asSoftware(args));
    }, ENCODERS.ios);
    const screen = { isAway: away.get, subscribe: away.subscribe };
    return { runner: { ...runner, screen }, away, formats, waiting, left };
  }

  test('waits for the return, and goes on from that piece with the same encoder', async () => {
    const { runner, away, formats, waiting } = leaving({ worksAway: false });
    const result = burn(source, numberedSprites(), { runner });
    await waiting;
    expect(formats).toHaveLength(3);
    away.set(false);
    expect(timingFaults(source, (await result).path)).toEqual([]);
    expect(formats).toEqual(['nv12', 'nv12', 'nv12', 'nv12']);
  });

  test('goes on at once where the chip works in the background', async () => {
    const { runner, formats } = leaving({ worksAway: true });
    await burn(source, undefined, { runner });
    expect(formats).toEqual(['nv12', 'nv12', 'nv12']);
  });

  test('can be cancelled while it waits', async () => {
    const { runner, waiting, left } = leaving({ worksAway: false });
    const controller = new AbortController();
    const result = burn(source, undefined, { runner, signal: controller.signal });
    await waiting;
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(left()).toEqual([]);
  });
});

describe('a decoding chip', () => {
  const CHIP = ['-threads', '3'];
  let large;
  beforeAll(() => {
    const second = makeVideo({
      width: 1280,
      height: 720,
      frameRate: 10,
      seconds: 1,
      audio: false,
      background: 'pattern',
    });
    large = makeFile('large.mp4', ['-stream_loop', '11', '-i', second, '-c', 'copy']);
  });

  /** Which pieces were given to the chip. Software seems to take an hour, unless the chip is to be `slow`. */
  async function piecesOnChip({ options = CHIP, slow = false, failsAt = -1, fault = '' }) {
    const onChip = [];
    const { runner } = rigged((args, start, attempt) => {
      onChip.push(args.includes('-xerror'));
      return attempt === failsAt ? ended(1) : start(args);
    });
    const clock = jest.spyOn(performance, 'now');
    function start(program, args, onProgress) {
      const isTrial = args.includes('rawvideo') && !args.includes('ivf');
      if (isTrial && slow && args.includes('-xerror'))
        return { ...ended(0), finished: new Promise(() => {}) };
      if (isTrial && !slow) clock.mockReturnValueOnce(3_600_000);
      const faulty = (arg, at) => (args[at - 1] === '-vf' && args.includes('-xerror') ? fault + arg : arg);
      return runner.start(program, args.map(faulty), onProgress);
    }
    const shrink = { shortSide: 90, bitsPerSecond: 400_000 };
    const encoders = runner.encoders.slice(-1);
    const { path } = await burn(large, undefined, {
      shrink,
      runner: { ...runner, start, encoders, hardwareDecoder: () => options },
    });
    clock.mockRestore();
    expect(inspect(path).video.nb_frames).toBe('120');
    return onChip;
  }

  test.each([
    ['is used where it is right and faster', {}, [true, true]],
    ['gives way to software when it fails later', { failsAt: 1 }, [true, true, false]],
    ['is not used where it hangs', { slow: true }, [false, false]],
    ['is not used where it is missing', { options: ['-c:v', 'h264_mediacodec'] }, [false, false]],
    ['is not used where it drops frames', { options: ['-skip_frame', 'nokey'] }, [false, false]],
    ['is not used where it shifts times', { options: ['-itsoffset', '0.05'] }, [false, false]],
    ['is not used where its pictures are wrong', { fault: 'crop=iw:ih-16:0:0,' }, [false, false]],
  ])('%s', async (_, chip, expected) => {
    expect(await piecesOnChip(chip)).toEqual(expected);
  });
});
