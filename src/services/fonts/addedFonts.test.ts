import { openTypeface } from '@/rendering/renderer';
import { differing, inkOf } from '@/rendering/testing/pictures';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { loadNodeSkia } from '../../../tools/skia/nodeRenderer';
import {
  englishFont,
  misspellingFont,
  remapped,
  renamed,
  sinhalaFont,
  tableOf,
  variableFont,
} from './testing/fontFiles';
import { drawn, file, fromDisk, open, ownFonts } from './testing/library';

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = CAPITALS + CAPITALS.toLowerCase();
const BARE = { outline: null, shadow: undefined, highlight: null, background: '#000000' };

/** The font with only these keys, each showing the glyph of the character at its place in `shown`. */
async function keyed(font, keys, shown = keys) {
  const glyphs = openTypeface(await loadNodeSkia(), font).getGlyphIDs(shown);
  return remapped(
    font,
    [...keys].map((key, at) => [key, glyphs[at]]),
  );
}
const legacySinhala = () => keyed(sinhalaFont(), LETTERS, 'අඉඋඑඔකඛගඝචඡජටඨඩණතථදධනපඵබභම'.repeat(2));

async function withFont(bytes, script) {
  const { library, disk } = await open();
  return { library, disk, ...(await library.add(file(await bytes), script)) };
}

test('a font with only capitals draws every word in its capitals', async () => {
  const { library, id } = await withFont(keyed(englishFont(), CAPITALS));
  expect(differing(await drawn(library, id, 'Hello'), await drawn(library, id, 'HELLO'))).toBe(0);
});

test('a word with a letter that the font lacks is drawn whole in the fallback', async () => {
  const { library, id } = await withFont(keyed(englishFont(), LETTERS));
  expect(differing(await drawn(library, id, 'café'), await drawn(library, 'inter', 'café'))).toBe(0);
});

test('digits that a font leaves blank come from the fallback', async () => {
  const { library, id } = await withFont(
    keyed(englishFont(), `${LETTERS}0123456789`, LETTERS + ' '.repeat(10)),
  );
  expect(differing(await drawn(library, id, '2500'), await drawn(library, 'inter', '2500'))).toBe(0);
});

test('a variable font whose default is a hairline has most of the ink of its bold', async () => {
  const { library, id } = await withFont(variableFont());
  const ink = async (fontId) => inkOf(await drawn(library, fontId, 'Hello', BARE), (red) => red > 128).count;
  expect((await ink(id)) / (await ink('montserrat'))).toBeGreaterThan(0.5);
});

test('a removed font returns to its projects when it is added again, after a restart too', async () => {
  const { library, disk, id } = await withFont(englishFont());
  const [before, edition] = [await drawn(library, id), library.editionOf(id)];
  await library.remove(id);
  expect([library.editionOf(id), library.nameOf(id), ownFonts(library)]).toEqual([
    undefined,
    'Courier Prime Italic',
    [],
  ]);

  const { library: restarted } = await open(memoryWorkspace(disk));
  await restarted.add(file(englishFont(), 'another name.ttf'));
  expect([differing(await drawn(restarted, id), before), restarted.editionOf(id)]).toEqual([0, edition]);
});

test('another file of the same name takes its place, as a new edition', async () => {
  const { library, id } = await withFont(englishFont());
  const [before, edition] = [await drawn(library, id), library.editionOf(id)];
  await library.remove(id);
  await library.add(file(await keyed(englishFont(), CAPITALS)));
  expect(library.editionOf(id)).not.toBe(edition);
  expect(differing(await drawn(library, id), before)).toBeGreaterThan(100);
});

test('a Sinhala font draws Sinhala words, and falls back to Noto Sans Sinhala once removed', async () => {
  const { library, id, script } = await withFont(sinhalaFont(), 'sinhala');
  const inFont = (sinhalaFontId) => drawn(library, 'inter', 'ලංකා', { sinhalaFontId });
  expect(differing(await inFont(id), await inFont('noto-sans-sinhala'), 64)).toBeGreaterThan(200);
  await library.remove(id);
  expect([script, library.familyOf(id)]).toEqual(['sinhala', 'Noto Sans Sinhala']);
});

function unshaped() {
  const font = sinhalaFont();
  tableOf(font, 'GSUB').fill(0);
  return font;
}
const dingbats = async () =>
  keyed(Buffer.from(await fromDisk('symbols')), LETTERS, '✁✂✃✄✆✇✈✉✍✎✏✐✑✒✓✕✗✙✚✛✜✝✞✟✠✡'.repeat(2));
const namedFm = async () => renamed(await legacySinhala(), 'Abhaya L', 'FMAbhaya');

test.each([
  ['pictures on the keys A to Z', 'latin', dingbats, { code: 'fonts.errors.pictures' }],
  ['Sinhala on the keys A to Z', 'latin', legacySinhala, { code: 'fonts.errors.pictures' }],
  ['an FM font', 'latin', namedFm, { code: 'fonts.errors.legacy' }],
  ['an FM font', 'sinhala', namedFm, { code: 'fonts.errors.legacy' }],
  ['an English font', 'sinhala', englishFont, { code: 'fonts.errors.notSinhala' }],
  ['a font that cannot join letters', 'sinhala', unshaped, { code: 'fonts.errors.misspells' }],
  ['a font that loses the long o', 'sinhala', misspellingFont, { params: { first: 'කො', second: 'කෝ' } }],
])('refuses %s as a %s font, and stores nothing', async (_, script, bytes, error) => {
  const { library, disk } = await open();
  await expect(library.add(file(await bytes()), script)).rejects.toMatchObject(error);
  expect([disk.files.size, disk.records.size]).toEqual([0, 0]);
});
