import { SAFE_ZONES } from '../../src/captions/placement';
import { frameAt, inkOf, pixelAt } from '../../tests/support/frames';
import { makeSpeech } from '../../tests/support/speech';
import { makeFile, makeVideo } from '../../tests/support/videos';
import { button, choice, expect, openTab, pickFiles, startAsNewUser, test } from '../support/app';
import { burnAndSave } from '../support/exportScreen';
import { jobCard } from '../support/queue';

/** From Home to a saved video with nothing touched, counting every tap. Choosing the file is one. */
async function plainJob(page, video, name, { consent = false, kit = '' } = {}) {
  await page.evaluate(() => {
    window.counting?.abort();
    Object.assign(window, { taps: 1, counting: new AbortController() });
    addEventListener('pointerdown', () => window.taps++, { capture: true, signal: window.counting.signal });
  });
  await pickFiles(page, button(page, 'New project'), video);
  if (kit) await choice(page, kit).click();
  await button(page, 'Transcribe').click();
  if (consent) await button(page, 'Agree and continue').click();
  await button(jobCard(page, name), 'Open').click();
  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();
  const { path } = await burnAndSave(page);
  return { path, taps: await page.evaluate('taps') };
}

test("the first export is inside every safe zone in 8 taps, and a client's in 9", async ({ page }) => {
  const google = await startAsNewUser(page, { key: true });
  const { wavPath, words } = makeSpeech({ seconds: 4 });
  await google.addClip(wavPath, words);
  const [first, second] = ['first', 'second'].map((name) =>
    makeVideo({ width: 360, height: 640, frameRate: 5, seconds: 4, audio: wavPath, name: `${name}.mp4` }),
  );

  const plain = await plainJob(page, first, 'first', { consent: true });
  // Consent is asked for once ever.
  expect(plain.taps - 1).toBeLessThanOrEqual(8);
  for (const { startMs, endMs } of words) {
    const ink = inkOf(frameAt(plain.path, (startMs + endMs) / 2 + 100));
    expect(ink.count).toBeGreaterThan(100);
    for (const { x, y, width, height } of Object.values(SAFE_ZONES)) {
      expect([ink.left / 360 >= x, ink.right / 360 <= x + width]).toEqual([true, true]);
      expect([ink.top / 640 >= y, ink.bottom / 640 <= y + height]).toEqual([true, true]);
    }
  }

  await button(page, 'Back').click();
  await choice(page, 'Position').click();
  await choice(page, 'Middle').click();
  await choice(page, 'Style').click();
  await choice(page, 'Paper').click();
  await choice(page, 'Kits').click();
  const saveAs = async (name) => {
    await button(page, 'Save as kit').click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await button(page, 'Save').click();
  };
  await saveAs('Client');
  await expect(choice(page, 'Client')).toBeChecked();
  await saveAs('client');
  await expect(page.getByText('Replace the look of “Client”?')).toBeVisible();
  await button(page, 'Replace').click();
  // The look last used is now another, so what follows can only come from the kit.
  await choice(page, 'Styles').click();
  await choice(page, 'Classic').click();
  await choice(page, 'Kits').click();

  await button(page, 'Edit kits').click();
  await button(page, 'Client').click();
  const logo = makeFile('logo.png', ['-f', 'lavfi', '-i', 'color=red:s=64x64', '-frames:v', '1']);
  await pickFiles(page, button(page, 'Add logo'), logo);
  await expect(button(page, 'Change logo')).toBeVisible();
  await page.getByRole('textbox').last().fill('Keells');
  await button(page, 'Back').click();
  await expect(page.getByText('Look · Logo · Glossary')).toBeVisible();
  await page.goto('/');
  await openTab(page, 'Home');

  const branded = await plainJob(page, second, 'second', { kit: 'Client' });
  expect(branded.taps).toBeLessThanOrEqual(9);
  expect((await google.generations()).at(-1).prompt).toContain('Keells');
  const frame = frameAt(branded.path, words[1].startMs + 100);
  const holds = (rows, test) =>
    Array.from({ length: 360 }, (_, x) => rows.some((y) => test(pixelAt(frame, x, y)))).filter(Boolean)
      .length;
  expect(holds([305, 320, 335], ([r, g, b]) => Math.min(r, g, b) > 235)).toBeGreaterThan(80);
  expect(holds([40, 70, 100, 120], ([r, g]) => r > 200 && g < 60)).toBeGreaterThan(30);
});
