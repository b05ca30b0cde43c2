import { en } from './en';
import { si } from './si';

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const blanksOf = (messages) =>
  Object.fromEntries(
    flatten(messages).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

test('Sinhala has every English message, with the same blanks', () => {
  expect(blanksOf(si)).toEqual(blanksOf(en));
});

test('no sentence is left in English', () => {
  const untranslated = flatten(si).filter(
    ([key, text]) =>
      key !== 'scripts.samples.english' && /([a-z]{2,} ){2}/.test(text) && !/\p{Script=Sinhala}/u.test(text),
  );
  expect(untranslated).toEqual([]);
});

test('Sinhala keeps to the vocabulary in LOOK.md', () => {
  const bookish =
    /යතුර|පිටපත|ව්‍යාපෘති|මෝස්තර|අපනයන|සුරකි|සුරැක|ගොනු|යෙදුම|ඡායාරූප|පිවිස|බෙදාග|ඔයා|උපසිරැසි|සැකසුම්|උපාංග|ගිණුම/;
  expect(flatten(si).filter(([, text]) => bookish.test(text))).toEqual([]);
});
