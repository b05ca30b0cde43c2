import { applyCuts, keptRanges, outputTime } from './cuts';
import { appearanceOf, layersOf } from './layers';
import { nearby } from './nearby';
import { hourOfCaptions } from './testing/captions';
import { translated } from './tracks/testing/translated';

const VIDEO_MS = 3_600_000;
const spoken = { ...hourOfCaptions(3000), wordsPerCaption: 3 };
const tracked = translated(spoken, 'en', (source, n) => `Sentence ${n} has ${source.length} letters.`);
const cuts = [
  { id: 'a', reason: 'words', startMs: 250_000, endMs: 700_000 },
  { id: 'b', reason: 'words', startMs: 730_100, endMs: 731_000 },
];

test.each([
  ['pages', spoken],
  ['a second line', { ...tracked, show: { main: 'spoken', second: 'en' } }],
  ['a translation over Singlish, with cuts', { ...tracked, cuts, show: { main: 'en', second: 'singlish' } }],
  [
    'a second line that covers only the start',
    { ...translated(spoken, 'en', ['Hello.']), show: { main: 'spoken', second: 'en' } },
  ],
])('each minute of %s shows the same from its nearby part as from the whole', (_, captions) => {
  const kept = keptRanges(captions.cuts, VIDEO_MS);
  for (let startMs = 0; startMs < 1_080_000; startMs += 60_000) {
    const span = { startMs, endMs: startMs + 60_000 };
    const output = { startMs: outputTime(kept, span.startMs), endMs: outputTime(kept, span.endMs) + 1 };
    const shown = (document) => appearanceOf(layersOf(applyCuts(document, VIDEO_MS)), output);
    expect(shown(nearby(captions, span))).toEqual(shown(captions));
  }
});

test('the part is a few minutes long', () => {
  const { segments } = nearby(spoken, { startMs: 600_000, endMs: 660_000 });
  expect(segments.at(-1).endMs - segments[0].startMs).toBeLessThan(200_000);
});
