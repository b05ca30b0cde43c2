import fc from 'fast-check';
import { layersOf } from '@/captions/layers';
import { planSprites } from '@/rendering/sprites';
import { differing, PORTRAIT } from '@/rendering/testing/pictures';
import { AppError } from '@/utils/errors';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { englishFont, iconFont, sinhalaFont, tableOf, webFont } from './testing/fontFiles';
import { captionsIn, drawn, file, fromDisk, open, ownFonts } from './testing/library';

function damaged(change) {
  const font = englishFont();
  change(font);
  return font;
}

it('adds an English font, draws with it, and still has it after a restart', async () => {
  const { library, disk } = await open();
  const font = await library.add(file(englishFont()));
  expect(font).toMatchObject({ name: 'Courier Prime Italic', family: 'Courier Prime', script: 'latin' });
  const picture = await drawn(library, font.id);
  expect(differing(picture, await drawn(library, 'inter'), 64)).toBeGreaterThan(500);

  const { library: restarted } = await open(memoryWorkspace(disk));
  expect(ownFonts(restarted)).toEqual([font]);
  expect(differing(await drawn(restarted, font.id), picture)).toBe(0);
});

it('falls back to Inter when a font in use is removed, and frees its file', async () => {
  const { library, disk } = await open();
  const { id } = await library.add(file(englishFont()));
  await drawn(library, id);
  await library.remove(id);
  expect([library.familyOf(id), disk.files.size]).toEqual(['Inter', 0]);
  expect(differing(await drawn(library, id), await drawn(library, 'inter'))).toBe(0);
});

it.each([
  ['an empty file', 'notFont', () => Buffer.alloc(0)],
  ['text', 'notFont', () => Buffer.from('<html>Not found</html>')],
  ['a renamed web font', 'webFont', webFont],
  ['a collection', 'collection', () => damaged((font) => font.write('ttcf'))],
  ['half a font', 'damaged', () => englishFont().subarray(0, 30_000)],
  ['a font without its header', 'damaged', () => damaged((font) => tableOf(font, 'head').fill(0))],
  ['a font whose letters are blank', 'damaged', () => damaged((font) => tableOf(font, 'glyf').fill(0))],
  ['a font whose letters have no width', 'damaged', () => damaged((font) => tableOf(font, 'hmtx').fill(0))],
  ['a Sinhala font that has English letters too', 'sinhala', sinhalaFont],
  ['an icon font', 'notLatin', iconFont],
  ['a font over the limit', 'tooLarge', () => Buffer.concat([englishFont(), Buffer.alloc(20 * 2 ** 20)])],
])('refuses %s and stores nothing', async (_, cause, bytes) => {
  const { library, disk } = await open();
  await expect(library.add(file(bytes()))).rejects.toMatchObject({ code: `fonts.errors.${cause}` });
  expect([disk.files.size, disk.records.size]).toEqual([0, 0]);
});

it('adds a font once when it is picked twice at once', async () => {
  const { library } = await open();
  const results = await Promise.allSettled([
    library.add(file(englishFont())),
    library.add(file(englishFont())),
  ]);
  expect(results[1].reason.code).toBe('fonts.errors.alreadyAdded');
  expect(ownFonts(library)).toHaveLength(1);
});

it('names a nameless font after its file', async () => {
  const { library } = await open();
  const nameless = damaged((font) => tableOf(font, 'name').writeUInt16BE(0, 2));
  expect(await library.add(file(nameless, 'මගේ font.otf'))).toMatchObject({ name: 'මගේ font' });
});

it('reports a full disk and lists nothing new', async () => {
  const { library, disk } = await open();
  disk.full = true;
  await expect(library.add(file(englishFont()))).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  expect(ownFonts(library)).toEqual([]);
});

it('loads only the fonts in use, once, and tries again after a failure', async () => {
  const read = jest.fn(fromDisk).mockRejectedValueOnce(new Error('offline'));
  const { library } = await open(memoryWorkspace(), read);
  await expect(library.rendererFor(captionsIn('anton'))).rejects.toMatchObject({
    code: 'fonts.errors.unavailable',
    params: { name: 'Anton' },
  });
  (await library.rendererFor(captionsIn('anton'))).dispose();
  (await library.rendererFor(captionsIn('anton', 'hot 🔥'))).dispose();
  expect(read.mock.calls.flat()).toEqual(['anton', 'inter', 'noto-sans-sinhala', 'anton', 'twemoji']);
});

it('either refuses a corrupted font with a cause or exports with it', async () => {
  const { library } = await open();
  const anyDamage = fc.record({
    tag: fc.constantFrom(
      null,
      'head',
      'hhea',
      'maxp',
      'hmtx',
      'cmap',
      'loca',
      'glyf',
      'name',
      'OS/2',
      'GSUB',
    ),
    edits: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 40, size: 'max' }),
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(anyDamage, async ({ tag, edits }) => {
      const bytes = damaged((font) => {
        const part = tag ? tableOf(font, tag) : font.subarray(0, 300);
        for (const [at, value] of edits) part[at % part.length] = value;
      });
      const font = await library.add(file(bytes)).catch((error) => expect(error).toBeInstanceOf(AppError));
      outcomes.add(font ? 'added' : 'refused');
      if (!font) return;
      const captions = captionsIn(font.id, 'Hello jumping ලංකා');
      const renderer = await library.rendererFor(captions);
      const plan = planSprites(renderer, layersOf(captions), PORTRAIT);
      expect(plan.render(700).some((value) => value > 0)).toBe(true);
      plan.dispose();
      renderer.dispose();
      await library.remove(font.id);
    }),
    { numRuns: 60, seed: 7 },
  );
  expect(outcomes).toEqual(new Set(['added', 'refused']));
});
