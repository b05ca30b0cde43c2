import fc from 'fast-check';
import { ANIMATION_IDS } from '@/captions/animations';
import { wrapLines } from '@/captions/lines';
import { STYLE_PRESETS } from '@/captions/styles/presets';
import { SMART_IDS } from '@/captions/styles/smart';
import { VOCABULARY } from '@/captions/testing/captions';
import { splitUnits } from '@/captions/units';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { boxInShares, centreOf } from './geometry';
import { caption, inkOf, lookWith, PORTRAIT, preview } from './testing/pictures';

const FULL_ENGLISH = 'WWW what a full length caption looks like when somebody keeps on talking all day';
const FULL_SINHALA = 'ශ්‍රී ලංකාවේ අධ්‍යාපනය සහ සෞඛ්‍යය ගැන කෞතුකාගාරයේ තිබුණු ප්‍රදර්ශනය බලන්න ගොඩක් අය ආවා';
const LANDSCAPE = { width: 1920, height: 1080 };

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const linesOf = ({ words }) =>
  words.reduce(
    (lines, { line, text }) => Object.assign(lines, { [line]: [...(lines[line] ?? []), text] }),
    [],
  );

it.each(STYLE_PRESETS.map(({ id }) => id))(
  '%s fits a full caption into portrait, at a readable size',
  (id) => {
    for (const text of [FULL_ENGLISH, FULL_SINHALA]) {
      const look = lookWith(id);
      const ink = inkOf(preview(renderer, caption(text), look, 700));
      expect(ink.count).toBeGreaterThan(2000);
      expect(Math.min(ink.left, PORTRAIT.width - ink.right)).toBeGreaterThan(0.02 * PORTRAIT.width);
      expect(ink.bottom).toBeLessThan(0.9 * PORTRAIT.height);
      expect(renderer.arrange(caption(text), look, PORTRAIT).em).toBeGreaterThanOrEqual(
        (0.79 * look.style.sizePt) / 2,
      );
    }
  },
);

it("keeps the subtitle file's lines where they fit", () => {
  const segment = caption(FULL_ENGLISH);
  expect(linesOf(renderer.arrange(segment, lookWith('classic'), LANDSCAPE))).toEqual(
    wrapLines(segment.words).map((line) => line.map(({ text }) => text)),
  );
});

it("keeps the user's line break when it wraps further", () => {
  const segment = caption('Hi there is a very long second line that cannot fit');
  segment.words[0].breakAfter = true;
  const lines = linesOf(renderer.arrange(segment, lookWith('classic'), PORTRAIT));
  expect(lines[0]).toEqual(['Hi']);
  expect(lines.length).toBe(3);
});

it('cuts a word that is too long for any line between units', () => {
  const text = 'ශ්‍රීප්‍රේක්‍ෂෝ'.repeat(25);
  const parts = renderer.arrange(caption(text), lookWith('classic'), PORTRAIT).words.map((word) => word.text);
  expect(parts.length).toBeGreaterThan(1);
  expect(parts.flatMap(splitUnits)).toEqual(splitUnits(text));
});

it('lays out alike at every resolution', () => {
  const [small, large] = [360, 2160].map((width) =>
    renderer.arrange(caption(FULL_SINHALA), lookWith('keywords'), { width, height: (width * 16) / 9 }),
  );
  expect(linesOf(small)).toEqual(linesOf(large));
  for (const side of ['x', 'y', 'width', 'height']) {
    expect(boxInShares(small)[side]).toBeCloseTo(boxInShares(large)[side], 2);
  }
});

it('fills a fixed box with its background and fits the text inside', () => {
  const look = lookWith(
    'paper',
    {},
    { position: { x: 0.5, y: 0.25 }, box: { mode: 'fixed', width: 0.5, height: 0.1 } },
  );
  for (const text of ['Hi', FULL_SINHALA]) {
    const picture = preview(renderer, caption(text), look, 0);
    expect(inkOf(picture, (...rgba) => rgba[3] > 128)).toMatchObject({
      left: 135,
      right: 405,
      top: 192,
      bottom: 288,
    });
    const letters = inkOf(picture, (_r, green) => green < 128);
    expect(
      Math.min(letters.left - 135, 405 - letters.right, letters.top - 192, 288 - letters.bottom),
    ).toBeGreaterThan(2);
  }
});

it.each([0, 1])('keeps a caption dragged to corner %d whole, in mid-motion', (corner) => {
  const inkAt = (position) =>
    inkOf(
      preview(
        renderer,
        caption('ද්‍රෝහී ක්‍රීඩා ශ්‍රී'),
        lookWith('comic', { animation: 'bounce' }, { position }),
        760,
      ),
    );
  expect(inkAt({ x: corner, y: corner }).count).toBe(inkAt({ x: 0.5, y: 0.5 }).count);
});

it('keeps every word of any caption inside the frame and its box, in order and apart', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const anyLook = fc
    .tuple(
      fc.constantFrom(...STYLE_PRESETS.map(({ id }) => id)),
      fc.record({
        sizePt: fc.integer({ min: 10, max: 400 }),
        smart: fc.constantFrom(null, 'unknown', ...SMART_IDS),
        animation: fc.constantFrom(null, 'unknown', ...ANIMATION_IDS),
        background: fc.constantFrom(null, '#00000080'),
      }),
      fc.record({
        position: fc.record({ x: share, y: share }),
        box: fc.oneof(
          fc.constant({ mode: 'fit' }),
          fc.record({ mode: fc.constant('fixed'), width: share, height: share }),
        ),
      }),
    )
    .map((parts) => lookWith(...parts));
  const anyText = fc.array(fc.constantFrom(...VOCABULARY, 'x'.repeat(150), '\u0301'), {
    minLength: 1,
    maxLength: 30,
  });
  const anyFrame = fc.constantFrom(PORTRAIT, LANDSCAPE, { width: 161, height: 121 });

  fc.assert(
    fc.property(anyText, anyLook, anyFrame, (texts, look, frame) => {
      const arranged = renderer.arrange(caption(texts.join(' ')), look, frame);
      const { words, box } = arranged;
      const centre = centreOf(arranged);
      expect(
        words
          .map(({ text }) => text)
          .join('')
          .toLowerCase(),
      ).toBe(texts.join('').toLowerCase());
      const misplaced = words.filter(({ x, y, width, height, line }, at) => {
        const before = words[at - 1];
        return !(
          Math.abs(x) + width / 2 <= box.width / 2 + 0.5 &&
          Math.abs(y) + height / 2 <= box.height / 2 + 0.5 &&
          Math.abs(centre.x + x - frame.width / 2) + width / 2 <= frame.width / 2 + 1 &&
          Math.abs(centre.y + y - frame.height / 2) + height / 2 <= frame.height / 2 + 1 &&
          (before?.line !== line || before.x + before.width / 2 < x - width / 2)
        );
      });
      expect(misplaced).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
