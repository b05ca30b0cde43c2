import { copyFileSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loudnessOf } from '../../../tests/conformance/sound';
import {
  colourDistance,
  decodeFrames,
  frameAt,
  inkOf,
  inspect,
  pixelAt,
} from '../../../tests/support/frames';
import { makeFile, makeVideo, scratchFolder } from '../../../tests/support/videos';
import { run } from './export';

function written(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

const WORDS = [
  { text: 'ආයුබෝවන්.', startMs: 500, endMs: 1400 },
  { text: 'Cut.', startMs: 2500, endMs: 3400 },
  { text: 'Welcome.', startMs: 6000, endMs: 6900 },
];

async function exported(name, ...args) {
  const out = join(scratchFolder(), name);
  await run(['--captions', written('words.json', JSON.stringify(WORDS)), ...args, '--out', out]);
  return out;
}

const cuesIn = (path) =>
  readFileSync(path, 'utf8')
    .trim()
    .split(/\r?\n\r?\n/)
    .map((cue) => cue.split(/\r?\n/).slice(1).join(' | '));

const rowsOf = (frame, top, bottom) => ({
  ...frame,
  height: bottom - top,
  rgba: frame.rgba.subarray(top * frame.width * 4, bottom * frame.width * 4),
});

beforeAll(() => void jest.spyOn(console, 'log').mockImplementation(() => {}));

test('subtitles follow --keep, with no video', async () => {
  expect(cuesIn(await exported('a.srt', '--keep', '200-2000,5000-7000'))).toEqual([
    '00:00:00,300 --> 00:00:01,200 | ආයුබෝවන්.',
    '00:00:02,800 --> 00:00:03,700 | Welcome.',
  ]);
});

test('--remove-pauses shortens only the longer pause, alike in the video and the subtitles', async () => {
  const voice = WORDS.map(({ startMs, endMs }) => `between(t,${startMs / 1000},${endMs / 1000})`).join('+');
  const audio = makeFile('voice.wav', ['-f', 'lavfi', '-i', `aevalsrc='0.3*sin(1900*t)*(${voice})':d=7`]);
  const args = [
    '--video',
    makeVideo({ width: 180, height: 320, seconds: 7, audio }),
    '--remove-pauses',
    '2000',
  ];
  const cues = cuesIn(await exported('a.srt', ...args));
  expect(cues[1]).toBe('00:00:02,500 --> 00:00:03,400 | Cut.');
  const startMs = Number(/^00:00:0(\d),(\d+)/.exec(cues[2]).slice(1).join(''));
  expect(Math.abs(startMs - 3800)).toBeLessThan(100);
  const video = await exported('a.mp4', ...args);
  expect([-40, 40].map((by) => inkOf(frameAt(video, startMs + by)).count > 50)).toEqual([false, true]);
});

test('--second and --romanise reach a subtitle file', async () => {
  const second = written('en.srt', '1\n00:00:00,500 --> 00:00:01,400\nHello there.\n');
  expect(cuesIn(await exported('a.srt', '--second', second, '--romanise'))[0]).toMatch(
    / \| a+yubowan\. \| Hello there\.$/i,
  );
});

test('a cut, a shape, even sound, a title and a logo work together', async () => {
  const logo = makeFile('logo.png', ['-f', 'lavfi', '-i', 'color=red:size=64x64', '-frames:v', '1']);
  const out = await exported(
    'a.mp4',
    ...['--video', makeVideo({ width: 480, height: 270, seconds: 7 }), '--keep', '2000-4000,5000-7000'],
    ...['--shape', '9:16', '--level', '--title', "100% 'new': අලුත්", '--logo', logo],
  );
  expect(inspect(out).video).toMatchObject({ width: 270, height: 480, duration: '4.000000' });
  expect(Math.abs(loudnessOf(out).lufs + 14)).toBeLessThan(0.5);
  const [first, late, after] = [0, 2950, 3050].map((timeMs) => inkOf(rowsOf(frameAt(out, timeMs), 0, 240)));
  expect([first.left < 120, late.left < 120, after.left > 180]).toEqual([true, true, true]);
  const middle = [(after.left + after.right) / 2, (after.top + after.bottom) / 2];
  expect(colourDistance(pixelAt(frameAt(out, 3900), ...middle), [255, 0, 0])).toBeLessThan(12);
});

test('captions alone keep real transparency', async () => {
  const video = makeVideo({ width: 180, height: 320, seconds: 1, background: 'pattern' });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const out = await exported('a.mov', '--video', video, '--overlay', 'transparent');
  expect(inspect(out).streams).toMatchObject([{ codec_name: 'prores', profile: '4444', nb_frames: '30' }]);
  const [before, during] = decodeFrames(out, { indexes: [5, 25] }).map(({ rgba }) =>
    rgba.filter((_, at) => at % 4 === 3),
  );
  expect(Math.max(...before)).toBe(0);
  expect([during[0], Math.max(...during), during.some((alpha) => alpha > 40 && alpha < 200)]).toEqual([
    0,
    255,
    true,
  ]);
});

test('a cache never shows a replaced video or a damaged piece, and leaves other files alone', async () => {
  const clip = (background) => makeVideo({ width: 64, height: 64, seconds: 7, audio: false, background });
  const [video, cache] = [clip('0xC81E1E'), scratchFolder()];
  writeFileSync(join(cache, 'notes.txt'), 'mine');
  const pieces = () => readdirSync(cache).filter((name) => name !== 'notes.txt');
  const corner = async () =>
    pixelAt(frameAt(await exported('a.mp4', '--video', video, '--cache', cache), 0), 1, 1);
  expect(colourDistance(await corner(), [200, 30, 30])).toBeLessThan(8);
  const held = pieces();

  copyFileSync(clip('0x1E1EC8'), video);
  expect(colourDistance(await corner(), [30, 30, 200])).toBeLessThan(8);
  expect(pieces().filter((name) => !held.includes(name))).toHaveLength(pieces().length);

  truncateSync(join(cache, pieces()[0]), 100);
  expect(colourDistance(await corner(), [30, 30, 200])).toBeLessThan(8);
  expect(readFileSync(join(cache, 'notes.txt'), 'utf8')).toBe('mine');
});
