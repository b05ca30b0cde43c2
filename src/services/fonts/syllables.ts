import { fromByteArray } from 'base64-js';
import { createPacer } from '@/utils/pacer';
import type { Proof } from './proof';

const combined = (bases: readonly string[], signs: readonly string[]) =>
  bases.flatMap((base) => signs.map((sign) => base + sign));

export const SINHALA_VOWELS = [...'අආඇඈඉඊඋඌඑඒඓඔඕඖ'];
export const SINHALA_CONSONANTS = [...'කඛගඝඟචඡජඣඤඥටඨඩඪණඬතථදධනඳපඵබභමඹයරලවශෂසහළෆ'];
const SINHALA_SIGNS = ['', ...'ාැෑිීුූෘෙේෛොෝෞං'];
/** Yansaya and rakaransaya. */
const JOINS = ['්\u200Dය', '්\u200Dර'];
/** A font that cannot shape draws this as it does ක්‍ර. */
const UNJOINED = 'ක්ර';

/** Every consonant with every vowel sign, and the conjuncts of those that are `joined`. */
export const sinhalaSyllables = (joined: readonly string[] = [...'කදපශ']): string[] => [
  UNJOINED,
  ...SINHALA_VOWELS,
  ...combined(SINHALA_CONSONANTS, ['්', ...SINHALA_SIGNS]),
  ...combined(combined(joined, JOINS), SINHALA_SIGNS),
];

/** The first two syllables that a font draws as one picture, which would misspell words. */
export async function findLookalikes(
  proof: Proof,
  syllables: readonly string[],
): Promise<[string, string] | null> {
  const pacer = createPacer();
  const seen = new Map<string, string>();
  for (const syllable of syllables) {
    await pacer.breathe();
    const { width, ink } = proof.print(syllable);
    const picture = `${width} ${fromByteArray(ink)}`;
    const twin = seen.get(picture);
    if (twin) return [twin, syllable];
    seen.set(picture, syllable);
  }
  return null;
}
