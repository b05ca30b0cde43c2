import { readFileSync, writeFileSync } from 'node:fs';
import { colourDistance, decodeFrames, frameAt, inspect, pixelAt } from '../../tests/support/frames';
import { everyLook, frameDifference, previewOf } from '../../tests/support/preview';
import { makeFile, makeVideo } from '../../tests/support/videos';
import { expect } from '../support/app';
import { A_CAPTION, expectSoundExport, test } from '../support/media';

const card = (options = {}) =>
  makeVideo({ width: 480, height: 272, seconds: 1, background: 'pattern', ...options });

/** Sets the first track's display matrix, as a camera does. */
function withMatrix(path, [a, b, c, d]) {
  const bytes = readFileSync(path);
  const matrix = bytes.indexOf('tkhd', bytes.lastIndexOf('mvhd')) + 44;
  [a, b, 0, c, d].forEach((value, i) => bytes.writeInt32BE(value * 65536, matrix + 4 * i));
  writeFileSync(path, bytes);
  return path;
}

function withEditLasting(path, ms) {
  const bytes = readFileSync(path);
  bytes.writeUInt32BE(ms, bytes.lastIndexOf('elst') + 12);
  writeFileSync(path, bytes);
  return path;
}

/** The export's frame at half a second, beside the preview over FFmpeg's upright reading of the source. */
async function differenceFromPreview(path, source, size) {
  const exported = frameAt(path, 500);
  const [under] = decodeFrames(source, { indexes: [15], size });
  return frameDifference(exported, (await previewOf(A_CAPTION))(under, Math.floor(exported.timeMs)));
}

test('every frame of every style, animation, box and position equals its preview', async ({ media }) => {
  const { captions, seconds } = everyLook();
  const source = makeVideo({ width: 272, height: 272, seconds, frameRate: '30000/1001', args: ['-g', '30'] });
  const { path, shares } = await media.burnIn(source, captions);
  expectSoundExport(path, source, [272, 272]);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);

  const preview = await previewOf(captions);
  const under = frameAt(source, 0);
  const frames = decodeFrames(path);
  const previews = frames.map((_, index) => preview(under, Math.floor((index * 1001) / 30)));
  const wrongWhenLateBy = (late) =>
    frames
      .filter((frame, i) => i >= late && frameDifference(frame, previews[i - late]).worst > 24)
      .map(({ timeMs }) => timeMs);
  expect(wrongWhenLateBy(0)).toEqual([]);
  // The comparison is sharp enough to notice captions that are one frame late.
  expect(wrongWhenLateBy(1).length).toBeGreaterThan(3 * captions.segments.length);
});

const TURNS = {
  'not turned': [1, 0, 0, 1],
  'turned by 90°': [0, 1, -1, 0],
  'turned by 180°': [-1, 0, 0, -1],
  'turned by 270°': [0, -1, 1, 0],
  mirrored: [-1, 0, 0, 1],
  'turned and mirrored': [0, 1, 1, 0],
};
for (const [name, matrix] of Object.entries(TURNS)) {
  test(`footage that is ${name} comes out upright, at its own size and a smaller one`, async ({ media }) => {
    const source = withMatrix(card(), matrix);
    const [width, height] = matrix[0] ? [480, 272] : [272, 480];
    expect(await media.probe(source)).toMatchObject({ width, height });
    for (const scale of [1, 0.5]) {
      const shrink = scale < 1 ? { shortSide: 136, bitsPerSecond: 1e6 } : undefined;
      const size = { width: width * scale, height: height * scale };
      const { path } = await media.burnIn(source, A_CAPTION, { shrink });
      expectSoundExport(path, source, [size.width, size.height]);
      const { mean, worst } = await differenceFromPreview(path, source, size);
      expect(mean).toBeLessThan(3);
      expect(worst).toBeLessThan(40);
    }
  });
}

const BT_601 = ['-colorspace', 'smpte170m'];
const VARIABLE = ['-fps_mode', 'passthrough', '-enc_time_base', '1/90000'];
const FOOTAGE = {
  'BT.601': [
    () => card({ filters: 'scale=in_color_matrix=bt709:out_color_matrix=bt601', args: BT_601 }),
    480,
    272,
  ],
  'full-range': [() => card({ filters: 'scale=out_range=pc', args: ['-color_range', 'pc'] }), 480, 272],
  '4:2:2 10-bit': [() => card({ args: ['-pix_fmt', 'yuv422p10le'] }), 480, 272],
  'non-square pixel': [() => card({ filters: 'setsar=4/3' }), 640, 272],
  'odd-sized': [
    () =>
      card({
        filters: 'scale=241:137,setsar=1',
        name: 'odd.webm',
        audio: false,
        args: ['-c:v', 'vp9', '-deadline', 'realtime'],
      }),
    241,
    137,
  ],
  'late-starting': [() => card({ audio: false, args: ['-output_ts_offset', '10'] }), 480, 272],
  geotagged: [() => card({ args: ['-metadata', 'location=+06.9271+079.8612/'] }), 480, 272],
};
for (const [name, [make, width, height]] of Object.entries(FOOTAGE)) {
  test(`${name} footage keeps its shape, colours and frames`, async ({ media }) => {
    const source = make();
    expect(await media.probe(source)).toMatchObject({ width, height });
    const { path } = await media.burnIn(source);
    expectSoundExport(path, source, [width + (width % 2), height + (height % 2)]);
    const { mean, worst } = await differenceFromPreview(path, source, { width, height });
    expect(mean).toBeLessThan(3);
    expect(worst).toBeLessThan(40);
  });
}

