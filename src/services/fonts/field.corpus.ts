import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_FONTS } from '@/captions/styles/fonts';
import { differing } from '@/rendering/testing/pictures';
import { drawn, file, open } from './testing/library';

const field = (name) => readFileSync(join(__dirname, '../../../../shared/data/field', name));
const cuesOf = (name) => [...`${field(name)}`.matchAll(/-->.*\r?\n(.+)/g)].map(([, text]) => text);

test('the long o and its misspelling differ in every Sinhala font', async () => {
  const { library } = await open();
  const [right, wrong] = cuesOf('long-o.srt');
  for (const { id } of BUNDLED_FONTS.filter(({ script }) => script === 'sinhala')) {
    const [one, other] = await Promise.all(
      [right, wrong].map((text) => drawn(library, 'inter', text, { sinhalaFontId: id })),
    );
    expect([id, differing(one, other, 64) > 30]).toEqual([id, true]);
  }
});

test('fonts with only capitals or with blank digits draw whole words', async () => {
  const { library } = await open();
  const caps = await library.add(file(field('CapsOnly.ttf')));
  const trial = await library.add(file(field('BlankDigits.ttf')));
  expect(differing(await drawn(library, caps.id, 'Hello'), await drawn(library, caps.id, 'HELLO'))).toBe(0);
  expect(differing(await drawn(library, trial.id, '2500'), await drawn(library, 'inter', '2500'))).toBe(0);
});
