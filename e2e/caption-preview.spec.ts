import { DEFAULT_LOOK } from '../src/captions/styles/presets';
import { button, expect, openSample, startAsNewUser, storeCaptions, test } from './support/app';
import { previewPixels } from './support/captions';

test.use({ deviceScaleFactor: 2 });

const COLOURS = [
  [200, 50, 150],
  [20, 200, 90],
  [90, 40, 220],
  [230, 90, 20],
  [10, 120, 240],
];
const hex = (colour) => `#${Buffer.from(colour).toString('hex')}`;

/** Five captions, each in a colour and at a height of its own. The last stays until the sample ends. */
const segments = COLOURS.map((colour, index) => {
  const span = { startMs: index * 1000, endMs: index < 4 ? index * 1000 + 900 : 60_000 };
  return {
    id: `caption-${index}`,
    ...span,
    words: [{ id: `word-${index}`, text: 'ක්‍රීඩා', script: 'sinhala', ...span }],
    look: {
      position: { x: 0.5, y: 0.8 - 0.15 * index },
      style: { ...DEFAULT_LOOK.style, sizePt: 140, highlight: hex(colour), animation: 'pop' },
    },
  };
});

test('the preview follows playback past the captions that it had ready, in their own colours and places', async ({
  page,
}) => {
  await startAsNewUser(page);
  const id = await openSample(page);
  await storeCaptions(page, id, { look: DEFAULT_LOOK, wordsPerCaption: null, segments });
  await page.reload();
  await expect.poll(async () => (await previewPixels(page, COLOURS[0])).count).toBeGreaterThan(20);

  await button(page, 'Play').first().click();
  await expect.poll(async () => (await previewPixels(page, COLOURS[4])).count).toBeGreaterThan(200);
  const { top, bottom } = await previewPixels(page, COLOURS[4]);
  expect(Math.abs((top + bottom) / 2 - 0.2)).toBeLessThan(0.02);
  expect((await previewPixels(page, COLOURS[0])).count).toBe(0);
});
