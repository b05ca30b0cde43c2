import { clamp } from '@/utils/numbers';
import type { Checked } from '../search/support';
import type { Pronunciation } from '../spelling/pronounce';
import { around, quantiles } from '../statistics';

/** A word is unsure when its support is this far under that of the poorer words around it. */
const UNSURE_UNDER = 3.6;
/** The poorer words are this share of those within so many places. */
const POORER_SHARE = 0.25;
const NEIGHBOUR_WORDS = 15;
/** Their support counts within these bounds, so that a wholly wrong passage cannot excuse itself. */
const POORER_LEAST = -2;
const POORER_MOST = 1;

/** Whether a word is worth the user's look. The bar follows its neighbours, since mumbling and noise lower them all. */
export function isUnsure(words: Pronunciation[], checked: Checked[], at: number): boolean {
  const { spoken, phones } = words[at]!;
  if (!spoken) return false;
  if (checked[at]!.match === 'absent') return true;
  if (!phones.length) return false;
  const neighbours = around(checked, at, NEIGHBOUR_WORDS).map(({ support }) => support);
  const [poorer] = quantiles(neighbours, [POORER_SHARE]);
  return checked[at]!.support < clamp(poorer, POORER_LEAST, POORER_MOST) - UNSURE_UNDER;
}
