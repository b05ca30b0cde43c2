import { button, choice, expect, openSample, startAsNewUser, storedCaptions, test } from '../support/app';
import { drag, expectSaved } from '../support/editor';

test("dragging a word's end past the next word's start pushes that start", async ({ page }) => {
  await startAsNewUser(page);
  const id = await openSample(page);
  const wordsOf = (captions) => captions.segments[0].words;
  const original = wordsOf(await storedCaptions(page, id));
  const [first, second] = original;

  await choice(page, 'Timing').click();
  await drag(page, page.getByTestId('word-end-handle'), 24);
  await expectSaved(page, id, (captions) => wordsOf(captions)[0].endMs).toBe(first.endMs + 120);
  const pushed = wordsOf(await storedCaptions(page, id));
  expect(pushed[0].endMs).toBeGreaterThan(second.startMs);
  expect(pushed[1]).toEqual({ ...second, startMs: pushed[0].endMs });
  expect(pushed.slice(2)).toEqual(original.slice(2));

  // Far past it, the next word keeps 40 ms and the drag stops.
  await drag(page, page.getByTestId('word-end-handle'), 120);
  await expectSaved(page, id, (captions) => wordsOf(captions)[1].startMs).toBe(second.endMs - 40);

  await button(page, 'Undo').click();
  await expectSaved(page, id, wordsOf).toEqual(pushed);
  await button(page, 'Undo').click();
  await expectSaved(page, id, wordsOf).toEqual(original);
  await expect(button(page, 'Undo')).toBeDisabled();
});
