import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { colourDistance, inspect, pixelAt } from '../../../../tests/support/frames';
import { makeFile, makeVideo, scratchFolder } from '../../../../tests/support/videos';
import { desktopMedia, localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { desktopRunner } from '../../../../tools/ffmpeg/desktopRunner';
import { burn, firstFrame, flatSprites, isFastStart, withMatrix } from './testing/burns';

const RED = [220, 30, 40];
const ORANGE = [240, 140, 20];
const clip = (options) => makeVideo({ width: 192, height: 128, seconds: 0.2, audio: false, ...options });
const sizeOf = ({ width, height }) => `${width}x${height}`;

async function thumbnailOf(path) {
  const jpeg = join(scratchFolder(), 'thumbnail.jpg');
  writeFileSync(jpeg, await desktopMedia.thumbnail(localFile(path)));
  return firstFrame(makeFile('thumbnail.mov', ['-i', jpeg, '-c:v', 'png']));
}

describe('orientation', () => {
  const brightCorner = (frame) =>
    ['top left', 'top right', 'bottom left', 'bottom right'].filter(
      (_, index) =>
        pixelAt(frame, index % 2 ? frame.width - 4 : 4, index > 1 ? frame.height - 4 : 4)[0] > 200,
    );

  test.each([
    ['turned a quarter', [0, 1, -1, 0], '128x192', 'top right'],
    ['upside down', [-1, 0, 0, -1], '192x128', 'bottom right'],
    ['turned three quarters', [0, -1, 1, 0], '128x192', 'bottom left'],
    ['mirrored', [-1, 0, 0, 1], '192x128', 'top right'],
    ['flipped', [1, 0, 0, -1], '192x128', 'bottom left'],
    ['mirrored and turned', [0, 1, 1, 0], '128x192', 'top left'],
  ])('a video %s comes out upright, under upright captions', async (_, matrix, size, corner) => {
    const source = withMatrix(clip({ filters: 'drawbox=0:0:12:12:white:fill' }), matrix);
    const { path, info } = await burn(
      source,
      flatSprites([...RED, 255], { x: 16, y: 32, width: 80, height: 16 }),
    );
    const frame = firstFrame(path);
    expect([sizeOf(info), sizeOf(frame)]).toEqual([size, size]);
    expect(inspect(path).video.side_data_list).toBeUndefined();
    expect(brightCorner(frame)).toEqual([corner]);
    expect(colourDistance(pixelAt(frame, 88, 40), RED)).toBeLessThan(8);
    expect(brightCorner(await thumbnailOf(source))).toEqual([corner]);
  });
});

describe('size', () => {
  test('non-square pixels become square, also when turned', async () => {
    const { video } = inspect((await burn(clip({ filters: 'setsar=3/2' }))).path);
    expect([sizeOf(video), video.sample_aspect_ratio]).toEqual(['288x128', '1:1']);
    expect(sizeOf(await burn(withMatrix(clip({ filters: 'setsar=3/2' }), [0, 1, -1, 0])))).toBe('128x288');
  });

  test('an odd side gains a pixel and loses none', async () => {
    const filters = 'scale=161:121,setsar=1,format=yuv444p,drawbox=160:0:1:121:white:fill';
    const frame = firstFrame((await burn(clip({ filters }))).path);
    expect(sizeOf(frame)).toBe('162x122');
    expect([158, 160, 161].map((x) => pixelAt(frame, x, 121)[1] > 200)).toEqual([false, true, true]);
  });

  test('a smaller export has the short side and the bit rate that were asked for', async () => {
    const source = makeVideo({
      width: 540,
      height: 960,
      seconds: 3,
      background: 'pattern',
      args: ['-b:a', '256k'],
    });
    const { path } = await burn(source, undefined, { shrink: { shortSide: 360, bitsPerSecond: 300_000 } });
    const { video, audio } = inspect(path);
    expect(sizeOf(video)).toBe('360x640');
    expect(Number(video.bit_rate)).toBeLessThan(300_000 * 1.35);
    expect(Number(audio.bit_rate)).toBeLessThan(140_000);
  });

  test('a thumbnail is at most 480 pixels long, even from a single frame', async () => {
    expect(sizeOf(await thumbnailOf(clip({ width: 540, height: 960, frameRate: 1, seconds: 1 })))).toBe(
      '270x480',
    );
  });
});

describe('colour', () => {
  const coded = (matrix, range, tags) => ({
    background: '0xF08C14',
    filters: `scale=in_color_matrix=bt709,format=rgb24,scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`,
    args: ['-color_range', range, '-colorspace', ...tags],
  });

  test.each([
    ['BT.709', coded('bt709', 'tv', ['bt709'])],
    ['BT.601', coded('bt601', 'tv', ['smpte170m'])],
    ['full-range BT.601', coded('bt601', 'pc', ['bt470bg'])],
    ['untagged standard definition', coded('bt601', 'tv', ['unknown'])],
    ['untagged high definition', { ...coded('bt709', 'tv', ['unknown']), width: 1280, height: 720 }],
    ['10-bit 4:2:2', { background: '0xF08C14', filters: 'format=yuv422p10le' }],
    [
      'BT.2020 in standard range',
      {
        background: '0xF08C14',
        filters: 'colorspace=iall=bt709:all=bt2020',
        args: ['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020', '-color_trc', 'bt2020-10'],
      },
    ],
    [
      'RGB',
      {
        background: '0xF08C14',
        filters: 'scale=in_color_matrix=bt709,format=rgb24',
        name: 'rgb.mov',
        args: ['-c:v', 'png'],
      },
    ],
  ])('picture, captions and thumbnail keep their colours from %s', async (_, options) => {
    const source = clip(options);
    const { path } = await burn(source, flatSprites([...RED, 255]));
    expect(inspect(path).video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', color_range: 'tv' });
    const frame = firstFrame(path);
    expect(colourDistance(pixelAt(frame, 32, 32), RED)).toBeLessThan(6);
    expect(colourDistance(pixelAt(frame, 120, 100), ORANGE)).toBeLessThan(7);
    expect(colourDistance(pixelAt(await thumbnailOf(source), 120, 100), ORANGE)).toBeLessThan(9);
  });

  test('a see-through caption mixes with the picture', async () => {
    const { path } = await burn(clip({ background: '0xF08C14' }), flatSprites([0, 0, 200, 128]));
    expect(colourDistance(pixelAt(firstFrame(path), 32, 32), [120, 70, 110])).toBeLessThan(6);
  });

  // zscale, which shares nothing with our tone mapping, turns known standard colours into HDR.
  test.each(['arib-std-b67', 'smpte2084'])(
    'HDR (%s) gets its colours back, with captions as drawn',
    async (transfer) => {
      const patches = [
        [150, 100, 80],
        [60, 110, 160],
        [70, 140, 70],
        [120, 120, 120],
        [30, 30, 30],
      ];
      const boxes = patches.map(
        (rgb, index) => `drawbox=${index * 64}:64:64:64:0x${Buffer.from(rgb).toString('hex')}:fill`,
      );
      const toHdr = `zscale=tin=bt709:pin=bt709:min=gbr:rin=pc:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203:agamma=0`;
      const source = makeFile('hdr.mov', [
        ...[
          '-f',
          'lavfi',
          '-i',
          `color=white:size=320x128:duration=0.2,format=rgb24,${boxes},format=gbrp,${toHdr},format=yuv420p10le`,
        ],
        ...[
          '-c:v',
          'libx264',
          '-qp',
          '0',
          '-colorspace',
          'bt2020nc',
          '-color_primaries',
          'bt2020',
          '-color_trc',
          transfer,
        ],
      ]);
      // The tone-mapping table's path goes into the filter graph.
      const awkward = join(scratchFolder(), "it's [a]: b,c;d\\e=ශ්‍රී");
      mkdirSync(awkward);
      const { path } = await burn(source, flatSprites([...RED, 255]), { runner: desktopRunner(awkward) });

      expect(inspect(path).video).toMatchObject({
        pix_fmt: 'yuv420p',
        color_transfer: 'bt709',
        color_primaries: 'bt709',
      });
      const frame = firstFrame(path);
      const errors = patches.map((rgb, index) => colourDistance(pixelAt(frame, index * 64 + 32, 96), rgb));
      expect(Math.max(...errors)).toBeLessThan(10);
      expect(Math.min(...pixelAt(frame, 200, 30))).toBeGreaterThan(215);
      expect(colourDistance(pixelAt(frame, 32, 32), RED)).toBeLessThan(6);
    },
  );
});

test('an export starts fast and says nothing of where it was filmed', async () => {
  const tags = ['-metadata', 'location=+06.9271+079.8612/', '-metadata:s:a', 'handler_name=Colombo'];
  const source = clip({ audio: undefined, args: [...tags, '-movflags', 'use_metadata_tags'] });
  expect(readFileSync(source, 'latin1')).toMatch(/079\.8612/);
  const { path } = await burn(source);
  expect(readFileSync(path, 'latin1').match(/079\.8612|loci|Colombo/)?.[0]).toBeUndefined();
  expect(isFastStart(path)).toBe(true);
});
