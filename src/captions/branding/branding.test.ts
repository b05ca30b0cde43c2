import { layersOf } from '../layers';
import { captionsSchema } from '../model';
import { emphasesOf, smartColorsOf, withSmartColor } from '../styles/emphasis';
import { DEFAULT_LOOK, STYLE_PRESETS } from '../styles/presets';
import { captionsOf, say } from '../testing/captions';
import { addTitle, changeTitle, emphasise, isMarked, newTitle, removeTitle, TITLE_PRESETS } from '.';

const styled = (id, text) => ({
  ...captionsOf(say(text).map((word) => [word.text, word.startMs, word.endMs])),
  look: { ...DEFAULT_LOOK, style: STYLE_PRESETS.find((style) => style.id === id) },
});
const change = (captions, at, emphasis) =>
  emphasise(captions, captions.segments[0].id, captions.segments[0].words[at].id, emphasis);
const marked = (captions) =>
  captions.segments[0].words.filter((word) => isMarked(captions, word)).map(({ text }) => text);

test('the user overrules a smart style either way, and can give the choice back', () => {
  const captions = styled('numbers', 'only 500 left');
  const overruled = change(change(captions, 1, { marked: false }), 2, { marked: true });
  expect([marked(captions), marked(overruled)]).toEqual([['500'], ['left']]);
  expect(captionsSchema.parse(overruled)).toEqual(overruled);
  expect(change(change(overruled, 1, { marked: undefined }), 2, { marked: undefined })).toEqual(captions);
  expect(change(captions, 0, { large: false })).toBe(captions);
});

test('a question is still one on pages that do not hold its question mark', () => {
  const captions = { ...styled('questions', 'you really like this phone?'), wordsPerCaption: 2 };
  expect(layersOf(captions).segments.length).toBeGreaterThan(1);
  expect(marked(captions)).toHaveLength(5);
});

test.each(STYLE_PRESETS.filter(({ smart }) => smart))(
  '$id can be given one brand colour throughout',
  (preset) => {
    const style = smartColorsOf(preset).reduce(
      (held, _, index) => withSmartColor(held, index, '#C00000'),
      preset,
    );
    const words = ['Why', '500', 'ලංකාව', 'extraordinary', 'no', 'now?'].map((text, at) => ({
      text,
      startMs: at * 900,
      endMs: at * 900 + 800,
      loudnessDb: 8 - at * 2,
    }));
    const colours = emphasesOf({ words }, style).flatMap(({ color, badge }) => color ?? badge ?? []);
    expect(new Set(colours)).toEqual(new Set(['#C00000']));
  },
);

describe('a title', () => {
  const title = newTitle({ text: 'Sale', startMs: 9000 }, 10_000);
  const captions = addTitle(captionsOf(), title);

  test('lasts three seconds inside the video', () => {
    expect(title).toMatchObject({ startMs: 7000, endMs: 10_000 });
    expect(newTitle({ text: 'Sale' }, 1200)).toMatchObject({ startMs: 0, endMs: 1200 });
  });

  test("takes a new preset's place unless it was moved", () => {
    const placeAsPrice = (from) => changeTitle(from, title.id, { preset: 'price' }).titles[0].position;
    expect(placeAsPrice(captions)).toEqual(TITLE_PRESETS.price.position);
    expect(placeAsPrice(changeTitle(captions, title.id, { position: { x: 2, y: 0.1 } }))).toEqual({
      x: 1,
      y: 0.1,
    });
  });

  test('can be stored whatever is asked of it', () => {
    const changed = changeTitle(captions, title.id, {
      startMs: -5.5,
      endMs: -9,
      scale: 0,
      text: '🔥'.repeat(999),
    });
    expect(captionsSchema.parse(changed).titles[0]).toMatchObject({
      startMs: 0,
      endMs: 200,
      text: '🔥'.repeat(200),
    });
    expect(removeTitle(changed, title.id).titles).toEqual([]);
  });
});
