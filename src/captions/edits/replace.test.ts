import { textOf } from '../model';
import { captionsOf, textsOf, timesOf, wordsOf } from '../testing/captions';
import * as edit from '.';

const captions = captionsOf(
  [
    ['ශ්‍රී', 1000, 1300],
    ['ලංකාව', 1300, 1900],
    ['phone', 2100, 2500],
  ],
  [
    ['එක', 2600, 3000],
    ['හොඳයි', 3000, 3600],
  ],
  [
    ['Phone,', 6000, 6500],
    ['phones', 6500, 7000],
  ],
);
const second = captions.segments[1];
const saying = (text) => captionsOf(text.split(' ').map((word, at) => [word, at * 300, (at + 1) * 300]));
const replaceIn = (said, text, replacement) => edit.replaceAll(said, { text, wholeWords: true }, replacement);

describe('replace all', () => {
  const replace = (text, replacement, wholeWords = true) =>
    edit.replaceAll(captions, { text, wholeWords }, replacement);

  test('an English name with a Sinhala ending is a whole word', () => {
    const said = captionsOf([
      ['Dialokඑකේ', 0, 500],
      ['Dialokට', 500, 900],
      ['Dialoks', 900, 1300],
    ]);
    const replaced = edit.replaceAll(said, { text: 'dialok', wholeWords: true }, 'Dialog');
    expect(textsOf(replaced)).toEqual(['Dialogඑකේ Dialogට Dialoks']);
  });

  test('finds whole words in any case, and keeps punctuation and times', () => {
    const replaced = replace('phone', 'iPhone');
    expect(textsOf(replaced)).toEqual(['ශ්‍රී ලංකාව iPhone', 'එක හොඳයි', 'iPhone, phones']);
    expect(timesOf(replaced).map(([, ...times]) => times)).toEqual(
      timesOf(captions).map(([, ...times]) => times),
    );
    expect(replaced.segments[1]).toBe(second);
  });

  test('finds parts of words on request, but never part of a Sinhala unit', () => {
    expect(textOf(replace('ලංකා', 'Lanka', false).segments[0])).toBe('ශ්‍රී Lankaව phone');
    for (const part of ['ල', 'ශ්', 'රී', 'ා']) expect(replace(part, 'x', false)).toBe(captions);
  });

  test('finds a conjunct typed without its joiner, across words', () => {
    expect(textsOf(replace('ශ්රී ලංකාව', 'Sri Lanka'))[0]).toBe('Sri Lanka phone');
  });

  test('takes both texts literally', () => {
    for (const text of ['.*', '(', '\\', '', ' ']) expect(replace(text, 'x', false)).toBe(captions);
    expect(textsOf(replace('එක', '$&'))[1]).toBe('$& හොඳයි');
  });
});

test.each([
  ["I can, she can't or can’t", 'can', 'could', "I could, she can't or can’t"],
  ['500 or 1,500 or 500.25 or 2.500', '500', '600', '600 or 1,500 or 500.25 or 2.500'],
  ['රු.500 500ක් Rs.500, 500.', '500', '600', 'රු.600 600ක් Rs.600, 600.'],
  ['10 at 10:30', '10', 'ten', 'ten at 10:30'],
  ["uh-oh 'oh' oh.lk", 'oh', 'ah', "uh-oh 'ah' oh.lk"],
  ["can't can", "can't", 'cannot', 'cannot can'],
])('whole words in %s', (said, text, replacement, expected) => {
  expect(textsOf(replaceIn(saying(said), text, replacement))).toEqual([expected]);
});

test.each([
  ['Well, um, yes', 'Well, yes'],
  ['Um, so we left', 'So we left'],
  ['Um, um... iPhone', 'iPhone'],
  ['that is all, um.', 'that is all.'],
  ['Yes. Um. Then no', 'Yes. Then no'],
  ['he said "um, no"', 'he said "no"'],
  ['he said "no, um"', 'he said "no"'],
  ['it is (um) fine', 'it is fine'],
  ['මේක um, හොඳයි um?', 'මේක හොඳයි?'],
  ['um-hum umbrella', 'um-hum umbrella'],
])('removing "um" from %s leaves no stray punctuation', (said, expected) => {
  expect(textsOf(replaceIn(saying(said), 'um', ''))).toEqual([expected]);
});

test('a caption that held only the removed word goes', () => {
  expect(replaceIn(saying('Um.'), 'um', '').segments).toEqual([]);
});

test('words keep their time and emphasis when only their punctuation, capital or neighbours change', () => {
  const said = saying('Um, buy this, um.');
  const [, buy, that] = wordsOf(said);
  buy.emphasis = that.emphasis = { color: '#ff0000' };
  expect(wordsOf(replaceIn(said, 'um', ''))).toEqual([
    { ...buy, text: 'Buy' },
    { ...that, text: 'this.' },
  ]);
  const retyped = edit.setSegmentText(said, said.segments[0].id, 'Um, please buy! this one, um.');
  expect(
    wordsOf(retyped)
      .filter((word) => word.emphasis)
      .map((word) => word.id),
  ).toEqual([buy.id, that.id]);
});
