import fc from 'fast-check';
import { formatClock, parseClock } from './clock';
import { lineLoad, scriptOf, splitUnits, splitWords } from './units';

test.each([
  ['ශ්‍රී', 'ශ්‍රී'],
  ['ලංකා', 'ලං|කා'],
  ['ආචාර්‍ය්‍ය', 'ආ|චා|ර්‍ය්‍ය'],
  ['බුද\u200D්ධ', 'බු|ද\u200D්ධ'],
  ['කරන්න', 'ක|ර|න්|න'],
  ['Tvඑක', 'T|v|එ|ක'],
  ['e\u0301👨‍👩‍👧🇱🇰👍🏽❤️', 'e\u0301|👨‍👩‍👧|🇱🇰|👍🏽|❤️'],
])('%s has the units %s', (text, units) => {
  expect(splitUnits(text).join('|')).toBe(units);
});

test('units put together give the text back', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => splitUnits(text).join('') === text));
});

test('a line holds 32 Sinhala units, 42 other characters, or half of each', () => {
  expect(lineLoad('ක්‍රී'.repeat(32))).toBe(1);
  expect(lineLoad('a'.repeat(42))).toBe(1);
  expect(lineLoad('කා'.repeat(16) + 'a'.repeat(21))).toBe(1);
});

test('words part at any space and never at a joiner', () => {
  expect(splitWords(' ශ්‍රී\u00A0ලංකා\n\tphone\0 \u200B ')).toEqual(['ශ්‍රී', 'ලංකා', 'phone']);
  expect(['videoඑක', 'video', '25'].map(scriptOf)).toEqual(['sinhala', 'latin', 'latin']);
});

test('a time that is shown can be typed back', () => {
  fc.assert(fc.property(fc.nat(3_600_000), (timeMs) => parseClock(formatClock(timeMs)) === timeMs));
  expect(['62.5', '1:02,5', '0:01:02.500'].map(parseClock)).toEqual([62_500, 62_500, 62_500]);
  expect(['', '-1', '1:60', '1.2.3', 'abc', '1e3'].map(parseClock)).toEqual(Array(6).fill(null));
});

test('a Tamil unit is a letter with its signs, and a line holds 28', () => {
  expect(splitUnits('ஸ்ரீகொழும்புக்ஷே')).toEqual(['ஸ்ரீ', 'கொ', 'ழு', 'ம்', 'பு', 'க்ஷே']);
  expect(lineLoad('கொ'.repeat(28))).toBe(1);
});
