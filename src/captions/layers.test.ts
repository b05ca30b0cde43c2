import fc from 'fast-check';
import { createCaptions } from './create';
import { setSegmentText, shiftAll } from './edits';
import { appearanceOf, layersOf, layersWithin } from './layers';
import { textOf } from './model';
import { anySpeech, captionsOf, hourOfCaptions, say, spoken } from './testing/captions';

const paged = (words, wordsPerCaption) => ({ ...createCaptions(words, {}), wordsPerCaption });
const pageTexts = (words, most) => layersOf(paged(words, most)).segments.map(textOf);

describe('words at once', () => {
  test('shows every word once, at its own time, and leaves no blank inside a caption', () => {
    fc.assert(
      fc.property(anySpeech, fc.integer({ min: 1, max: 4 }), (words, most) => {
        const captions = paged(words, most);
        const pages = layersOf(captions).segments;
        expect(pages.flatMap((page) => page.words)).toEqual(captions.segments.flatMap((each) => each.words));
        pages.forEach((page, index) => {
          const next = pages[index + 1];
          expect(page.words.length).toBeLessThanOrEqual(most);
          expect(page.words.slice(0, -1).filter(({ text }) => /[.?]$/.test(text))).toEqual([]);
          expect(page.startMs).toBeLessThanOrEqual(page.words[0].startMs);
          expect(page.endMs).toBeGreaterThanOrEqual(page.words.at(-1).endMs);
          if (next && next.startMs !== page.endMs) expect(next.startMs - page.endMs).toBeGreaterThan(250);
          if (next?.id === page.id) expect(next.startMs).toBe(page.endMs);
        });
      }),
      { seed: 11 },
    );
  });

  test.each([
    ['It works. Buy it today', ['It works.', 'Buy it today']],
    ['Ask Dr. Perera', ['Ask Dr. Perera']],
    ['one two three four', ['one two', 'three four']],
    ['මම අලුත් phone එක ගත්තා', ['මම අලුත්', 'phone එක ගත්තා']],
    ['we went to the beach', ['we went', 'to the beach']],
  ])('pages "%s" by three', (text, pages) => expect(pageTexts(say(text), 3)).toEqual(pages));

  test('gives hurried words company, so that no page flashes by', () => {
    const words = spoken([
      ['so', 60],
      ['well,', 60],
      ['nobody', 500],
      ['came', 500],
    ]);
    expect(pageTexts(words, 3)).toEqual(['so well, nobody', 'came']);
  });

  test('keeps the pages of captions that an edit leaves alone', () => {
    const before = { ...hourOfCaptions(300), wordsPerCaption: 2 };
    const { id } = before.segments[5];
    const kept = new Set(layersOf(before).segments);
    const fresh = layersOf(setSegmentText(before, id, 'new words')).segments.filter(
      (page) => !kept.has(page),
    );
    expect(fresh.map(textOf)).toEqual(['new words']);
  });
});

describe('a stretch of the layers', () => {
  const make = () => captionsOf([['one', 0, 900]], [['two', 1000, 1900]], [['three', 2000, 2900]]);
  const middle = { startMs: 900, endMs: 2000 };
  const appearance = (captions, span = middle) => JSON.stringify(appearanceOf(layersOf(captions), span));

  test('holds only what shows in it', () => {
    expect(layersWithin(layersOf(make()), middle).segments.map(textOf)).toEqual(['two']);
  });

  test('looks the same under other ids, after an edit elsewhere, and when moved whole', () => {
    const captions = make();
    expect(appearance(setSegmentText(captions, captions.segments[0].id, 'won'))).toBe(appearance(make()));
    expect(appearance(shiftAll(captions, 500, 9000), { startMs: 1400, endMs: 2500 })).toBe(
      appearance(make()),
    );
  });

  test('looks different after a change of text, time or look', () => {
    const captions = make();
    const changed = [
      setSegmentText(captions, captions.segments[1].id, 'too'),
      shiftAll(captions, 10, 9000),
      { ...captions, look: { ...captions.look, position: { x: 0.5, y: 0.2 } } },
    ];
    expect(new Set([captions, ...changed].map((each) => appearance(each))).size).toBe(4);
  });
});
