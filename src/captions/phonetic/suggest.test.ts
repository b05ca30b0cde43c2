import fc from 'fast-check';
import { createSuggester, latinWordBefore } from './suggest';

const suggest = createSuggester([]);

test.each([
  ['kohomada', 'කොහොමද'],
  ['Ayubowan', 'ආයුබෝවන්'],
  ['sthuthiyi', 'ස්තූතියි'],
  ['hondai', 'හොඳයි'],
  ['lankawa', 'ලංකාව'],
  ['sri', 'ශ්‍රී'],
  ['sinhala', 'සිංහල'],
  ['kolamba', 'කොළඹ'],
  ['karanawa', 'කරනවා'],
  ['balanna', 'බලන්න'],
  ['prashnaya', 'ප්‍රශ්නය'],
  ['vidyaava', 'විද්‍යාව'],
  ['ekak', 'එකක්'],
  ['mama', 'මම'],
  ['denna', 'දෙන්න'],
  ['kemathi', 'කැමති'],
  ['kamathida', 'කැමතිද'],
  ['krushi', 'කෘෂි'],
  ['mrugaya', 'මෘගය'],
  ['waidyawaraya', 'වෛද්‍යවරයා'],
])('%s offers %s first', (typed, word) => {
  expect(suggest(typed)[0]).toBe(word);
});

test("the project's own words come before spellings made by rule", () => {
  expect(suggest('katunayaka')[0]).not.toBe('කටුනායක');
  expect(createSuggester(['කටුනායක,'])('katunayaka')[0]).toBe('කටුනායක');
});

test('any Latin word gets distinct suggestions in Sinhala letters alone', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{1,30}$/), (typed) => {
      const offered = suggest(typed);
      expect(offered.length).toBeGreaterThan(0);
      expect(new Set(offered).size).toBe(offered.length);
      for (const word of offered) expect(word).toMatch(/^[\u0D80-\u0DFF\u200D]+$/);
    }),
  );
});

test('only the Latin word that ends at the caret is looked up', () => {
  expect(latinWordBefore('ඔයා kohomada', 12)).toBe('kohomada');
  expect(latinWordBefore('phone eka hari', 9)).toBe('eka');
  expect(latinWordBefore('phone eka', 3)).toBe('');
  expect(suggest('කොහොමද')).toEqual([]);
});
