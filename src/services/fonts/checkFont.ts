import type { SkTypeface } from '@shopify/react-native-skia';
import type { FontScript } from '@/captions/styles/fonts';
import { INPUT_LIMITS } from '@/config/limits';
import { openTypeface } from '@/rendering/renderer';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { type FontFacts, readFontFacts } from './fontFile';
import { likenessOf } from './likeness';
import { openProof, type Proof } from './proof';
import { findLookalikes, SINHALA_CONSONANTS, SINHALA_VOWELS, sinhalaSyllables } from './syllables';

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SINHALA_LETTERS = 'අකගමය';
const GREEK_AND_CYRILLIC = 'αβγабв';
/** The makers' prefixes of the Sinhala fonts from before Unicode, which put their letters on the keys A to Z. */
const LEGACY_NAME = /^(?:FM|DL)(?:[\s_-]|[A-Z])|kaputa|thibus|wijesekara/;

/** No usable font's letters are narrower or wider than this on average, as a share of the text size. */
const LETTER_WIDTH = { least: 0.1, most: 3 };
const LEAST_LIKENESS = 0.12;

function checkEnglish(proof: Proof, plain: Proof, { name, symbolic }: FontFacts) {
  // Most Sinhala fonts carry English letters too. One that has many more scripts is nobody's Sinhala font.
  if (proof.covers(SINHALA_LETTERS) && !proof.covers(GREEK_AND_CYRILLIC)) {
    throw new AppError('fonts.errors.sinhala', { name });
  }
  // Display fonts often have only one case.
  const alphabets = [CAPITALS, CAPITALS.toLowerCase()].filter(proof.covers);
  if (alphabets.length === 0) throw new AppError('fonts.errors.notLatin', { name });
  const usable = alphabets.some((letters) => {
    const width = proof.widthOf(letters) / letters.length;
    return proof.draws(letters) && width >= LETTER_WIDTH.least && width <= LETTER_WIDTH.most;
  });
  if (!usable) throw new AppError('fonts.errors.damaged');
  if (symbolic || !alphabets.some((letters) => likenessOf(proof, plain, letters) >= LEAST_LIKENESS)) {
    throw new AppError(LEGACY_NAME.test(name) ? 'fonts.errors.legacy' : 'fonts.errors.pictures', { name });
  }
}

async function checkSinhala(proof: Proof, { name }: FontFacts) {
  if (!proof.covers(SINHALA_LETTERS)) {
    throw new AppError(LEGACY_NAME.test(name) ? 'fonts.errors.legacy' : 'fonts.errors.notSinhala', { name });
  }
  const syllables = sinhalaSyllables();
  const lacking = [...SINHALA_VOWELS, ...SINHALA_CONSONANTS, ...syllables].find((each) => !proof.draws(each));
  if (lacking) throw new AppError('fonts.errors.incomplete', { name, lacking });
  const twins = await findLookalikes(proof, syllables);
  if (twins) throw new AppError('fonts.errors.misspells', { name, first: twins[0], second: twins[1] });
}

/** Gives the facts of a font that draws a script rightly. Otherwise it throws the cause. `plain` is a sound English font. */
export async function checkFont(
  graphics: Graphics,
  { name, bytes }: { name: string; bytes: Uint8Array },
  script: FontScript,
  plain: SkTypeface,
): Promise<FontFacts> {
  if (bytes.length > INPUT_LIMITS.fontBytes) {
    throw new AppError('fonts.errors.tooLarge', { limit: INPUT_LIMITS.fontBytes / 2 ** 20 });
  }
  const facts = readFontFacts(bytes, name);
  const typeface = openTypeface(graphics.Skia, bytes);
  if (!typeface) throw new AppError('fonts.errors.damaged');
  const proofs = [openProof(graphics, typeface, facts.thickenEm), openProof(graphics, plain)] as const;
  try {
    if (script === 'latin') checkEnglish(...proofs, facts);
    else await checkSinhala(proofs[0], facts);
    return facts;
  } finally {
    for (const each of [...proofs, typeface]) each.dispose();
  }
}
