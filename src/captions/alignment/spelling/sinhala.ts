import { phonesNamed, type Phone } from './sounds';

const byLetter = (groups: Record<string, string>) =>
  new Map(
    Object.entries(groups).flatMap(([sounds, letters]) => [...letters].map((letter) => [letter, sounds])),
  );

// prettier-ignore
const CONSONANTS = byLetter({
  k: 'කඛ', b: 'ගඝබභ', n: 'ඞඤඥණන', 'n b': 'ඟ', ch: 'චඡ', jh: 'ජඣඦ', t: 'ටඨතථ', d: 'ඩඪදධ', 'n d': 'ඬඳ',
  p: 'පඵ', m: 'ම', 'm b': 'ඹ', y: 'ය', r: 'ර', l: 'ලළ', w: 'ව', sh: 'ශෂ', s: 'ස', h: 'හ', f: 'ෆ',
});

/** Vowels, vowel signs and the two codas. */
// prettier-ignore
const OTHERS = byLetter({
  ah: 'අ', aa: 'ආා', ae: 'ඇඈැෑ', iy: 'ඉඊිී', uw: 'උඌුූ', eh: 'එඒෙේ', ao: 'ඔඕොෝ', ay: 'ඓෛ', aw: 'ඖෞ',
  'r uw': 'ඍඎෘෲ', n: 'ං', h: 'ඃ',
});
const LONG_VOWELS = 'ආාඈෑඊීඌූඒේඕෝඎෲ';

const STRETCH: Record<string, number> = {
  ae: 0.7,
  iy: 0.7,
  uw: 0.85,
  eh: 0.9,
  ao: 0.7,
  aa: 0.7,
  r: 0.7,
  'n b': 0.7,
  'n d': 0.7,
  'm b': 0.7,
};

const phones = (names: string, stretch = 1) =>
  names.split(' ').flatMap((name) => phonesNamed(name, stretch * (STRETCH[names] ?? 1)));

/** The sounds of a run of Sinhala letters, which are written almost as they are said. */
export function sinhalaPhones(text: string): Phone[] {
  const letters = [...text];
  const found: Phone[] = [];
  letters.forEach((letter, at) => {
    const consonant = CONSONANTS.get(letter);
    if (!consonant) {
      const other = OTHERS.get(letter);
      if (other) found.push(...phones(other, LONG_VOWELS.includes(letter) ? 1.7 : 1));
      return;
    }
    const next = letters[at + 1] ?? '';
    const isHeld = next === '්' && CONSONANTS.get(letters[at + 2] ?? '') === consonant;
    // The first half of a doubled stop is never released.
    found.push(...phones(consonant).slice(0, isHeld ? 1 : undefined));
    if (/[\u0dca-\u0df3]/.test(next)) return;
    // The unwritten vowel is full in the first syllable and in closed ones, and a schwa elsewhere.
    const isFull = at === 0 || next === 'ං' || letters[at + 2] === '්';
    found.push(...(isFull ? phones('ah') : phones('ax', 1.3)));
  });
  return found;
}
