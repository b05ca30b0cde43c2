import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createCaptions } from '@/captions/create';
import {
  colourDistance,
  decodeFrames,
  frameTimesMs,
  inspect,
  pixelAt,
} from '../../../../tests/support/frames';
import { makeFile, scratchFolder } from '../../../../tests/support/videos';
import { localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { desktopRunner } from '../../../../tools/ffmpeg/desktopRunner';
import { loadNodeRenderer } from '../../../../tools/skia/nodeRenderer';
import { pathOf } from './args';
import { createFFmpegEngine } from './engine';
import { burn, firstFrame, isFastStart, numberedSprites, soundDigest, timingFaults } from './testing/burns';

const pathIn = (name) => resolve('../shared/data/video', name);
const VIDEOS = JSON.parse(readFileSync(pathIn('index.json'), 'utf8'));
const COARSE = { width: 16, height: 16 };
const even = (side) => side + (side % 2);

/** The usual FFmpeg, and the LGPL build nearest to the phone's where `LGPL_FFMPEG_DIR` names one. */
const BUILDS = [
  ['the usual FFmpeg', undefined],
  ...(process.env.LGPL_FFMPEG_DIR ? [['LGPL FFmpeg', process.env.LGPL_FFMPEG_DIR]] : []),
];

/** zscale's tone mapping of the first frame, as an opinion that shares no code with ours. */
function referenceToneMap(path) {
  const chain =
    'zscale=t=linear:npl=203:agamma=0,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:param=0.4:desat=0:peak=4.93';
  const toVideo = 'zscale=t=bt709:m=bt709:r=tv,format=yuv420p';
  return makeFile('reference.mp4', [
    '-i',
    path,
    '-an',
    '-frames:v',
    '1',
    '-vf',
    `${chain},${toVideo}`,
    '-qp',
    '0',
  ]);
}

/** The mean difference of two first frames, below the sprites, as coarse RGB. */
function pictureDifference(a, b) {
  const [first, second] = [a, b].map((path) =>
    decodeFrames(path, { indexes: [0], size: COARSE })[0].rgba.subarray(4 * 16 * 4),
  );
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / (first.length * 0.75);
}

describe.each(BUILDS)('on %s', (_, folder) => {
  const runner = desktopRunner(scratchFolder(), folder);
  const media = createFFmpegEngine(runner);

  describe.each(VIDEOS)('$file', (entry) => {
    const path = pathIn(entry.file);
    const isHdr = entry.pixFmt.includes('10');

    test('is probed as players show it, and has a thumbnail and its sound', async () => {
      const file = localFile(path);
      const info = await media.probe(file);
      expect(info).toMatchObject({
        width: entry.displayWidth,
        height: entry.displayHeight,
        hasAudio: entry.audio.length > 0,
      });
      expect(Math.abs(info.startMs + info.durationMs - entry.durationSec * 1000)).toBeLessThan(50);
      expect([...(await media.thumbnail(file)).subarray(0, 2)]).toEqual([0xff, 0xd8]);
      const samples = await media.decodeAudio(file, { startMs: 0, endMs: 1000 });
      expect(samples).toHaveLength(16_000);
      if (entry.file !== 'long-6min.mp4') expect(samples.some((sample) => sample !== 0)).toBe(info.hasAudio);
    });

    test('exports upright, with every frame on time, its colours and its sound, and no location', async () => {
      // Six minutes of full HD would take as long as all the rest together.
      const shrink = entry.durationSec > 60 ? { shortSide: 144, bitsPerSecond: 400_000 } : undefined;
      const { path: out } = await burn(path, numberedSprites(), { runner, shrink });
      const { video, audio, streams } = inspect(out);
      expect(video).toMatchObject({
        codec_name: 'h264',
        pix_fmt: 'yuv420p',
        sample_aspect_ratio: '1:1',
        ...(!shrink && { width: even(entry.displayWidth), height: even(entry.displayHeight) }),
        ...(isHdr && { color_transfer: 'bt709', color_primaries: 'bt709' }),
      });
      expect([streams.length, video.side_data_list]).toEqual([1 + entry.audio.length, undefined]);
      expect(timingFaults(path, out)).toEqual([]);
      expect(isFastStart(out)).toBe(true);
      expect(JSON.stringify([inspect(out).format.tags, ...streams.map(({ tags }) => tags)])).not.toMatch(
        /location|[+-]\d\d\.\d+[+-]\d\d\d\.\d+/i,
      );

      // FFmpeg reads untagged video as BT.601, where players go by its size.
      const untagged = !inspect(path).video.color_space;
      expect(pictureDifference(out, isHdr ? referenceToneMap(path) : path)).toBeLessThan(untagged ? 6 : 3);

      if (!audio) return;
      if (entry.audio[0].codec === 'aac') expect(soundDigest(out)).toBe(soundDigest(path));
      const lateness = Number(audio.start_time) - Number(video.start_time);
      expect(Math.abs(lateness - (entry.audio[0].startSec - entry.videoStartSec))).toBeLessThan(0.002);
      expect(Math.abs(audio.duration - entry.audio[0].durationSec)).toBeLessThan(0.05);
    });
  });

  test('an HDR colour chart keeps its colours, and the grey row stays grey', async () => {
    const frame = firstFrame((await burn(pathIn('android-hlg10.mp4'), undefined, { runner })).path);
    const [blue, green, red] = [290, 540, 800].map((x) => pixelAt(frame, x, 620));
    expect([blue[2] - blue[0], green[1] - green[0], red[0] - red[1]].every((lead) => lead > 90)).toBe(true);
    const grey = pixelAt(frame, 1030, 870);
    expect(colourDistance(grey, [grey[1], grey[1], grey[1]])).toBeLessThan(12);
  });

  test.each(['iphone-dolbyvision-portrait-editlist.mp4', 'anamorphic-starts-at-10s.mp4'])(
    'real captions show on %s exactly while they are spoken',
    async (name) => {
      const source = localFile(pathIn(name));
      const shrink = { shortSide: 360, bitsPerSecond: 4_000_000 };
      const captions = createCaptions(
        [
          { text: 'ශ්‍රී', startMs: 610, endMs: 1000 },
          { text: 'Lanka', startMs: 1000, endMs: 1510 },
        ],
        {},
      );
      const renderer = await loadNodeRenderer(captions);
      const out = pathOf((await media.burnIn({ source, captions, renderer, shrink })).file);
      const isHighlight = (rgba, at) => rgba[at] > 225 && rgba[at + 1] > 195 && rgba[at + 2] < 90;
      const bare = pathOf(
        (await media.burnIn({ source, captions: { ...captions, segments: [] }, renderer, shrink })).file,
      );
      const [captioned, plain] = [out, bare].map((path) => decodeFrames(path));
      const lit = captioned.map(({ rgba }, index) => {
        let count = 0;
        for (let at = 0; at < rgba.length; at += 4)
          count +=
            isHighlight(rgba, at) &&
            colourDistance([...rgba.subarray(at, at + 3)], [...plain[index].rgba.subarray(at, at + 3)]) > 60;
        return count > 25;
      });
      expect(lit).toEqual(frameTimesMs(out).map((timeMs) => timeMs >= 610 && timeMs < 1510));
    },
  );
});
