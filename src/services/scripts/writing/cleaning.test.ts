import fc from 'fast-check';
import { spokenText } from '../draft';
import { blankInvented } from './invented';
import { languageFault } from './language';
import { readDraft } from './reply';
import { cleanHashtags, cleanSpoken, plainText } from './spoken';

describe('spoken text', () => {
  test.each([
    ['**Stop** scrolling, _please_.', 'Stop scrolling, please.', []],
    ['## Step one\n- Wash it.\n- Dry it.', 'Step one\nWash it.\nDry it.', []],
    ['Host: (smiles) Hello there.', 'Hello there.', ['smiles']],
    ['**Narrator (V.O.):** Hello.', 'Hello.', []],
    [
      '[0:00-0:05] Look at this. [Kitchen, morning] It works.',
      'Look at this. It works.',
      ['Kitchen, morning'],
    ],
    ['It works *laughs* every time 🎉👍🏽.', 'It works every time.', ['laughs']],
    ['(සිනාසෙමින්) ශ්‍රී ලංකාවට එන්න.', 'ශ්‍රී ලංකාවට එන්න.', ['සිනාසෙමින්']],
    [
      'Only [[price]] at {{shop}} or [your town] (near the bus stand).',
      'Only [price] at [shop] or [your town] (near the bus stand).',
      [],
    ],
    ['[[මිල]] [[කඩේ නම]] එකෙන්.', '[මිල] [කඩේ නම] එකෙන්.', []],
    ['Get it at [[camera shop]].', 'Get it at [camera shop].', []],
    ['The camera (a 50 MP camera) is *really* good.', 'The camera (a 50 MP camera) is really good.', []],
    ['See [my guide](https://example.com/a).', 'See my guide.', []],
    ['We open at 10:30, and 2 < 3.', 'We open at 10:30, and 2 < 3.', []],
  ])('%j', (text, spoken, directions) => expect(cleanSpoken(text)).toEqual({ spoken, directions }));

  test('leaves plain Sinhala and English exactly as they are', () => {
    const word = fc.constantFrom('ශ්‍රී', 'ප්‍රශ්න', 'phone', 'එක,', "don't", '2,500', 'යනවා.', 'Why?', 'e-mail');
    fc.assert(
      fc.property(
        fc.array(word, { minLength: 1 }),
        (words) => cleanSpoken(words.join(' ')).spoken === words.join(' '),
      ),
    );
  });

  test('hashtags are single words, once each, and survive in a description', () => {
    expect(cleanHashtags(['#Sri Lanka', 'food, #food', 'ශ්‍රී ලංකා!', ''])).toBe('#SriLanka #food #ශ්‍රීලංකා');
    expect(plainText('**Tasty**\n#food #rice')).toBe('Tasty\n#food #rice');
  });
});

describe('invented figures', () => {
  const censor = (text) =>
    blankInvented('Rs 1500.00, 20% off, call 0771234567, see kade.lk or @kade', 'english')(text);

  test.each([
    ['Just Rs. 2,500/= today.', 'Just [price] today.'],
    ['It is 900 rupees, or $3.', 'It is [price], or [price 2].'],
    [
      'Rs. 900 here, Rs. 450 there, and again 900 rupees.',
      '[price] here, [price 2] there, and again [price].',
    ],
    [
      '[price] for tea, [price] for rice, Rs. 80 for a bun at [shop], [shop].',
      '[price] for tea, [price 2] for rice, [price 3] for a bun at [shop], [shop].',
    ],
    ['It costs 2,500. Yours for 1999.', 'It costs [price]. Yours for 1999.'],
    ['Only 350, for just 500 people.', 'Only [price], for just 500 people.'],
    ['Call (071) 555 0000.', 'Call [phone number].'],
    ['It is Rs. 500, not 15.00 rupees.', 'It is [price], not [price 2].'],
    ['Save 35%.', 'Save [percentage].'],
    ['Call 071 555 0000.', 'Call [phone number].'],
    ['Write to me@shop.com or visit www.shop.lk/buy.', 'Write to [email] or visit [link].'],
    ['Follow @other.', 'Follow [account name].'],
  ])('%s', (text, blanked) => expect(censor(text)).toBe(blanked));

  test('what the user gave stays, however it is written, and so do ordinary numbers', () => {
    const text = 'Rs. 1,500 and 20% off for 3 days. Call +94 77 123 4567, visit https://kade.lk or @kade.';
    expect(censor(text)).toBe(text);
  });

  test.each([
    ['රුපියල් 500 යි. අකුරු 5 යි.', '[මිල] යි. අකුරු 5 යි.'],
    ['එකක් 2500යි, දෙකක් 4,000 යි.', 'එකක් [මිල]යි, දෙකක් [මිල 2] යි.'],
    ['ගාණ නම් 750ක් විතර.', 'ගාණ නම් [මිල]ක් විතර.'],
    ['බර ග්‍රෑම් 500යි. 2024ට ආවා.', 'බර ග්‍රෑම් 500යි. 2024ට ආවා.'],
  ])('in Sinhala: %s', (text, blanked) => expect(blankInvented('', 'mixed')(text)).toBe(blanked));

  test('a new blank never takes the name of one that the script has', () => {
    expect(blankInvented('Tea is [price].', 'english')('Tea is [price], rice Rs. 90, tea [price].')).toBe(
      'Tea is [price], rice [price 2], tea [price].',
    );
  });
});

test.each([
  ['මම ගෙදර යනවා. අපි බත් කමු.', 'spoken', null],
  ['මම ගෙදර යමි. ඔහු පැමිණියේය.', 'spoken', 'register'],
  ['මම ගෙදර යමි. ඔහු පැමිණියේය.', 'formal', null],
  ['මේ phone එකේ camera quality නම් super.', 'mixed', null],
  ['Mama gedara yanawa.', 'spoken', 'language'],
  ['நான் வீட்டுக்கு போகிறேன்', 'mixed', 'language'],
  ['मैं घर जा रहा हूँ', 'english', 'language'],
  ['මම ගෙදර යනවා.', 'english', 'language'],
  ['It costs [මිල].', 'english', null],
  ['', 'spoken', null],
])('language: %j as %s is %s', (text, language, fault) => expect(languageFault(text, language)).toBe(fault));

describe('a reply', () => {
  const read = (reply) =>
    readDraft(JSON.stringify(reply), { language: 'english', seconds: 30 }, { given: '', newId: () => 'id' });

  test('may give parts as strings, omit the post, and loop', () => {
    const draft = read({
      hooks: ['One?', '(pause)'],
      beats: ['Go.', 'Go.', 'Go.', 'Stop.'],
      ending: 'Bye.',
      hashtags: '#a #b',
    });
    expect(spokenText(draft)).toBe('One?\n\nGo.\n\nStop.\n\nBye.');
    expect(draft).toMatchObject({ title: '', hashtags: '#a #b', hooks: [{ spoken: 'One?' }] });
  });

  test.each([
    ['no beats', { hooks: ['a'], beats: [], ending: 'b' }],
    ['no ending', { hooks: ['a'], beats: ['b'] }],
    ['too much text', { hooks: ['a'], beats: ['word '.repeat(5000)], ending: 'b' }],
    ['another shape', [1, 2]],
  ])('with %s is unusable', (_, reply) => expect(() => read(reply)).toThrow('scripts.errors.malformed'));
});
