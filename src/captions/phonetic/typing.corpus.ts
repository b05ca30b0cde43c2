import { readFileSync } from 'node:fs';
import { romanise } from '../tracks/singlish';
import { createSuggester } from './suggest';

const sentences = readFileSync('../shared/data/text/sinhala-sentences/prompts.tsv', 'utf8')
  .trim()
  .split('\n');
// The rules were tuned on the even lines.
const words = sentences
  .filter((_, line) => line % 2 === 1)
  .flatMap((line) => line.match(/[\u0D80-\u0DFF\u200D]+/g) ?? []);

const HABITS = {
  'as in a chat': romanise,
  'with e for ැ and v for ව': (word) =>
    romanise(word.replace(/[ැෑ]/g, 'ෙ').replace(/[ඇඈ]/g, 'එ')).replaceAll('w', 'v'),
};

test.each(Object.entries(HABITS))(
  'words typed %s are offered, with nothing known of the project',
  (name, type) => {
    const suggest = createSuggester([]);
    const places = words.map((word) => suggest(type(word)).indexOf(word.normalize()));
    const share = (most) => places.filter((place) => place >= 0 && place < most).length / words.length;
    console.log(
      `${name}: first ${share(1).toFixed(3)}, among four ${share(4).toFixed(3)}, of ${words.length} words`,
    );
    expect(share(1)).toBeGreaterThan(0.55);
    expect(share(4)).toBeGreaterThan(0.8);
  },
);
