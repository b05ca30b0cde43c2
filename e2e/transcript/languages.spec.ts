import { readFileSync } from 'node:fs';
import { parseSync } from 'subtitle';
import { layersOf } from '@/captions/layers';
import { lookOf, textOf } from '@/captions/model';
import { drawCaption } from '@/rendering/draw';
import { frameAt } from '../../tests/support/frames';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import {
  button,
  choice,
  download,
  expect,
  openSample,
  pickFiles,
  startAsNewUser,
  storedCaptions,
  test,
} from '../support/app';
import { burnAndSave } from '../support/exportScreen';
import { field, row } from '../support/transcript';

const translations = (page) => page.getByTestId('translation-row');
const track = (page, id) => page.getByTestId(`track-${id}`);

async function translate(page, into, id, { agree = false } = {}) {
  await button(page, `Translate into ${into}`).click();
  if (agree) await button(page, 'Agree and send').click();
  await expect(track(page, id)).toContainText('Up to date');
}

async function openLanguages(page, key = true) {
  const google = await startAsNewUser(page, { key });
  const projectId = await openSample(page);
  await page.goto(`/projects/${projectId}/transcript`);
  await button(page, 'Languages').click();
  return google;
}

/** Taps a control that saves several files, and gives their text by name. */
async function downloadAll(page, control, count) {
  const files = [];
  page.on('download', (file) => files.push(file));
  await control.click();
  await expect.poll(() => files.length).toBe(count);
  const read = async (file) => [file.suggestedFilename(), readFileSync(await file.path(), 'utf8')];
  return Object.fromEntries(await Promise.all(files.map(read)));
}

/** The share of the second line's white letters, as the renderer sets them, that a frame shows. */
async function secondLineIn(path, captions, timeMs) {
  const frame = frameAt(path, timeMs);
  const layers = layersOf(captions);
  const renderer = await loadNodeRenderer(captions);
  const line = layers.second.find(({ endMs }) => endMs > timeMs);
  const layout = renderer.layout(line, lookOf(layers, line), frame);
  const raster = renderer.createRaster(frame);
  raster.repaint({ x: 0, y: 0, ...frame }, (canvas) => drawCaption(renderer.Skia, canvas, layout, timeMs));
  const letters = [...raster.pixels.keys()].filter((at) => at % 4 === 0 && raster.pixels[at] > 250);
  return letters.filter((at) => Math.min(frame.rgba[at], frame.rgba[at + 2]) > 190).length / letters.length;
}

test('a mixed clip exports with English under it, and as three subtitle files', async ({ page }) => {
  const google = await openLanguages(page);
  await button(page, 'Translate into English').click();
  await button(page, 'Cancel').click();
  expect(await google.generations()).toHaveLength(1);

  await translate(page, 'English', 'en', { agree: true });
  await translate(page, 'Tamil', 'ta');
  await page.getByRole('radiogroup', { name: 'Second line' }).getByRole('radio', { name: 'English' }).click();
  await button(page, 'Read and edit translations').click();
  await expect(translations(page).first()).toContainText('Today we are looking at the new phone.');

  await translations(page).first().click();
  await field(page, 'Translation').fill('Today: the new phone.');
  await button(page, 'Done').click();
  await row(page, 'camera').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await field(page, 'Caption text').fill('මේකේ camera quality නම් නියමයි.');
  await expect(translations(page).filter({ hasText: 'Out of date' })).toHaveCount(2);
  const say = (text) => ({
    fault: 'say',
    times: 1,
    text: JSON.stringify([{ id: 1, begins: 'මේකේ camera quality', text }]),
  });
  await google.fail(say('Its camera is superb.'), say('இதன் கேமரா அருமை.'));
  await button(page, 'Refresh translations (2)').click();
  await expect(translations(page).filter({ hasText: 'இதன் கேமரா அருமை.' })).toBeVisible();
  expect(await google.generations()).toHaveLength(5);

  await button(page, 'Continue to editor').click();
  await button(page, 'Export').click();
  const video = await burnAndSave(page);
  const captions = await storedCaptions(page, /projects\/([^/]+)/.exec(page.url())[1]);
  expect(textOf(layersOf(captions).second[1])).toBe('Its camera is superb.');
  expect(await secondLineIn(video.path, captions, 4000)).toBeGreaterThan(0.9);

  await choice(page, 'SRT').click();
  const files = await downloadAll(page, button(page, 'Export all languages'), 3);
  const cuesOf = (code) =>
    parseSync(Object.entries(files).find(([name]) => name.endsWith(`.${code}.srt`))[1]).map(
      ({ data }) => data,
    );
  const [si, en, ta] = ['si', 'en', 'ta'].map(cuesOf);
  expect([si, en, ta].map((cues) => cues[1].text)).toEqual([
    'මේකේ camera quality නම් නියමයි.',
    'Its camera is superb.',
    'இதன் கேமரா அருமை.',
  ]);
  expect(en[0].text).toBe('Today: the new phone.');
  for (const cues of [en, ta])
    expect(cues.map(({ start, end }) => [start, end])).toEqual(si.map(({ start, end }) => [start, end]));

  await button(page, 'Plain text').click();
  const plain = await download(page, page.getByRole('dialog').getByRole('button', { name: 'Save' }));
  expect(readFileSync(plain.path, 'utf8')).toMatch(
    /^1\. 0:00\.\d\d – 0:02\.\d\d\nඅද අපි .*\nToday: the new phone\.\n\n2\./,
  );
});

test('a translation carries on after a reload', async ({ page }) => {
  const google = await openLanguages(page);
  await google.fail({ fault: 'hold', times: 1 });
  await button(page, 'Translate into Tamil').click();
  await button(page, 'Agree and send').click();
  await google.received(2);
  await page.reload();
  await expect(track(page, 'ta')).toContainText('Up to date');
});

test('without a key, a file becomes a track, and what it lacks shows as missing', async ({ page }) => {
  await openLanguages(page, false);
  const buffer = Buffer.from('1\n00:00:00,400 --> 00:00:02,600\nஇன்று புதிய போனைப் பார்ப்போம்.\n');
  await pickFiles(page, button(page, 'Import a translation'), {
    name: 'ta.srt',
    mimeType: 'text/plain',
    buffer,
  });
  await expect(track(page, 'ta')).toContainText('Sentences missing: 5.');
  await button(page, 'Read and edit translations').click();
  await expect(row(page, 'phone')).toBeVisible();
  await expect(translations(page).nth(0)).toContainText('இன்று புதிய');
  await expect(translations(page).nth(1)).toContainText('Not translated');
});
