import { addTitle, newTitle } from '@/captions/branding';
import { createCaptions } from '@/captions/create';
import { BUNDLED_FONTS } from '@/captions/styles/fonts';
import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { say } from '@/captions/testing/captions';
import { showTrack } from '@/captions/tracks';
import { translated } from '@/captions/tracks/testing/translated';
import { inkOf } from '../../../../tests/support/frames';
import { inLibass, inRenderer } from '../testing/pictures';

const TEXT = 'ශ්‍රී ලංකාවේ අලුත්ම Phone එක 2,500 camera quality කොහොමද?';
const captionsIn = (style, text = TEXT, position = DEFAULT_LOOK.position) =>
  createCaptions(say(text), {
    look: { ...DEFAULT_LOOK, position, style: { ...DEFAULT_LOOK.style, ...style } },
  });
const preset = (id, ...rest) => {
  const captions = captionsIn({}, ...rest);
  return { ...captions, look: { ...captions.look, style: STYLE_PRESETS.find((style) => style.id === id) } };
};

/** How far the edges of the two pictures' ink lie apart, and the share of that box whose colours differ. */
async function compare(captions, timeMs = 700, options?) {
  const [ours, theirs] = [await inRenderer(captions, timeMs), await inLibass(captions, timeMs, options)];
  const [a, b] = [inkOf(ours, 80), inkOf(theirs, 80)];
  let differing = 0;
  for (let at = 0; at < ours.rgba.length; at += 4)
    differing += Number(
      [0, 1, 2].some((channel) => Math.abs(ours.rgba[at + channel] - theirs.rgba[at + channel]) > 110),
    );
  return {
    edgePx: Math.max(...['left', 'top', 'right', 'bottom'].map((edge) => Math.abs(a[edge] - b[edge]))),
    differing: differing / ((a.right - a.left) * (a.bottom - a.top)),
  };
}

async function expectMatch(...given) {
  const { edgePx, differing } = await compare(...given);
  expect(edgePx).toBeLessThanOrEqual(3);
  // libass slants a leaning word by an angle of its own.
  expect(differing).toBeLessThan(given[0].look.style.smart === 'pace' ? 0.15 : 0.08);
}

test.each(STYLE_PRESETS.map(({ id }) => id))(
  '%s is placed, wrapped and coloured as the renderer has it',
  (id) => expectMatch(preset(id)),
);

test.each(BUNDLED_FONTS)('libass finds and sizes $id', ({ id, script }) =>
  expectMatch(
    captionsIn(
      { [script === 'sinhala' ? 'sinhalaFontId' : 'englishFontId']: id },
      script === 'sinhala' ? 'ආයුබෝවන් ශ්‍රී ලංකා' : 'Good morning Galle',
    ),
  ),
);

test('Impact low in the frame stays inside it', async () => {
  const low = preset('impact', TEXT, { x: 0.5, y: 0.87 });
  await expectMatch(low);
  expect(inkOf(await inLibass(low, 700)).bottom).toBeLessThan(955);
});

test('only the word being spoken is highlighted', async () => {
  const captions = captionsIn({ highlight: '#FFFF00' }, 'මම මම මම');
  const yellowAt = async (timeMs) => {
    const { rgba, width } = await inLibass(captions, timeMs);
    const columns = [];
    for (let at = 0; at < rgba.length; at += 4)
      if (rgba[at] > 200 && rgba[at + 2] < 90) columns.push((at / 4) % width);
    return [Math.min(...columns), Math.max(...columns)];
  };
  const [first, justBefore, second, third] = await Promise.all([10, 280, 320, 850].map(yellowAt));
  expect(justBefore).toEqual(first);
  expect(second[0]).toBeGreaterThan(first[1]);
  expect(third[0]).toBeGreaterThan(second[1]);
});

test('emphasis, a title and a Tamil second line are carried', async () => {
  const plain = captionsIn({}, 'අද අපි Galle යනවා.');
  plain.segments[0].words[1].emphasis = { color: '#FF4530', large: true };
  const both = showTrack(translated(plain, 'ta', ['இன்று நாங்கள் காலிக்குப் போகிறோம்.']), { second: 'ta' });
  await expectMatch(addTitle(both, newTitle({ text: 'ගාලු ගමන Day 1' }, 3000)));
});

test('pages of words at once are carried when they are asked for', () =>
  expectMatch({ ...preset('impact'), wordsPerCaption: 2 }, 700, { pages: true }));

test.each(['{hidden}', '{\\b1}hide', 'a\\Nb\\hcdef'])('%s is drawn as it is typed', (text) =>
  expectMatch(captionsIn({}, text), 100),
);
