import { presetFor, presetsFor } from './presets';

const video = (width, height) => ({ width, height, frameRate: 30, durationMs: 60_000, hasAudio: true });

test('presets keep the shape, and a minute for WhatsApp stays under 16 MB', () => {
  const presets = presetsFor(video(1080, 1920));
  expect(presets.map(({ width, height }) => `${width}×${height}`)).toEqual([
    '1080×1920',
    '720×1280',
    '480×854',
  ]);
  expect(presets[1].bytes).toBeLessThan(16e6);
});

test('a preset that would save nothing is not offered', () => {
  expect(presetsFor(video(360, 640)).map(({ id }) => id)).toEqual(['source', 'dataSaver']);
  expect(presetFor(video(360, 640), 'whatsapp').id).toBe('source');
});
