import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createCaptions } from '@/captions/create';
import { readSubtitles, withSubtitles } from '@/captions/subtitles';
import { decodeFrames, frameAt, inkOf, inspect, pixelAt } from '../../../../tests/support/frames';
import { conformingEngine } from './testing/conformingEngine';

const pathIn = (name) => resolve('../shared/data/field', name);
const captions = withSubtitles(createCaptions([], {}), readSubtitles(readFileSync(pathIn('plain.srt'))));
const bare = { ...captions, segments: [] };
const SPEECH = { startMs: 0, endMs: 8400 };

/** How alike two sounds' loudness runs over time, from −1 to 1. */
function likeness(...sounds) {
  const [a, b] = sounds.map((samples) => {
    const levels = Array.from({ length: 84 }, (_, at) =>
      Math.hypot(...samples.subarray(at * 1600, (at + 1) * 1600)),
    );
    const mean = levels.reduce((sum, level) => sum + level) / levels.length;
    return levels.map((level) => level - mean);
  });
  return a.reduce((sum, level, at) => sum + level * b[at], 0) / Math.hypot(...a) / Math.hypot(...b);
}

const BUILDS = [
  ['the usual FFmpeg'],
  ...(process.env.LGPL_FFMPEG_DIR ? [['LGPL FFmpeg', process.env.LGPL_FFMPEG_DIR]] : []),
];

describe.each(BUILDS.map(([name, folder]) => ({ name, folder })))('on $name', ({ folder }) => {
  const engine = conformingEngine(folder);

  test.each(['two-tracks.mkv', 'antiphase.mp4', 'channels-change.m2ts', 'sound-changes.m2ts', 'voice.m4a'])(
    'the whole voice of %s is heard, and is in the export',
    async (name) => {
      const voice = await engine.decodeAudio(pathIn('portrait.mp4'), SPEECH);
      const { path } = await engine.burn(pathIn(name), {
        captions,
        shrink: { shortSide: 180, bitsPerSecond: 4e5 },
      });
      for (const heard of [pathIn(name), path]) {
        // The transport streams hold the voice some 40 ms late.
        expect(likeness(await engine.decodeAudio(heard, SPEECH), voice)).toBeGreaterThan(0.78);
      }
    },
  );

  test.each(['screen-still.mp4', 'mediarecorder-still.webm', 'portrait.mp4'])(
    '%s shows each caption on time',
    async (name) => {
      expect(Math.abs((await engine.probe(pathIn(name))).durationMs - 8400)).toBeLessThan(150);
      const [captioned, plain] = [
        await engine.burn(pathIn(name), { captions }),
        await engine.burn(pathIn(name), { captions: bare }),
      ];
      const both = [captioned, plain].map(({ path }) => decodeFrames(path));
      const shows = (timeMs) => {
        const [a, b] = both.map((frames) => frames.findLast((frame) => frame.timeMs <= timeMs).rgba);
        return a.filter((value, at) => Math.abs(value - b[at]) > 80).length > 60;
      };
      const edges = captions.segments.flatMap(({ startMs, endMs }) => [startMs + 100, endMs - 50]);
      expect(edges.map(shows)).toEqual(edges.map(() => true));
      expect(shows(captions.segments[0].startMs - 50)).toBe(false);
    },
  );

  test('the circle stays round after the turn', async () => {
    const { path } = await engine.burn(pathIn('mediarecorder-turn.webm'), { captions: bare });
    for (const timeMs of [2000, 7000]) {
      const frame = frameAt(path, timeMs);
      const [x, y] = [frame.width / 2, frame.height / 2];
      const isCircle = (rgb) => rgb.every((value, at) => Math.abs(value - pixelAt(frame, x, y)[at]) < 50);
      const across = Array.from({ length: frame.width }, (_, at) => pixelAt(frame, at, y)).filter(isCircle);
      const down = Array.from({ length: frame.height }, (_, at) => pixelAt(frame, x, at)).filter(isCircle);
      expect(Math.abs(across.length - down.length)).toBeLessThan(4);
    }
  });

  test('a start on an open GOP is exported, with a picture in every frame', async () => {
    const { path } = await engine.burn(pathIn('cut-open-gop.mp4'), { captions: bare });
    expect(Math.abs(inspect(path).video.duration - 7.12)).toBeLessThan(0.05);
    expect(decodeFrames(path).filter((frame) => inkOf(frame).count < 100)).toEqual([]);
  });

  test('interlaced footage has far fewer combs', async () => {
    const combs = (path) => {
      const { rgba, width } = frameAt(path, 1000);
      const row = width * 4;
      return rgba.filter((value, at) => (value - rgba[at - row]) * (value - rgba[at + row]) > 60 ** 2).length;
    };
    const { path } = await engine.burn(pathIn('interlaced.mp4'), { captions: bare });
    expect(combs(path)).toBeLessThan(combs(pathIn('interlaced.mp4')) / 5);
  });
});
