import { readerOf, timeTake } from '@/captions/alignment';
import { durationOf, speakSentences, concat, silence } from '@/captions/alignment/testing/fixtures';
import { holds } from '@/captions/spans';
import { offersFor } from './takeOffers';

const SCRIPTS = {
  en: [
    'Welcome back friends, today we visit Galle.',
    'The morning train was completely packed.',
    'We found breakfast beside the old lighthouse.',
    'Heavy rain sent everybody home early.',
    'Please leave your questions under this video.',
    'Next weekend brings another mountain journey.',
  ],
  si: [
    'ආයුබෝවන් යාළුවනේ අද අපි යන්නේ ගාල්ලට.',
    'උදේ පාන්දර කෝච්චියේ සෙනඟ ගොඩක් හිටියා.',
    'මුහුද ළඟ පොඩි කඩේකින් ආප්ප කෑවා.',
    'හවසට වැස්ස ආපු නිසා ගෙදර ගියා.',
    'ඔයාලට ප්‍රශ්න තියෙනවා නම් පහළින් ලියන්න.',
    'ලබන සතියේ නුවර පෙරහැර බලන්න යමු.',
  ],
};
const AD_LIBS = {
  en: 'My mother cooks wonderful coconut rice on Sundays.',
  si: 'අම්මා හදපු කිරිබත් හරිම රසයි කියලා හැමෝම කියනවා.',
};

describe.each(['en', 'si'])('a take in %s', (voice) => {
  const lines = SCRIPTS[voice];
  const [a, b, c, d, e, f] = lines;
  const begun = (line) => line.split(' ').slice(0, 4).join(' ');

  /** Gives which of the things said are left after the ticked cuts, and the captions that are left. */
  async function tightened(said, script = lines) {
    const { samples, spans } = speakSentences(voice, said);
    const padded = concat(samples, silence(2000));
    const take = await timeTake(readerOf(padded), durationOf(padded), script.join('\n'));
    const cuts = offersFor(take, durationOf(padded)).filter(({ sure }) => sure);
    const stays = (span) => !cuts.some((cut) => holds(cut, span));
    return {
      ...take,
      cuts,
      left: spans.flatMap((span, at) => (stays(span) ? at : [])),
      captions: take.words
        .filter(stays)
        .map(({ text }) => text)
        .join(' '),
    };
  }

  test.each([
    ['read straight through', [a, b, c, d, e, f], [0, 1, 2, 3, 4, 5]],
    ['with a line said twice', [a, b, b, c, d, e, f], [0, 2, 3, 4, 5, 6]],
    ['with two false starts', [begun(a), a, b, c, begun(d), begun(d), d, e, f], [1, 2, 3, 6, 7, 8]],
    ['that goes back two lines', [a, b, c, begun(d), b, c, d, e, f], [0, 4, 5, 6, 7, 8]],
    ['whose last attempt is given up', [a, b, c, d, e, f, begun(f)], [0, 1, 2, 3, 4, 5]],
  ])('%s keeps the last good reading of each line', async (_, said, left) => {
    const take = await tightened(said);
    expect(take).toMatchObject({ left, captions: lines.join(' '), straying: false, unread: 0 });
    expect(take.cuts.at(-1).reason).toBe('trimEnd');
  });

  test('keeps a line that the script itself repeats', async () => {
    const refrain = [a, b, b, c, b];
    expect((await tightened(refrain, refrain)).left).toEqual([0, 1, 2, 3, 4]);
  });

  test('keeps an ad lib, and names it as speech without words', async () => {
    const take = await tightened([a, b, c, AD_LIBS[voice], d, e, f]);
    expect(take.left).toHaveLength(7);
    expect(take.unscripted).not.toEqual([]);
  });

  test.each([
    ['stops early', [a, b, c]],
    ['starts late', [d, e, f]],
    ['passes over lines', [a, b, e, f]],
  ])('that %s is captioned with only what was read', async (_, said) => {
    const take = await tightened(said);
    expect(take).toMatchObject({ captions: said.join(' '), straying: false });
    expect(take.unread).toBe(lines.join(' ').split(' ').length - take.words.length);
  });
});
