import { parse as parseAss } from 'ass-compiler/dist/ass-compiler.js';
import { addTitle, newTitle } from '@/captions/branding';
import { createCaptions } from '@/captions/create';
import { DEFAULT_LOOK, STYLE_PRESETS } from '@/captions/styles/presets';
import { readSubtitles } from '@/captions/subtitles';
import { captionsOf, hourOfCaptions, say, textsOf } from '@/captions/testing/captions';
import { showTrack } from '@/captions/tracks';
import { translated } from '@/captions/tracks/testing/translated';
import { write } from '../testing/write';
import { assLimitsOf } from './limits';

const read = (text) => readSubtitles(Buffer.from(text));
const styled = (captions, style) => ({ ...captions, look: { ...captions.look, style } });
const preset = (id) => STYLE_PRESETS.find((style) => style.id === id);
const withoutIds = ({ segments }) =>
  segments.map(({ id: _, words, ...rest }) => ({ ...rest, words: words.map(({ id: _, ...word }) => word) }));

function talk() {
  const captions = captionsOf(
    [
      ['ශ්‍රී', 1000, 1300],
      ['ලංකාවේ', 1400, 1900],
      ['iPhone', 1900, 2450],
      ['(50%)', 2500, 2900],
    ],
    [
      ['Supercalifragilisticexpialidocious'.repeat(3), 4000, 4700],
      ['Phone', 4800, 5000],
    ],
  );
  const [first, second] = captions.segments;
  Object.assign(first.words[1], { breakAfter: true, emphasis: { color: '#FF0000', emoji: '🔥' } });
  second.look = {
    style: { ...preset('keywords'), name: 'A, {b}\\(c)' },
    position: { x: 0.25, y: 0.1 },
    box: { mode: 'fixed', width: 0.5, height: 0.2 },
  };
  return captions;
}

test.each(STYLE_PRESETS.map(({ id }) => id))(
  '%s gives back its text, word times, emphasis and looks',
  async (id) => {
    const captions = styled(talk(), preset(id));
    const file = read(await write(captions, 'ass'));
    expect(withoutIds(file)).toEqual(withoutIds(captions));
    expect(file).toMatchObject({ look: captions.look, skipped: 0, guessed: new Set() });
    expect(file.offeredStyle).toBeUndefined();
  },
);

test('a long talk comes back whole', async () => {
  const captions = hourOfCaptions(600);
  expect(withoutIds(read(await write(captions, 'ass')))).toEqual(withoutIds(captions));
});

test('a word or a colour that was changed in another program stays changed', async () => {
  const text = await write(styled(talk(), { ...preset('impact'), color: '#FFFFFF' }), 'ass');
  const file = read(
    text.replace('IPHONE', 'PIXEL').replace(/^(Style: Default,(?:[^,]*,){3})[^,]*/m, '$1&H000000FF'),
  );
  expect(textsOf(file)[0]).toBe('ශ්‍රී ලංකාවේ PIXEL (50%)');
  expect(file.look.style.color).toBe('#FF0000');
});

test('a second line comes back as a translation, and a title is not taken for speech', async () => {
  const english = 'Today we are going to Galle, all of us together, by the early train.';
  const both = showTrack(translated(createCaptions(say('අද අපි ගාල්ලට යනවා.'), {}), 'en', [english]), {
    second: 'en',
  });
  const file = read(await write(addTitle(both, newTitle({ text: 'Day one' }, 3000)), 'ass'));
  expect(textsOf(file)).toEqual(['අද අපි ගාල්ලට යනවා.']);
  expect(file.translation).toEqual([{ startMs: 0, endMs: 1200, text: english }]);
});

test('another parser finds the style, a place for each line and a \\k for each word', async () => {
  const style = {
    ...DEFAULT_LOOK.style,
    sinhalaFontId: 'noto-sans-sinhala',
    color: '#112233',
    highlight: '#FF000080',
  };
  const { styles, events } = parseAss(
    await write(styled(createCaptions(say('ශ්‍රී ලංකා phone'), {}), style), 'ass'),
  );
  expect(styles.style).toMatchObject([
    {
      Fontname: 'Noto Sans Sinhala ExtraBold',
      PrimaryColour: '&H7F0000FF',
      SecondaryColour: '&H00332211',
      Spacing: '0',
    },
  ]);
  const tags = (name) =>
    events.dialogue[0].Text.parsed.flatMap((part) => part.tags).flatMap((tag) => tag[name] ?? []);
  expect([events.dialogue[0].Text.combined, tags('k'), tags('pos')[0]]).toEqual([
    'ශ්‍රී ලංකා phone',
    [30, 30, 30],
    270,
  ]);
});

test('what ASS cannot carry is named for the document at hand', () => {
  const plain = styled(createCaptions(say('අද අපි'), {}), { ...DEFAULT_LOOK.style, shadow: undefined });
  expect(assLimitsOf(plain)).toEqual([]);
  const rich = styled(talk(), { ...plain.look.style, animation: 'pop', gradient: '#FF0000' });
  expect(assLimitsOf({ ...rich, logo: { imageId: 'logo' } })).toEqual(
    expect.arrayContaining(['animation', 'gradient', 'emoji', 'logo']),
  );
});
