const ENGLISH_SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ENGLISH_SCALES = [
  [1e6, 'million'],
  [1000, 'thousand'],
  [100, 'hundred'],
] as const;

function english(value: number): string {
  if (value < 20) return ENGLISH_SMALL[value]!;
  const rest = (unit: number) => (value % unit ? ` ${english(value % unit)}` : '');
  const scale = ENGLISH_SCALES.find(([unit]) => value >= unit);
  if (!scale) return ENGLISH_TENS[Math.floor(value / 10) - 2]! + rest(10);
  return `${english(Math.floor(value / scale[0]))} ${scale[1]}${rest(scale[0])}`;
}

const SINHALA_SMALL =
  'බිංදුව එක දෙක තුන හතර පහ හය හත අට නවය දහය එකොළහ දොළහ දහතුන දාහතර පහළොව දාසය දාහත දහඅට දහනවය'.split(' ');
const SINHALA_TENS = 'විසි තිස් හතළිස් පනස් හැට හැත්තෑ අසූ අනූ'.split(' ');
/** The forms of one to nine that come before a hundred or a thousand. */
const SINHALA_STEMS = 'එක් දෙ තුන් හාර පන් හය හත් අට නව'.split(' ');
/** Each has one form before more digits, and one that ends a number. */
const SINHALA_SCALES = [
  [1e5, 'ලක්ෂ', 'ලක්ෂය'],
  [1000, 'දහස්', 'දහස'],
  [100, 'සිය', 'සීය'],
] as const;

function sinhala(value: number): string {
  if (value < 20) return SINHALA_SMALL[value]!;
  const rest = (unit: number) => (value % unit ? ` ${sinhala(value % unit)}` : '');
  const scale = SINHALA_SCALES.find(([unit]) => value >= unit);
  if (!scale) return SINHALA_TENS[Math.floor(value / 10) - 2]! + rest(10);
  const count = Math.floor(value / scale[0]);
  return `${SINHALA_STEMS[count - 1] ?? sinhala(count)}${value % scale[0] ? scale[1] : scale[2]}${rest(scale[0])}`;
}

const SPEAKERS = {
  en: {
    say: english,
    symbols: { '.': 'point', '%': 'percent', $: 'dollars', '&': 'and', '+': 'plus', '@': 'at' },
  },
  si: { say: sinhala, symbols: { '.': 'දශම', '%': 'සියයට', $: 'ඩොලර්', '&': 'සහ', '+': 'ප්ලස්', '@': 'ඇට්' } },
};
export type Language = keyof typeof SPEAKERS;

/** The text with its digits and spoken symbols written out as they are most likely said. */
export function spellNumbers(text: string, language: Language): string {
  const { say, symbols } = SPEAKERS[language];
  const oneByOne = (digits: string) => [...digits].map((digit) => say(Number(digit))).join(' ');
  const whole = (written: string) => {
    const digits = written.replace(/,/g, '');
    if (digits.startsWith('0') || digits.length > 9) return oneByOne(digits);
    const isYear = language === 'en' && /^(1[1-9]|20)[1-9]\d$/.test(written);
    return isYear
      ? `${say(Number(digits.slice(0, 2)))} ${say(Number(digits.slice(2)))}`
      : say(Number(digits));
  };
  return text
    .replace(
      /(\d+(?:,\d{2,3}(?=,\d{3})|,\d{3})*)(?:\.(\d+)|st|nd|rd|th)?/g,
      (_, digits: string, decimals?: string) =>
        decimals ? ` ${whole(digits)} ${symbols['.']} ${oneByOne(decimals)} ` : ` ${whole(digits)} `,
    )
    .replace(/[%$&+@]/g, (symbol) => ` ${symbols[symbol as keyof typeof symbols]} `);
}
