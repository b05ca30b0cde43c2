import fc from 'fast-check';
import { learnPace, samplePace, speakingMs, USUAL_PACE } from './pace';
import { countSyllables, numeralSyllables } from './syllables';

const spoken = (text, { wordMs, gapMs = 0, times = 20 }) =>
  Array.from({ length: times }, () => text.split(' '))
    .flat()
    .map((word, at) => ({
      text: word,
      startMs: at * (wordMs + gapMs),
      endMs: at * (wordMs + gapMs) + wordMs,
    }));

describe('syllables', () => {
  test.each([
    ['මම', 2],
    ['යනවා', 3],
    ['අම්මා', 2],
    ['ශ්‍රී', 1],
    ['ලංකාව', 3],
    ['ප්‍රශ්න', 2],
    ['අවශ්‍ය', 3],
    ['ලස්සනයි', 3],
    ['කවුද', 2],
    ['කොළඹ'.normalize('NFD'), 3],
    ['හෝ'.normalize('NFD'), 1],
  ])('%s has %i', (word, sinhala) => expect(countSyllables(word)).toEqual({ sinhala, latin: 0 }));

  test.each([
    ['7', 'latin', 2],
    ['2,500', 'latin', 6],
    ['1998', 'latin', 5],
    ['4.5', 'latin', 3],
    ['20%', 'latin', 4],
    ['0771234567', 'latin', 14],
    ['25', 'sinhala', 4],
    ['200,000', 'sinhala', 4],
  ])('%s in %s has %i', (numeral, language, count) =>
    expect(numeralSyllables(numeral, language)).toBe(count),
  );

  test('a heavy English syllable outlasts a light one, and initials are spelt out', () => {
    const weight = (word) => countSyllables(word).latin;
    expect(weight('strength')).toBeGreaterThan(2 * weight('a'));
    expect(weight('USB')).toBe(3);
  });

  test('digits are read in the language around them, and a mixed word counts in both', () => {
    expect(countSyllables('රු. 25')).toEqual({ sinhala: 7, latin: 0 });
    expect(countSyllables('Rs. 25')).toEqual({ sinhala: 0, latin: 5 });
    expect(countSyllables('phoneඑක')).toEqual({ sinhala: 2, latin: countSyllables('phone').latin });
  });

  test('any text has a finite length, and more text is never shorter', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[0-9,.%a-z \u0D80-\u0DFF]{0,60}$/),
    );
    fc.assert(
      fc.property(text, (some) => {
        const ms = speakingMs(some, USUAL_PACE);
        return Number.isFinite(ms) && ms >= 0 && speakingMs(`${some} more`, USUAL_PACE) > ms;
      }),
    );
  });
});

describe('pace', () => {
  test('is the usual one until there is enough speech', () => {
    expect(learnPace([])).toBe(USUAL_PACE);
    expect(learnPace([samplePace(spoken('මම', { wordMs: 900, times: 3 }))])).toBe(USUAL_PACE);
  });

  test('predicts the speech that it was learned from, pauses included', () => {
    const words = spoken('මම ගෙදර යනවා', { wordMs: 500, gapMs: 150 });
    const predicted = speakingMs(words.map((word) => word.text).join(' '), learnPace([samplePace(words)]));
    expect(predicted / words.at(-1).endMs).toBeCloseTo(1, 2);
  });

  test('carries a slow speaker over to a language not yet heard, and tells the two apart once it is', () => {
    const slowSinhala = samplePace(spoken('මම ගෙදර යනවා', { wordMs: 700, times: 100 }));
    const fastEnglish = samplePace(spoken('going home today', { wordMs: 300, times: 100 }));
    expect(learnPace([slowSinhala]).latin).toBeLessThan(USUAL_PACE.latin);
    const both = learnPace([slowSinhala, fastEnglish]);
    expect(both.latin).toBeGreaterThan(USUAL_PACE.latin);
    expect(both.sinhala).toBeLessThan(USUAL_PACE.sinhala);
  });

  test('is not dragged down by a minute without speech', () => {
    const words = spoken('මම ගෙදර යනවා', { wordMs: 500, times: 40 });
    const late = (word) => ({ ...word, startMs: word.startMs + 60_000, endMs: word.endMs + 60_000 });
    const parted = [...words.slice(0, 60), ...words.slice(60).map(late)];
    expect(learnPace([samplePace(parted)]).sinhala / learnPace([samplePace(words)]).sinhala).toBeGreaterThan(
      0.97,
    );
  });
});
