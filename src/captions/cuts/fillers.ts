import type { Word } from '../model';
import { bare, type CutOffer, isBreakBefore, offerOf } from './offers';

/** Sounds that are no word in either language. */
const HESITATION = /^(?:u+[hm]+|e+r+m*|a+h+|h+m+|m{2,}|[අආඑඒඇඈඋ](?:හ්|ම්)+|අ+|ආ{2,}|(?:හ්)?(?:ම්)+)$/;

/** Real words, which are fillers only where they stand apart from the sentence. Longer phrases come first. */
const CRUTCHES = [
  ...[
    'you know what i mean',
    'you know',
    'i mean',
    'kind of',
    'sort of',
    'like',
    'basically',
    'actually',
    'literally',
    'so',
    'well',
    'eh',
  ],
  ...[
    'ඒ කියන්නේ',
    'මොකක්ද කියන්නේ',
    'කොහොමද කියන්නේ',
    'ඔය කියන්නේ',
    'මේ',
    'ඉතින්',
    'ඉතිං',
    'අර',
    'නිකන්',
    'නිකං',
    'හරිද',
    'ආ',
    'ඈ',
  ],
].map((phrase) => phrase.split(' '));

export function isHesitation(words: readonly Word[], index: number): boolean {
  const word = words[index]!;
  // "35 mm", "5000 Ah", "the ER" and "uh-huh" mean something.
  const isMeant = /\d$/.test(words[index - 1]?.text ?? '') || /^[A-Z]{2}|\w-\w|^err\b/.test(word.text);
  return HESITATION.test(bare(word)) && !isMeant;
}

/** Hesitations, which are sure, and words such as "like" and මේ where a pause or comma sets them apart. */
export function findFillers(words: readonly Word[]): CutOffer[] {
  const texts = words.map(bare);
  const offers: CutOffer[] = [];
  for (let from = 0; from < words.length;) {
    let to = from;
    while (to < words.length && isHesitation(words, to)) to++;
    const sure = to > from;
    if (!sure && isBreakBefore(words, from)) {
      const phrase = CRUTCHES.find(
        (each) =>
          each.every((text, at) => texts[from + at] === text) && isBreakBefore(words, from + each.length),
      );
      to += phrase?.length ?? 0;
    }
    if (to > from) offers.push(offerOf(words, from, to, { reason: 'filler', sure }));
    from = Math.max(to, from + 1);
  }
  return offers;
}
