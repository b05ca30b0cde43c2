import type { ScriptLanguage } from '../model';

const AMOUNT = String.raw`\d+(?:[,.]\d+)*`;

const CLAIMS: { pattern: RegExp; english: string; sinhala: string }[] = [
  { pattern: /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g, english: 'email', sinhala: 'ඊමේල් ලිපිනය' },
  {
    pattern: /(?:https?:\/\/|www\.)[^\s,]*[\w/]|\b[\w-]{1,63}\.(?:lk|com|net|org)\b(?:\/[\w/-]*)?/gi,
    english: 'link',
    sinhala: 'ලින්ක් එක',
  },
  { pattern: /(?<![\w.])@\w(?:[\w.]*\w)?/g, english: 'account name', sinhala: 'ගිණුමේ නම' },
  { pattern: /(?:\+\d{1,3}[ -]?|\b0)\d(?:[ -]?\d){7,9}\b/g, english: 'phone number', sinhala: 'දුරකථන අංකය' },
  {
    pattern: new RegExp(
      String.raw`(?:\b(?:Rs\.?|LKR|USD)|[$£€]|(?<![\u0D80-\u0DFF])(?:රු\.?|රුපියල්|ඩොලර්)) ?${AMOUNT}(?:\/[-=])?|\b${AMOUNT} ?(?:\/[-=]|(?:rupees|dollars|LKR)\b)`,
      'gi',
    ),
    english: 'price',
    sinhala: 'මිල',
  },
  {
    pattern: new RegExp(String.raw`\b${AMOUNT} ?(?:%|per ?cent\b)|සියයට ?${AMOUNT}`, 'gi'),
    english: 'percentage',
    sinhala: 'ප්‍රතිශතය',
  },
];

const digitsOf = (text: string) => text.replace(/\.0+(?!\d)/, '').replace(/\D/g, '');

/**
 * Turns prices, percentages and contacts that the user never gave into blanks. The prompt forbids them, but
 * one wrong phone number in a published video is too costly to leave to that.
 */
export function blankInvented(given: string, language: ScriptLanguage): (text: string) => string {
  const lowered = given.toLowerCase();
  const figures = new Set((given.match(new RegExp(AMOUNT, 'g')) ?? []).map(digitsOf));
  const joinedDigits = given.replace(/[ -]/g, '');

  function wasGiven(claim: string, kind: string) {
    if (kind === 'phone number') return joinedDigits.includes(digitsOf(claim).slice(-9));
    if (kind === 'price' || kind === 'percentage') return figures.has(digitsOf(claim.replace(/^\D+/, '')));
    const address = claim.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?|^@|\/$/g, '');
    return lowered.includes(address);
  }

  return (text) =>
    CLAIMS.reduce(
      (result, { pattern, english, sinhala }) =>
        result.replace(pattern, (claim) =>
          wasGiven(claim, english) ? claim : `[${language === 'english' ? english : sinhala}]`,
        ),
      text,
    );
}
