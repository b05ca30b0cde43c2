import { STYLE_PRESETS } from '@/captions/styles/presets';
import { captionsOf } from '@/captions/testing/captions';
import { makeVideo } from '../../../../tests/support/videos';
import { localFile } from '../../../../tools/ffmpeg/desktopMedia';
import { loadNodeRenderer } from '../../../../tools/skia/nodeRenderer';
import { createFFmpegEngine } from '../ffmpeg/engine';
import { rigged } from '../ffmpeg/testing/rigged';

const captionsIn = (style) => {
  const captions = captionsOf([
    ['ශ්‍රී', 100, 400],
    ['Lanka', 400, 900],
  ]);
  return { ...captions, look: { ...captions.look, style } };
};

test.each(['white', 'black', 'pattern'])(
  'an export whose caption is missing from %s footage is refused',
  async (background) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const offScreen = (args) => args.map((arg) => arg.replace(/overlay=\d+/, 'overlay=9000'));
    const { runner, left } = rigged((args, start) => start(offScreen(args)));
    const captions = captionsIn(STYLE_PRESETS[0]);
    const media = createFFmpegEngine({ ...runner, encoders: runner.encoders.slice(-1) });
    const source = localFile(
      makeVideo({ width: 720, height: 720, seconds: 0.6, frameRate: 10, audio: false, background }),
    );
    await expect(
      media.burnIn({ source, captions, renderer: await loadNodeRenderer(captions) }),
    ).rejects.toMatchObject({
      code: 'media.errors.encodeFailed',
      cause: { message: 'a caption is missing' },
    });
    expect(left()).toEqual([]);
  },
);
