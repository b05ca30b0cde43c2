import { clamp } from '@/utils/numbers';
import type { Checked } from '../search/support';
import type { Pronunciation } from '../spelling/pronounce';
import { around, quantiles } from '../statistics';
import { DOUBTS } from '../tuning';

/** Whether a word is worth the user's look. The bar follows its neighbours, since mumbling and noise lower them all. */
export function isUnsure(words: Pronunciation[], checked: Checked[], at: number): boolean {
  const { spoken, phones } = words[at]!;
  if (!spoken) return false;
  if (checked[at]!.match === 'absent') return true;
  if (!phones.length) return false;
  const neighbours = around(checked, at, DOUBTS.neighbourWords).map(({ support }) => support);
  const [poorer] = quantiles(neighbours, [DOUBTS.poorerShare]);
  return checked[at]!.support < clamp(poorer, DOUBTS.poorerLeast, DOUBTS.poorerMost) - DOUBTS.unsureUnder;
}
