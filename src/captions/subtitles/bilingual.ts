import { languageOf, type TrackLanguage } from '../tracks/languages';
import { editableText } from '../words';
import type { Cue, CueWord } from './cues';

/** A cue's words, under the language of the line that each is on. */
function linesByLanguage({ words }: Cue): Map<TrackLanguage, CueWord[]> {
  const parts = new Map<TrackLanguage, CueWord[]>();
  let from = 0;
  words.forEach((word, index) => {
    if (!word.breakAfter && index < words.length - 1) return;
    const line = words.slice(from, (from = index + 1));
    const language = languageOf(editableText({ words: line }));
    if (!parts.has(language)) parts.set(language, []);
    for (const each of line) parts.get(language)!.push(each);
  });
  return parts;
}

const withoutLastBreak = (words: CueWord[]) => [
  ...words.slice(0, -1),
  { ...words.at(-1)!, breakAfter: false },
];

/**
 * Parts a file whose cues say the same thing in two languages, a line each. Null for any other file: in mixed
 * speech a line of English turns up only now and then, and is short beside the rest.
 */
export function splitBilingual(cues: readonly Cue[], spoken: TrackLanguage) {
  const parts = cues.map(linesByLanguage);
  const languages = [...new Set(parts.flatMap((part) => [...part.keys()]))];
  const paired = parts.filter((part) => part.size === 2);
  const orders = new Set(paired.map((part) => [...part.keys()].join()));
  const isSentence = (words: CueWord[]) => words.length >= 3;
  const enough = paired.length > 1 || [...(paired[0]?.values() ?? [[]])].every(isSentence);
  if (languages.length !== 2 || orders.size !== 1 || !enough || paired.length < 0.7 * cues.length)
    return null;

  const [main, other] = languages[1] === spoken ? languages.reverse() : languages;
  const cuesIn = (language: TrackLanguage) =>
    cues.flatMap((cue, index) => {
      const words = parts[index]!.get(language);
      return words ? { ...cue, words: withoutLastBreak(words) } : [];
    });
  return { main: cuesIn(main!), other: cuesIn(other!) };
}
