import { BLANK, blanksIn } from '../draft';
import type { ScriptLanguage } from '../model';

const AMOUNT = String.raw`\d+(?:[,.]\d+)*`;
/** A figure of a hundred or more. A smaller one with no currency is more often a count. */
const LARGE = String.raw`(?<![\d.,:]|\w)(?:\d{1,3}(?:,\d{3})+|\d{3,})(?:\.\d+)?(?![\d,]*\d)`;
/** In Sinhala a unit comes before its figure. */
const UNIT = String.raw`(?:ග්‍රෑම්|කිලෝ|මීටර්|ලීටර්|අඩි|සැතපුම්|අවුරුදු|වසර|වර්ෂ|මාස|දවස්|දින|පැය|විනාඩි|මිනිත්තු|තත්පර|පිටු|පඩි|අංශක|කැලරි|දෙනා) `;
const PRICE_WORD = String.raw`(?:මිල|ගාණ|ගණන|ගාන|වියදම|[Pp]rice|[Cc]ost)`;

const PRICES = [
  String.raw`(?:\b(?:Rs\.?|LKR|USD)|[$£€]|(?<![\u0D80-\u0DFF])(?:රු\.?|රුපියල්|ඩොලර්)) ?${AMOUNT}(?:\/[-=])?`,
  String.raw`\b${AMOUNT} ?(?:\/[-=]|(?:rupees|dollars|bucks|LKR)\b)`,
  // With no currency: "2500යි", "මිල 2500ක්", "costs 2,500."
  String.raw`(?<!${UNIT})${LARGE}(?= ?යි)`,
  String.raw`(?<=${PRICE_WORD}[^.!?\d\n]{0,20})(?<!${UNIT})${LARGE}(?=ක්|ක?ට| ?[.,!?]|$)`,
  String.raw`(?<=\b(?:only|just|for) )(?!(?:19|20)\d\d\b)${LARGE}(?=[.,!?]|$)`,
];

interface Kind {
  pattern: RegExp;
  english: string;
  sinhala: string;
  /** What makes two claims the same one, however they are written. */
  keyOf: (claim: string) => string;
}

const address = (claim: string) => claim.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?|^@|\/$/g, '');
const figure = (claim: string) => new RegExp(AMOUNT).exec(claim)![0].replace(/,|\.0+$/g, '');
/** Without the country's code or the leading zero. */
const localNumber = (claim: string) => claim.replace(/\D/g, '').replace(/^(?:94|0)/, '');

const KINDS: Kind[] = [
  { pattern: /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g, english: 'email', sinhala: 'ඊමේල් ලිපිනය', keyOf: address },
  {
    pattern: /(?:https?:\/\/|www\.)[^\s,]*[\w/]|\b[\w-]{1,63}\.(?:lk|com|net|org)\b(?:\/[\w/-]*)?/gi,
    english: 'link',
    sinhala: 'ලින්ක් එක',
    keyOf: address,
  },
  { pattern: /(?<![\w.])@\w(?:[\w.]*\w)?/g, english: 'account name', sinhala: 'ගිණුමේ නම', keyOf: address },
  {
    pattern: /(?:\+\d{1,3}[ -]?\d|\(0\d{1,2}\)|\b0\d)(?:[ -]?\d){7,9}\b/g,
    english: 'phone number',
    sinhala: 'දුරකථන අංකය',
    keyOf: localNumber,
  },
  { pattern: new RegExp(PRICES.join('|'), 'gim'), english: 'price', sinhala: 'මිල', keyOf: figure },
  {
    pattern: new RegExp(String.raw`\b${AMOUNT} ?(?:%|per ?cent\b)|සියයට ?${AMOUNT}`, 'gi'),
    english: 'percentage',
    sinhala: 'ප්‍රතිශතය',
    keyOf: figure,
  },
];

/** Blanks for figures, of which each mention may be another. */
const FIGURE_BLANK = /price|cost|percent|discount|amount|මිල|ගාණ|ගණන|ප්‍රතිශත|වට්ටම/i;

const figuresIn = (text: string) => text.match(new RegExp(AMOUNT, 'g')) ?? [];

/** Tells whether the user gave a claim of the reply. */
function checker(given: string, reply: string): (claim: string, kind: Kind) => boolean {
  const lowered = given.toLowerCase();
  const quoted = new Set(figuresIn(reply).map(figure));
  // "Rs.50,120" may be two prices, and is when the reply gives both.
  const listed = figuresIn(given)
    .map((each) => each.split(','))
    .filter((parts) => parts.every((part) => quoted.has(part)));
  const figures = new Set([...figuresIn(given).map(figure), ...listed.flat()]);
  const digits = given.replace(/[ ().-]/g, '');
  return (claim, { keyOf }) => {
    if (keyOf === figure) return figures.has(figure(claim));
    if (keyOf === address) return lowered.includes(address(claim));
    return given.includes(claim) || digits.includes(localNumber(claim).slice(0, 9));
  };
}

/**
 * Turns prices, percentages and contacts that the user never gave into blanks. The prompt forbids them, but one
 * wrong phone number in a published video is too costly to leave to that. Filling a blank fills all of its name, so
 * each different value in the reply gets a name of its own.
 */
export function blankInvented(given: string, language: ScriptLanguage, reply = ''): (text: string) => string {
  const wasGiven = checker(given, reply);
  const known = new Set(blanksIn(given));
  const taken = new Set(known);
  const blankOfValue = new Map<string, string>();

  function freeBlank(name: string): string {
    let blank = `[${name}]`;
    for (let n = 2; taken.has(blank); n++) blank = `[${name.replace(/ \d+$/, '')} ${n}]`;
    taken.add(blank);
    return blank;
  }

  function blankFor(claim: string, kind: Kind): string {
    const value = `${kind.english} ${kind.keyOf(claim)}`;
    if (!blankOfValue.has(value))
      blankOfValue.set(value, freeBlank(language === 'english' ? kind.english : kind.sinhala));
    return blankOfValue.get(value)!;
  }

  /** The model's own blanks for figures are told apart too, unless the script had them already. */
  function ownBlank(blank: string): string {
    if (!known.has(blank) && FIGURE_BLANK.test(blank)) return freeBlank(blank.slice(1, -1));
    taken.add(blank);
    return blank;
  }

  return (text) =>
    KINDS.reduce(
      (result, kind) =>
        result.replace(kind.pattern, (claim) => (wasGiven(claim, kind) ? claim : blankFor(claim, kind))),
      text.replace(BLANK, ownBlank),
    );
}
