import { makeSpeech } from '../../tests/support/speech';
import { button, choice, expect, test } from '../support/app';
import { fakeCamera, startTake, untilFilmed } from '../support/camera';
import { openBrief, typeScript } from '../support/scripts';

const speech = makeSpeech({ language: 'en', seconds: 4 });
const text = speech.words.map((word) => word.text).join(' ');
test.use(fakeCamera(speech.wavPath));

async function openTeleprompter(page, words = text) {
  await openBrief(page, { key: false });
  await typeScript(page, words);
  await button(page, 'Teleprompter').click();
}

const filmedSeconds = async (page) => {
  const clock = await page.getByRole('dialog').locator('input[readonly]').inputValue();
  return Number(/(\d\d)$/.exec(clock)[1]);
};

test('a take is filmed behind the text and goes straight to captions', async ({ page }) => {
  await openTeleprompter(page);
  await button(page, 'Film yourself').click();
  await startTake(page);
  await untilFilmed(page, 7);
  await button(page, 'Stop recording').click();
  await expect(choice(page, 'Take 1')).toBeChecked();
  await expect(page.getByTestId('viewfinder')).toHaveCount(0);

  await button(page, 'Caption this take').click();
  await button(page, 'Continue').click();
  await expect(page).toHaveURL(/\/transcript$/);
  await expect(page.getByText(/^Welcome back friends/).last()).toBeVisible();
});

test('a retake, leaving the app and closing the tab each keep what was filmed', async ({ page }) => {
  await openTeleprompter(page);
  await button(page, 'Film yourself').click();
  await startTake(page);
  await untilFilmed(page, 2);
  await button(page, 'Retake').click();
  await expect(button(page, 'Retake')).toBeVisible();
  await expect(page.getByTestId('countdown')).toBeVisible();
  await untilFilmed(page, 2);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(choice(page, 'Take 2')).toBeChecked();
  expect(await filmedSeconds(page)).toBeGreaterThanOrEqual(1);

  await button(page.getByRole('dialog'), 'Retake').click();
  await startTake(page);
  await untilFilmed(page, 7);
  page.on('dialog', (question) => question.accept());
  await page.reload();
  await button(page, 'Takes (3)').click();
  expect(await filmedSeconds(page)).toBeGreaterThanOrEqual(2);

  await button(page, 'Delete this take').click();
  await button(page, 'Delete').click();
  await expect(choice(page, 'Take 2')).toBeChecked();
  await expect(choice(page, 'Take 3')).toHaveCount(0);
});

test('a refused camera is explained, and the text still rolls with no mark alone on a line', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await openTeleprompter(page, 'Unquestionably. ආයුබෝවන් යාළුවනේ . විශ්වවිද්‍යාලයකින්. Congratulations!');
  await button(page, 'Film yourself').click();
  await expect(page.getByRole('alert')).toContainText("isn't allowed to use the camera");
  await expect(button(page, 'Record')).toBeDisabled();
  await button(page, 'Turn the camera off').click();
  await expect(button(page, 'Start')).toBeEnabled();

  const brokenWords = () =>
    page.getByTestId('prompter-text').evaluate((root) => {
      const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      const broken = [];
      for (let node; (node = texts.nextNode());) {
        for (const { 0: word, index } of node.data.matchAll(/\S+(?: ?[.!])?/g)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
        }
      }
      return broken;
    });
  await button(page, 'Teleprompter settings').click();
  for (let step = 0; step < 6; step++) {
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Text size/ })
      .last()
      .click();
    await expect.poll(brokenWords).toEqual([]);
  }
});
