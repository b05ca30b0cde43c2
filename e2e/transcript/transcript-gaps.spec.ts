import { gapsAmong } from '../../src/captions/gaps';
import { spanOf } from '../../src/captions/timing';
import { button, expect, test } from '../support/app';
import { asSpoken, field, openTranscript } from '../support/transcript';

const gaps = (page) => page.getByTestId('gap-row');

test('speech without words shows in review, to ask for again, restore, type or dismiss', async ({ page }) => {
  const { words, google, savedWords } = await openTranscript(page, {
    key: true,
    captions(said) {
      const kept = [...said.slice(0, 2), ...said.slice(6, 8), said[11], ...said.slice(14)];
      const missing = [spanOf(said.slice(2, 6)), spanOf(said.slice(12, 14))];
      return { ...asSpoken(kept), gaps: gapsAmong(kept, missing, [said.slice(8, 11)]) };
    },
  });
  const texts = words.map(({ text }) => text);
  await expect(button(page, 'Check gaps (3)')).toBeVisible();

  await google.fail({ fault: 'nothingHeard', times: 2 });
  await button(gaps(page).first(), 'Ask Google').click();
  await button(page, 'Agree and continue').click();
  await expect(page.getByText('Google heard no speech there')).toBeVisible();
  await button(gaps(page).first(), 'Ask Google').click();
  await expect(button(page, 'Check gaps (2)')).toBeVisible();

  await expect(gaps(page).first()).toContainText(texts.slice(8, 11).join(' '));
  await button(page, 'Put it back').click();

  await button(page, 'Check gaps (1)').click();
  await button(page, 'Dismiss this gap').click();
  await expect(gaps(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await button(page, 'Type it').click();
  await field(page, "New caption's text").fill(texts.slice(12, 14).join(' '));
  await button(page, 'Add caption').click();
  await expect(gaps(page)).toHaveCount(0);
  await expect.poll(async () => (await savedWords()).map(({ text }) => text)).toEqual(texts);
});
