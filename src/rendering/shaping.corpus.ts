import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { shapingFaults, SINHALA_FONT_IDS } from './testing/shaping';

const rowsOf = (file) =>
  readFileSync(join(__dirname, '../../../shared/data/text', file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));

// English letters inside a word are drawn by the English font, so they are left out here.
const hardWords = rowsOf('sinhala-hard-words.tsv')
  .slice(1)
  .map(([word]) => word.replace(/[a-z]/gi, ''));

const sentenceWords = rowsOf('sinhala-sentences/prompts.tsv').flatMap(([, sentence]) => sentence.split(' '));
const joinedWords = [
  ...new Set(sentenceWords.filter((word) => /^[\u0D80-\u0DFF]+(\u200D[\u0D80-\u0DFF]+)+$/.test(word))),
];

describe.each(SINHALA_FONT_IDS)('%s', (fontId) => {
  it('shapes the hard words', async () => {
    expect(hardWords.length).toBeGreaterThan(30);
    expect(await shapingFaults(fontId, hardWords)).toEqual([]);
  });

  it('shapes the joined words of real sentences', async () => {
    expect(joinedWords.length).toBeGreaterThan(50);
    expect(await shapingFaults(fontId, joinedWords.slice(0, 60))).toEqual([]);
  });
});
