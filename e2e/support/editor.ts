import { button, choice, expect, storedCaptions } from './app';

/** Drags from the middle of an element, in small steps as a finger does. */
export async function drag(page, target, byX, byY = 0) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + byX, y + height / 2 + byY, { steps: 10 });
  await page.mouse.up();
}

/** Polls what autosave has stored. */
export const expectSaved = (page, projectId, pick) =>
  expect.poll(async () => pick(await storedCaptions(page, projectId)));

/** Opens one of the tools that a phone keeps behind More. */
export async function openTool(page, name) {
  await choice(page, 'More').click();
  await button(page, name).click();
}
