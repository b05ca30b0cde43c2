import { readFileSync, writeFileSync } from 'node:fs';
import { frameTimesMs } from '../../../../tests/support/frames';
import { makeFile, makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { desktopRunner } from '../../../../tools/ffmpeg/desktopRunner';
import { burn, numberedSprites, readNumbers, timingFaults } from './testing/burns';

const small = (options) =>
  makeVideo({ width: 160, height: 96, seconds: 1.5, background: 'pattern', ...options });
const remux = (name, inputArgs, outputArgs = []) =>
  makeFile(name, [...inputArgs, '-c', 'copy', ...outputArgs]);
const REORDERED = ['-bf', '3'];

const SOURCES = {
  '29.97 frames a second': () => small({ frameRate: '30000/1001', args: REORDERED }),
  '25 frames a second, each on a whole millisecond': () => small({ frameRate: 25 }),
  'slow motion at 240 frames a second': () => small({ frameRate: 240 }),
  'a variable rate with a long pause': () =>
    small({
      audio: false,
      filters: "settb=1/90000,setpts='N*3001+mod(N*N,7)*311+gte(N,20)*900000'",
      args: ['-fps_mode', 'passthrough', '-enc_time_base', '1/90000'],
    }),
  'a file that starts at 10 s': () =>
    remux('late.mp4', ['-i', small({ audio: false })], ['-output_ts_offset', '10']),
  'a picture that starts after its sound': () => {
    const video = small();
    return remux('late.mp4', ['-itsoffset', '0.4', '-i', video, '-i', video], ['-map', '0:v', '-map', '1:a']);
  },
  'a start trimmed by an edit list': () =>
    remux('trimmed.mov', ['-ss', '0.5', '-i', small({ args: REORDERED })]),
  'several pieces': () => small({ seconds: 18, frameRate: '24000/1001', args: [...REORDERED, '-g', '50'] }),
  'several pieces of Matroska': () => small({ seconds: 18, name: 'a.mkv', args: [...REORDERED, '-g', '50'] }),
  'several pieces of a transport stream': () => small({ seconds: 18, name: 'a.ts', args: ['-g', '50'] }),
  Matroska: () => remux('clip.mkv', ['-i', small({ frameRate: '30000/1001', audio: false })]),
  'a transport stream': () => remux('clip.ts', ['-i', small({ args: REORDERED })]),
  'a fragmented MP4': () => remux('clip.mp4', ['-i', small()], ['-movflags', 'frag_keyframe+empty_moov']),
  'a single frame': () => small({ seconds: 0.03, audio: false }),
  'a picture that changes size midway': () => {
    const first = remux('a.ts', ['-i', small({ audio: false })]);
    const second = remux(
      'b.ts',
      ['-i', small({ audio: false, width: 320, height: 192 })],
      ['-output_ts_offset', '1.5'],
    );
    writeFileSync(first, Buffer.concat([readFileSync(first), readFileSync(second)]));
    return first;
  },
};

test.each(Object.keys(SOURCES))('every frame keeps its time and shows its own sprite: %s', async (name) => {
  const source = SOURCES[name]();
  const { path } = await burn(source, numberedSprites());
  expect(timingFaults(source, path)).toEqual([]);
});

test('a sprite is drawn once, on the first frame that shows it, and stays to the end', async () => {
  const stepAt = (timeMs) => (timeMs < 67 ? 1 : timeMs < 70 ? 2 : timeMs < 500 ? 3 : 4);
  const sprites = numberedSprites(stepAt);
  const runner = { ...desktopRunner(scratchFolder()), encoders: desktopRunner().encoders.slice(-1) };
  const { path } = await burn(small(), sprites, { runner });
  expect(sprites.drawnAt).toEqual([0, 100, 500]);
  expect(readNumbers(path)).toEqual(frameTimesMs(path).map((timeMs) => stepAt(Math.floor(timeMs))));
});

test('sprites keep their times past the 32 bits of an hour and a quarter', async () => {
  const source = small({
    audio: false,
    frameRate: 1,
    seconds: 4400,
    args: ['-g', '5000', '-sc_threshold', '0'],
  });
  const { path } = await burn(
    source,
    numberedSprites((timeMs) => Math.floor(timeMs / 100_000)),
  );
  expect(readNumbers(path)).toEqual(frameTimesMs(path).map((timeMs) => Math.floor(timeMs / 100_000)));
});

test('a program stream, which times only some frames, keeps them all', async () => {
  const source = small({
    frameRate: 25,
    name: 'a.mpg',
    audio: false,
    args: ['-c:v', 'mpeg2video', '-q:v', '30', '-bf', '2'],
  });
  const times = frameTimesMs((await burn(source)).path);
  expect(times.map(Math.round)).toEqual(Array.from({ length: 38 }, (_, index) => index * 40));
});
