import { picked, threeCaptions, withProject } from '../projects/testing/projects';
import { DEFAULT_LAYOUTS, layoutOf, withLayout } from '@/captions/layouts';
import { changeLook } from '@/captions/edits/look';
import { setRatio } from '@/captions/edits/shape';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { snapshot } from '../../../tests/storage/disks';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { cachePlan } from '../plan/testing/cachePlan';
import { importVideo } from '../projects/importVideo';
import { projectsOf } from '../projects/projects';
import { settingsOf } from '../settings/settings';
import { glossaryFor, kitsOf, withKit, withLookOf } from '.';
import { kitOfStyle } from './model';

const TALL = { durationMs: 4000, width: 1080, height: 1920, frameRate: 30, hasAudio: true };
const WIDE = { ...TALL, width: 1920, height: 1080 };
const preset = (id) => STYLE_PRESETS.find((style) => style.id === id);
const logoOf = (imageId) => ({ imageId, aspect: 1, corner: 'topRight', size: 0.2, opacity: 1 });
const LAYOUT = {
  position: { x: 0.4, y: 0.3 },
  box: { mode: 'fixed', width: 0.6, height: 0.2 },
  wordsPerCaption: 2,
};

function branded(layout = LAYOUT) {
  const captions = withLayout(threeCaptions(), layout);
  const title = { id: 't', text: 'Sale', startMs: 0, endMs: 900, position: { x: 0.5, y: 0.2 }, scale: 1 };
  return {
    ...captions,
    look: { ...captions.look, style: { ...preset('pill'), highlight: '#cc0000' } },
    titles: [{ ...title, preset: 'price', color: '#00aa00' }],
    logo: logoOf('client'),
  };
}

async function newProject(workspace, video, kitId?) {
  const { id } = await importVideo(workspace, picked('next'), { languageMode: 'si', video, kitId });
  return { id, captions: await projectsOf(workspace).readCaptions(id) };
}

test("a second video gets a client's whole look from one choice, and keeps it when the kit goes", async () => {
  const workspace = memoryWorkspace();
  const kit = await kitsOf(workspace).add('Client', { captions: branded(), video: TALL });
  const { id } = await newProject(workspace, TALL, kit.id);
  await kitsOf(workspace).records.remove(kit.id);
  const captions = await projectsOf(memoryWorkspace(snapshot(workspace.disk))).readCaptions(id);
  expect([layoutOf(captions), captions.logo]).toEqual([LAYOUT, logoOf('client')]);
  expect(captions.look.style).toMatchObject({ highlight: '#cc0000', highlightShape: 'pill' });
  expect(kit.title).toEqual({ preset: 'price', color: '#00aa00' });
  expect(kit.colours).toEqual(expect.arrayContaining(['#cc0000', '#00aa00']));
});

test('in another aspect a kit keeps what was chosen, until it is saved from that aspect too', async () => {
  const chosen = { ...DEFAULT_LAYOUTS.portrait, wordsPerCaption: 1 };
  const kit = await kitsOf(memoryWorkspace()).add('Client', { captions: branded(chosen), video: TALL });
  const layoutIn = (each, video) => layoutOf(withKit(threeCaptions(), each, video));
  expect(layoutIn(kit, WIDE)).toEqual({ ...DEFAULT_LAYOUTS.landscape, wordsPerCaption: 1 });
  const both = withLookOf(kit, branded(), WIDE);
  expect([layoutIn(both, TALL), layoutIn(both, WIDE)]).toEqual([chosen, LAYOUT]);
});

test("one client's logo does not stay under another's kit, but the project's own does", async () => {
  const first = await kitsOf(memoryWorkspace()).add('A', { captions: branded(), video: TALL });
  const second = await kitsOf(memoryWorkspace()).add('B');
  expect(withKit(branded(), second, TALL, first).logo).toBeUndefined();
  expect(withKit({ ...branded(), logo: logoOf('own') }, second, TALL, first).logo).toEqual(logoOf('own'));
});

test('a second kit needs Pro, a used name is refused, and saved styles are all kept', async () => {
  const { disk } = memoryWorkspace();
  for (const id of 'ab')
    disk.records.set(
      `styles/${id}`,
      JSON.stringify({ version: 1, data: { ...preset('neon'), id, name: id } }),
    );
  const free = kitsOf(memoryWorkspace(disk));
  await expect(free.add('c')).rejects.toMatchObject({ code: 'kits.needsPro' });
  const applied = withKit(branded(), free.find('b'), TALL);
  expect([applied.look.style.shadow, layoutOf(applied)]).toEqual([preset('neon').shadow, LAYOUT]);

  const workspace = memoryWorkspace(disk);
  await cachePlan(workspace, { isPro: true });
  await expect(kitsOf(workspace).add(' A')).rejects.toMatchObject({ code: 'kits.errors.nameUsed' });
  await kitsOf(workspace).add('c');
  expect(kitsOf(workspace).records.get().items.size).toBe(3);
});

test("a kit's glossary comes before the account's, and its spelling wins", async () => {
  const workspace = memoryWorkspace();
  const kits = kitsOf(workspace);
  const kit = await kits.add('Client');
  await kits.voiceOf(kit.id).update((voice) => ({ ...voice, glossary: 'DIALOG, කීල්ස්\n\nPickMe' }));
  await settingsOf(workspace).update((was) => ({ ...was, glossary: ['Dialog', 'Kandy'] }));
  expect(await glossaryFor(workspace, { kitId: kit.id })).toEqual(['DIALOG', 'කීල්ස්', 'PickMe', 'Kandy']);
  expect(await glossaryFor(workspace, { kitId: 'deleted' })).toEqual(['Dialog', 'Kandy']);
});

test('a new project starts with the look last used for its aspect, and older ones keep theirs', async () => {
  const { workspace, openTab } = await withProject();
  const older = await newProject(workspace, TALL);
  const session = await openTab();
  session.edit(() => ({ ...branded(), look: { ...branded().look, style: preset('keywords') } }));
  await session.flush();

  const restarted = memoryWorkspace(snapshot(workspace.disk));
  const [tall, wide] = [await newProject(restarted, TALL), await newProject(restarted, WIDE)];
  expect(tall.captions).toMatchObject({ look: { style: { id: 'keywords', smart: null } } });
  expect([layoutOf(tall.captions), tall.captions.logo]).toEqual([LAYOUT, undefined]);
  expect([layoutOf(wide.captions), wide.captions.look.style.id]).toEqual([
    DEFAULT_LAYOUTS.landscape,
    'classic',
  ]);
  expect(layoutOf(await projectsOf(restarted).readCaptions(older.id))).toEqual(DEFAULT_LAYOUTS.portrait);
});

test('a landscape video that is cut to 9:16 takes the portrait defaults', () => {
  const wide = withLayout(threeCaptions(), DEFAULT_LAYOUTS.landscape);
  const tall = setRatio(wide, WIDE, '9:16');
  expect(layoutOf(tall)).toEqual(DEFAULT_LAYOUTS.portrait);
  expect(setRatio(tall, WIDE, null)).toEqual(wide);
});

test('a caption with only a colour of its own takes the rest of a kit, as it does of any style', () => {
  const captions = threeCaptions();
  const tinted = changeLook(captions, captions.segments[0].id, 'style', (own) => ({
    ...own,
    color: '#00ff00',
  }));
  const { segments } = withKit(tinted, kitOfStyle(preset('pill')), TALL);
  expect(segments[0].look.style).toEqual({ ...preset('pill'), color: '#00ff00' });
});
