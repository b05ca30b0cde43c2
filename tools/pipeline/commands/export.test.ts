import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { linkSync, readdirSync, readFileSync, symlinkSync, watch, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { frameAt, inkOf, inspect } from '../../../tests/support/frames';
import { makeVideo, scratchFolder } from '../../../tests/support/videos';
import { run as runExport } from './export';

const WORDS = [
  { text: 'ශ්‍රී', startMs: 500, endMs: 900 },
  { text: "Lanka's", startMs: 900, endMs: 1400 },
];
const MAIN = ['--import', 'tsx', 'tools/pipeline/main.ts'];
const pipeline = (args, env) =>
  spawnSync(process.execPath, [...MAIN, ...args], { encoding: 'utf8', env: { ...process.env, ...env } });

function written(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return path;
}

const argsOf = (options) =>
  Object.entries(options).flatMap(([name, value]) => (value ? [`--${name}`, value] : []));

let video, captions;
beforeAll(() => {
  video = makeVideo({ name: '-my "clip": it\'s 100% ශ්‍රී #1.mp4' });
  captions = written('words.json', WORDS);
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

test('list names the styles and the animations', () => {
  const { styles, animations } = JSON.parse(pipeline(['list']).stdout);
  expect([styles.length, animations.length]).toEqual([14, 10]);
});

test('burns captions in with no system fonts and with awkward names, and prints only the result', () => {
  const before = readFileSync(video);
  const out = join(scratchFolder(), "pipe:1 'අවසාන' %d.MP4");
  const noFonts = { FONTCONFIG_FILE: written('fonts.conf', '<fontconfig/>') };
  const result = pipeline(
    ['export', ...argsOf({ captions, video, out, style: 'pill', animation: 'pop' })],
    noFonts,
  );
  expect(result).toMatchObject({ status: 0, stdout: `${out}\n`, stderr: '' });
  expect(inspect(out).streams).toMatchObject([
    { codec_name: 'h264', width: 360, height: 640 },
    { codec_name: 'aac' },
  ]);
  expect([400, 1000, 1600].map((timeMs) => inkOf(frameAt(out, timeMs)).count > 200)).toEqual([
    false,
    true,
    false,
  ]);
  expect(readdirSync(dirname(out))).toHaveLength(1);
  expect(readFileSync(video).equals(before)).toBe(true);
});

test('words pass through every subtitle format with their joiners', async () => {
  let from = captions;
  for (const format of ['ass', 'vtt', 'srt']) {
    const out = join(scratchFolder(), `captions.${format}`);
    await runExport(argsOf({ captions: from, out }));
    from = out;
  }
  expect(readFileSync(from, 'utf8')).toMatch(/00:00:00,500 --> 00:00:01,400\s+ශ්‍රී Lanka's/);
});

test.each([
  ['no output', () => ({ out: undefined }), /^Usage/],
  ['an unknown format', () => ({ out: join(scratchFolder(), 'a.gif') }), /must end in/],
  ['an MP4 without a video', () => ({ video: undefined }), /needs --video/],
  ['an unknown style', () => ({ style: 'gothic' }), /Unknown style "gothic".*classic/],
  ['an unknown animation', () => ({ animation: 'spin' }), /Unknown animation "spin"/],
  ['a range that runs backwards', () => ({ keep: '0-500,900-700' }), /--keep takes.*"900-700"/],
  ['keeping only what is past the end', () => ({ keep: '9000-9900' }), /cuts.errors.everything/],
  ['a pause in seconds', () => ({ 'remove-pauses': '0.5s' }), /whole number/],
  ['an unknown shape', () => ({ shape: '3:2' }), /--shape must be one of: 9:16/],
  ['an unknown overlay', () => ({ overlay: 'blue' }), /green or transparent/],
  ['transparency in an MP4', () => ({ overlay: 'transparent' }), /end in .mov/],
  ['a logo that is no picture', () => ({ logo: written('logo.png', 'text') }), /pictures.errors/],
  ['a cache that is a file', () => ({ cache: written('cache', '') }), /Cannot keep a cache/],
  ['a missing video', () => ({ video: 'absent.mp4' }), /No such file: absent.mp4/],
  ['a missing folder', () => ({ out: join(scratchFolder(), 'absent/a.mp4') }), /Cannot write in/],
  ['words that are not JSON', () => ({ captions: written('w.json', '[{') }), /not JSON/],
  ['words that are not a list', () => ({ captions: written('w.json', { words: WORDS }) }), /must be a list/],
  [
    'a time in quotes',
    () => ({ captions: written('w.json', [WORDS[0], { ...WORDS[1], startMs: '9' }]) }),
    /word 2, startMs/,
  ],
  [
    'a negative time',
    () => ({ captions: written('w.json', [{ ...WORDS[0], startMs: -1 }]) }),
    /word 1, startMs/,
  ],
  [
    'a word that ends first',
    () => ({ captions: written('w.json', [{ ...WORDS[0], endMs: 1 }]) }),
    /before startMs/,
  ],
  ['no words', () => ({ captions: written('w.json', []) }), /has no words/],
  [
    'words after the end',
    () => ({ captions: written('w.json', [{ text: 'a', startMs: 9000, endMs: 9500 }]) }),
    /before the video ends/,
  ],
])('refuses %s, and writes nothing', async (_, change, cause) => {
  const folder = scratchFolder();
  await expect(
    runExport(argsOf({ captions, video, out: join(folder, 'a.mp4'), ...change() })),
  ).rejects.toThrow(cause);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  ['its own name', () => video],
  ['a symbolic link', (path) => (symlinkSync(video, path), path)],
  ['a hard link', (path) => (linkSync(video, path), path)],
])('never overwrites the source by %s', async (_, alias) => {
  const out = alias(join(scratchFolder(), 'alias.mp4'));
  await expect(runExport(argsOf({ captions, video, out }))).rejects.toThrow(/overwrite the source/);
});

test('an unreadable video fails in one line, and an earlier export survives', () => {
  const out = written('out.mp4', 'earlier');
  const result = pipeline(['export', ...argsOf({ captions, video: written('a.mp4', 'text'), out })]);
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Unsupported video[^\n]*\n$/),
  });
  expect(readFileSync(out, 'utf8')).toBe('earlier');
});

test('an interrupted export leaves nothing', async () => {
  const folder = scratchFolder();
  const long = makeVideo({ width: 64, height: 64, seconds: 600, audio: false });
  const child = spawn(process.execPath, [
    ...MAIN,
    'export',
    ...argsOf({ captions, video: long, out: join(folder, 'a.mp4') }),
  ]);
  const interrupt = (_, name) => name.endsWith('.mp4') && !child.killed && child.kill('SIGINT');
  const watcher = watch(folder, { recursive: true }, interrupt).on('error', () => {});
  const [code] = await once(child, 'close');
  watcher.close();
  expect([code, readdirSync(folder)]).toEqual([1, []]);
});
