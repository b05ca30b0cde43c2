import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeFrames } from '../../../../tests/support/frames';
import { ffmpeg, makeFile, makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { desktopMedia, localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { burn } from './testing/burns';

const clip = (options) =>
  makeVideo({ width: 160, height: 96, seconds: 1, background: 'pattern', ...options });
let source;
beforeAll(() => void (source = clip()));

const written = (name, content) => {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
};

test.each([
  ['an empty file', () => written('a.mp4', '')],
  ['text', () => written('a.txt', 'not a video\n'.repeat(500))],
  ['a photo', () => makeFile('a.jpg', ['-i', source, '-frames:v', '1'])],
  [
    'a playlist that names another file',
    () => {
      const path = written('list.mp4', "ffconcat version 1.0\nfile 'other.mp4'\n");
      copyFileSync(source, join(path, '../other.mp4'));
      return path;
    },
  ],
  ['a recording that lost its index', () => written('a.mp4', readFileSync(source).subarray(0, 20_000))],
])('%s is an unsupported video', async (_, make) => {
  await expect(desktopMedia.probe(localFile(make()))).rejects.toThrow('media.errors.unsupported');
});

test('cover art is no picture', async () => {
  const art = ['-c:v', 'mjpeg', '-frames:v', '1', '-disposition:v', 'attached_pic'];
  const file = localFile(makeFile('a.mp4', ['-i', source, ...art]));
  expect(await desktopMedia.probe(file)).toMatchObject({ soundOnly: true, width: 1080, height: 1920 });
  expect([...(await desktopMedia.thumbnail(file)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('a download that broke off is refused, not exported short', async () => {
  const whole = readFileSync(clip({ seconds: 3, args: ['-movflags', '+faststart'] }));
  await expect(burn(written('a.mp4', whole.subarray(0, whole.length / 2)))).rejects.toThrow(
    'media.errors.damaged',
  );
});

test('the picture is held over a few frames that do not decode', async () => {
  const bytes = readFileSync(clip({ audio: false, args: ['-g', '5'] }));
  const { path, lastResortEncoder } = await burn(
    written('a.mp4', bytes.fill(0, bytes.length >> 1, (bytes.length >> 1) + 6000)),
  );
  expect(lastResortEncoder).toBe(false);
  expect(decodeFrames(path)).toHaveLength(30);
});

test('a recording that states no length is measured', async () => {
  const streamed = written(
    'a.mkv',
    ffmpeg(['-i', source, '-an', '-c', 'copy', '-live', '1', '-f', 'matroska', '-']),
  );
  expect((await desktopMedia.probe(localFile(streamed))).durationMs).toBe(1000);
});

test.each([
  ['an MP3 of a varying bit rate with no header', 'a.mp3', ['-q:a', '2', '-write_xing', '0']],
  ['an Opus voice note', 'a.opus', ['-c:a', 'libopus']],
  ['bare AAC', 'a.aac', []],
])('%s has its true length', async (_, name, args) => {
  const quietThenLoud = ['-f', 'lavfi', '-i', "anoisesrc=seed=1:duration=12,volume='gt(t,7)':eval=frame"];
  const { durationMs, soundOnly } = await desktopMedia.probe(
    localFile(makeFile(name, [...quietThenLoud, ...args])),
  );
  expect(soundOnly).toBe(true);
  expect(Math.abs(durationMs - 12_000)).toBeLessThan(70);
});

test('a browser’s recording lasts as long as its sound, though its picture stops', async () => {
  const inputs = ['-i', source, '-f', 'lavfi', '-i', 'sine=duration=4', '-map', '0:v', '-map', '1:a'];
  const streamed = written('a.webm', ffmpeg([...inputs, '-c:v', 'libvpx', '-live', '1', '-f', 'webm', '-']));
  expect(Math.abs((await desktopMedia.probe(localFile(streamed))).durationMs - 4000)).toBeLessThan(30);
});
