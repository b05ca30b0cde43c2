import { button, choice, expect, openSample, test } from '../support/app';
import { buyPro, newEmail, signIn, skipKey } from '../support/signIn';

async function openStyles(page) {
  await openSample(page);
  await choice(page, 'Style').click();
  await choice(page, 'Smart').click();
}

test('Pro bought on one device unlocks Pro styles on another', async ({ page: deviceA, browser }) => {
  const email = newEmail();
  await deviceA.goto('/');
  await signIn(deviceA, email);
  await skipKey(deviceA);
  await openStyles(deviceA);
  await choice(deviceA, 'Key words, needs Pro').click();
  await button(deviceA, 'Unlock with Pro').click();
  await buyPro(deviceA, 'Monthly');

  const deviceB = await browser.newPage();
  await deviceB.goto('/');
  await signIn(deviceB, email);
  await skipKey(deviceB);
  await openStyles(deviceB);
  await choice(deviceB, 'Key words').click();
  await expect(choice(deviceB, 'Key words')).toBeChecked();
  await expect(choice(deviceB, /needs Pro/)).toHaveCount(0);
  await deviceB.close();
});
