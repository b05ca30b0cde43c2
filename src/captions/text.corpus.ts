import { readFileSync } from 'node:fs';
import { write } from '@/services/subtitles/testing/write';
import { createCaptions } from './create';
import { readSubtitles, SUBTITLE_FORMATS } from './subtitles';
import { lineFaults, spoken, textsOf, timingFaults } from './testing/captions';
import { splitUnits, splitWords } from './units';

const rows = (path) =>
  readFileSync(`../shared/data/text/${path}`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));

const sentences = rows('sinhala-sentences/prompts.tsv').map(([, text]) => splitWords(text));
const speech = (msPerUnit, pauseMs) =>
  spoken(
    sentences.flatMap((words) =>
      words.map((word, at) => [word, msPerUnit * splitUnits(word).length, at ? 0 : pauseMs]),
    ),
  );

test.each(rows('sinhala-hard-words.tsv').slice(1))('%s splits into its listed units', (...row) => {
  expect(splitUnits(row[0]).join('|')).toBe(row[5]);
});

test('no unit of a real sentence starts with a sign or a joiner', () => {
  expect(
    sentences
      .flat()
      .flatMap(splitUnits)
      .filter((unit) => /^[\p{M}\u200D]/u.test(unit)),
  ).toEqual([]);
});

test.each([
  ['fast and breathless', 70, 0],
  ['with short pauses', 130, 300],
  ['slow, with long pauses', 260, 900],
])('real sentences spoken %s keep every line rule', (_, msPerUnit, pauseMs) => {
  const captions = createCaptions(speech(msPerUnit, pauseMs), {});
  expect([...timingFaults(captions), ...lineFaults(captions.segments)]).toEqual([]);
  expect(textsOf(captions).join(' ')).toBe(sentences.flat().join(' '));
});

test.each(SUBTITLE_FORMATS)('real sentences come back from %s letter for letter', async (format) => {
  const captions = createCaptions(speech(130, 500), {});
  const file = await write(captions, format);
  expect(textsOf(readSubtitles(Buffer.from(file)))).toEqual(textsOf(captions));
});
