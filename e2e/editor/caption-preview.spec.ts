import { DEFAULT_LOOK } from '../../src/captions/styles/presets';
import { button, expect, openSample, startAsNewUser, storeCaptions, test } from '../support/app';
import { previewPixels } from '../support/captions';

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

test('the preview shows the output: pages and titles after the cuts', async ({ page }) => {
  await startAsNewUser(page);
  const id = await openSample(page);
  const words = COLOURS.slice(0, 3).map((colour, index) => ({
    id: `word-${index}`,
    text: 'ක්‍රීඩා',
    script: 'sinhala',
    startMs: index * 1000,
    endMs: index * 1000 + 1000,
    emphasis: { color: hex(colour) },
  }));
  const title = { id: 'title', text: 'Sale', preset: 'headline', position: { x: 0.5, y: 0.2 }, scale: 1 };
  await storeCaptions(page, id, {
    look: { ...DEFAULT_LOOK, style: { ...DEFAULT_LOOK.style, sizePt: 140 } },
    wordsPerCaption: 2,
    segments: [{ id: 'caption', startMs: 0, endMs: 3000, words }],
    cuts: [{ id: 'cut', reason: 'words', startMs: 1000, endMs: 2000 }],
    titles: [{ ...title, startMs: 0, endMs: 2500, color: hex(COLOURS[3]) }],
  });
  await page.reload();
  const shows = async (index) => (await previewPixels(page, COLOURS[index])).count > 20;
  await expect
    .poll(async () => [await shows(0), await shows(1), await shows(2), await shows(3)])
    .toEqual([true, false, true, true]);

  await button(page, 'Play').first().click();
  await expect.poll(() => shows(3)).toBe(false);
});
