import fc from 'fast-check';
import { SOUNDS } from './sounds';
import { spellNumbers } from '../../spokenNumbers';
import { createPronouncer } from './pronounce';

const pronounce = (...texts) => createPronouncer(texts)(0);
const soundsOf = (...texts) =>
  pronounce(...texts)
    .phones.map(({ sound }) => SOUNDS[sound].name)
    .join(' ');

test.each([
  ['phone', 'f ao n'],
  ['Knives,', 'n aa ih v z'],
  ['nation', 'n eh iy sh ax n'],
  ['café', soundsOf('cafe')],
  ['TV', 'closure t iy v iy'],
  ['ummm', 'ah m'],
  ['මම', 'm ah m ax'],
  ['ශ්‍රී', 'sh r iy'],
  ['අක්කා', 'ah closure closure k aa'],
  ['හඳ', 'h ah n d ax'],
  ['phoneඑක', 'f ao n eh closure k ax'],
])('%s sounds like %s', (text, sounds) => expect(soundsOf(text)).toBe(sounds));

test('Sinhala vowel signs sound the same composed or decomposed, and long ones last longer', () => {
  expect(pronounce('කෝච්චියේ'.normalize('NFD'))).toEqual(pronounce('කෝච්චියේ'));
  expect(pronounce('කේ').ms).toBeGreaterThan(pronounce('කෙ').ms);
});

test.each([
  ['1,250', 'en', 'one thousand two hundred fifty'],
  ['1998', 'en', 'nineteen ninety eight'],
  ['3.05%', 'en', 'three point zero five percent'],
  ['077', 'en', 'zero seven seven'],
  ['2025', 'si', 'දෙදහස් විසි පහ'],
  ['350', 'si', 'තුන්සිය පනස්'],
])('%s is said in %s as %s', (text, language, said) => {
  expect(spellNumbers(text, language).trim().replace(/ +/g, ' ')).toBe(said);
});

test('a number takes the language of its neighbours', () => {
  expect(soundsOf('5', 'ක්')).toBe(soundsOf('පහ'));
  expect(soundsOf('5', 'books')).toBe(soundsOf('five'));
});

test('punctuation is silent, and an unknown script is spoken but has no known sounds', () => {
  expect(pronounce('—')).toMatchObject({ spoken: false, ms: 0, endsPhrase: true });
  expect(pronounce('வணக்கம்')).toMatchObject({ spoken: true, phones: [] });
});

test('every run of Latin or Sinhala letters has sounds of known kinds and real lengths', () => {
  const letters = fc.oneof(
    fc.stringMatching(/^[a-zA-Z0-9]{1,80}$/),
    fc.stringMatching(/^[ක-න][\u0dcf-\u0dd4\u0d9a-\u0db1]{0,9}$/),
  );
  fc.assert(
    fc.property(letters, (text) => {
      const { phones, ms } = pronounce(text);
      expect(ms).toBeGreaterThan(0);
      expect(phones.every((phone) => SOUNDS[phone.sound] && phone.ms > 0)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
