export const TRACK_LANGUAGES = ['en', 'si', 'ta'] as const;
export type TrackLanguage = (typeof TRACK_LANGUAGES)[number];

export const LETTERS: Record<TrackLanguage, RegExp> = {
  en: /[A-Za-z]/g,
  si: /[\u0D80-\u0DFF]/g,
  ta: /[\u0B80-\u0BFF]/g,
};

export const lettersOf = (text: string, language: TrackLanguage): number =>
  text.match(LETTERS[language])?.length ?? 0;

/** Sinhala and Tamil are full of English words, while English holds next to none of theirs. */
export function languageOf(text: string): TrackLanguage {
  const local = lettersOf(text, 'ta') > lettersOf(text, 'si') ? 'ta' : 'si';
  return lettersOf(text, local) * 20 > lettersOf(text, 'en') ? local : 'en';
}
