import { button, choice, expect, startAsNewUser } from './app';

export const TOPIC = 'What is the video about?';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const spoken = (page, part) => field(page, `${part}: spoken words`);
export const meter = (page) => page.getByTestId('fit-meter');
export const spokenTexts = (page) =>
  page
    .getByRole('textbox', { name: /: spoken words$/ })
    .evaluateAll((fields) => fields.map(({ value }) => value));

/** The requests made since the key was tested. */
export const sent = async (google) => (await google.generations()).slice(1);

/** Signs in and opens an empty brief. Gives the stand-in's controls when there is a key. */
export async function openBrief(page, { key = true } = {}) {
  const google = await startAsNewUser(page, { key });
  await page.getByRole('tab', { name: 'Tools' }).click();
  await button(page, 'Script writer').click();
  await button(page, 'New script').click();
  return google;
}

/** From the brief. */
export async function askForScript(page, topic = 'Filming at home', choices = []) {
  await field(page, TOPIC).fill(topic);
  for (const name of choices) await choice(page, name).click();
  await button(page, 'Write script').click();
}

/** From the brief to the editor. */
export async function writeScript(page, topic?, choices?) {
  await askForScript(page, topic, choices);
  await expect(meter(page)).toBeVisible();
}

/** From the brief to the editor, with the user's own words as the only beat. */
export async function typeScript(page, text) {
  await button(page, 'Write it myself').click();
  await spoken(page, 'Beat 1').fill(text);
}

export async function rewrite(page, part, how) {
  await button(page, part ? `${part}: rewrite` : 'Rewrite').click();
  await button(page, how).click();
}

export async function chooseAction(page, name) {
  await button(page, 'More actions').click();
  await button(page, name).click();
}