const TIMINGS = {
  'a variable frame rate': () =>
    card({ seconds: 6, filters: "select='gt(mod(n*n,7),1)+eq(n,0)'", args: [...VARIABLE, '-g', '15'] }),
  'slow motion': () => card({ frameRate: 240 }),
  'open groups of B-frames': () =>
    card({ seconds: 6, args: ['-x264-params', 'keyint=30:bframes=3:open-gop=1'] }),
  'a first key frame that is not an IDR picture': () => {
    const open = card({
      seconds: 6,
      audio: false,
      args: ['-x264-params', 'keyint=30:bframes=2:b-pyramid=none:open-gop=1'],
    });
    const withoutLeadingFrames = "noise=drop='lt(pts,startpts)'";
    return makeFile('cut.mp4', ['-i', open, '-ss', '0.8', '-c', 'copy', '-bsf:v', withoutLeadingFrames]);
  },
  'a trimmed ending': () => withEditLasting(card({ seconds: 3, audio: false }), 2000),
  'an edit list': () =>
    makeFile('cut.mp4', ['-ss', '1.4', '-i', card({ seconds: 7, args: ['-g', '30'] }), '-c', 'copy']),
};
for (const [name, make] of Object.entries(TIMINGS)) {
  test(`with ${name}, each picture keeps its time`, async ({ media, page }) => {
    const retries = [];
    page.on('console', (message) => message.text().startsWith('encode') && retries.push(message.text()));
    const source = make();
    const { path } = await media.burnIn(source, { ...A_CAPTION, segments: [] });
    expectSoundExport(path, source, [480, 272]);
    const size = { width: 120, height: 68 };
    const originals = decodeFrames(source, { size });
    const gaps = decodeFrames(path, { size }).map(
      (frame, i) => frameDifference(frame, originals[i], 4).worst,
    );
    expect(Math.max(...gaps)).toBeLessThan(12);
    expect(retries).toEqual([]);
  });
}

for (const transfer of ['smpte2084', 'arib-std-b67']) {
  test(`HDR (${transfer}) is tone-mapped, not washed out`, async ({ media }) => {
    const colour = [200, 80, 40];
    const source = makeVideo({
      ...{ width: 128, height: 128, seconds: 0.2, audio: false, background: '0xc85028' },
      filters: `zscale=tin=bt709:pin=bt709:min=bt709:t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le`,
      args: [
        '-c:v',
        'vp9',
        '-deadline',
        'realtime',
        '-color_trc',
        transfer,
        '-color_primaries',
        'bt2020',
        '-colorspace',
        'bt2020nc',
      ],
    });
    const { path } = await media.burnIn(source);
    expectSoundExport(path, source, [128, 128]);
    const [exported, unmapped] = [path, source].map((file) => pixelAt(frameAt(file, 0), 8, 8));

    // The browser chooses the brightness, as it does for the preview. The hue and saturation must survive.
    const atFullStrength = (rgb) => rgb.map((value) => (255 * value) / Math.max(...rgb));
    const [mapped, washed] = [exported, unmapped].map((rgb) =>
      colourDistance(atFullStrength(rgb), atFullStrength(colour)),
    );
    expect(mapped).toBeLessThan(15);
    expect(washed).toBeGreaterThan(30);
  });
}

test('a crop and a blurred ground come from the upright picture, however it is stored', async ({ media }) => {
  const turned = withMatrix(card({ seconds: 0.2 }), TURNS['turned and mirrored']);
  const stored = card({ seconds: 0.2, filters: 'transpose=cclock_flip' });
  for (const fill of ['crop', 'blur']) {
    const captions = { ...A_CAPTION, shape: { ratio: '1:1', fill, centre: { x: 0.5, y: 0.35 } } };
    const [one, other] = [await media.burnIn(turned, captions), await media.burnIn(stored, captions)];
    expect(frameDifference(frameAt(one.path, 0), frameAt(other.path, 0)).mean).toBeLessThan(3);
  }
});

test('a thumbnail is an upright JPEG', async ({ media }) => {
  const source = withMatrix(card({ width: 960, height: 544 }), TURNS['turned by 90°']);
  expect(inspect(await media.thumbnail(source)).video).toMatchObject({
    codec_name: 'mjpeg',
    width: 272,
    height: 480,
  });
});

test('drawn frames become a video with their colours, in order', async ({ media }) => {
  const colours = [
    [255, 0, 0],
    [20, 184, 166],
    [255, 255, 255],
  ];
  const frames = decodeFrames(await media.encodeFrames({ width: 161, height: 121 }, colours));
  expect(frames.map(({ width, height }) => [width, height])).toEqual(Array(3).fill([162, 122]));
  frames.forEach((frame, i) => expect(colourDistance(pixelAt(frame, 80, 60), colours[i])).toBeLessThan(4));
  // The padding repeats the edge.
  expect(Math.min(...pixelAt(frames[2], 161, 121))).toBeGreaterThan(230);
});
