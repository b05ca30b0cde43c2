import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countSyllables } from '@/captions/speaking/syllables';
import { atLearnedPace, scoreHalves } from '@/captions/speaking/testing/halves';
import { blankInvented } from './writing/invented';
import { languageFault } from './writing/language';
import { cleanSpoken } from './writing/spoken';

const sentences = readFileSync(
  join(__dirname, '../../../../shared/data/text/sinhala-sentences/prompts.tsv'),
  'utf8',
)
  .trim()
  .split('\n')
  .map((line) => line.split('\t')[1].trim().replace(/ +/g, ' '));

test('a pace learned from half of a read clip gives the other half within 10% at the median', () => {
  expect(scoreHalves(atLearnedPace).median).toBeLessThanOrEqual(0.1);
});

test('real Sinhala sentences come through the repairs unchanged, as Sinhala, with syllables to count', () => {
  const censor = blankInvented('', 'formal');
  expect(sentences.length).toBeGreaterThan(2000);
  expect(sentences.filter((text) => censor(cleanSpoken(text).spoken) !== text)).toEqual([]);
  expect(sentences.filter((text) => languageFault(text, 'formal'))).toEqual([]);
  expect(sentences.filter((text) => countSyllables(text).sinhala < text.split(' ').length)).toEqual([]);
});
