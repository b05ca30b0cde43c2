/** How many syllables each part of a spoken number has. */
interface Counting {
  /** 0 to 19. */
  small: number[];
  /** 20, 30 … 90, from index 2. */
  tens: number[];
  /** From the largest down. */
  scales: [size: number, syllables: number][];
  point: number;
  percent: number;
}

const COUNTING: Record<'sinhala' | 'latin', Counting> = {
  latin: {
    small: [2, 1, 1, 1, 1, 1, 1, 2, 1, 1, 1, 3, 1, 2, 2, 2, 2, 3, 2, 2],
    tens: [0, 0, 2, 2, 2, 2, 2, 3, 2, 2],
    scales: [
      [1e9, 2],
      [1e6, 2],
      [1e3, 2],
      [100, 2],
    ],
    point: 1,
    percent: 2,
  },
  // Sinhala counts in කෝටි and ලක්ෂ.
  sinhala: {
    small: [4, 2, 2, 2, 3, 2, 2, 2, 2, 3, 3, 4, 3, 4, 4, 4, 4, 3, 4, 5],
    tens: [0, 0, 2, 2, 3, 2, 2, 2, 2, 2],
    scales: [
      [1e7, 2],
      [1e5, 2],
      [1e3, 1],
      [100, 1],
    ],
    point: 3,
    percent: 3,
  },
};

function whole(value: number, counting: Counting): number {
  if (value < 20) return counting.small[value]!;
  const [size, syllables] = counting.scales.find(([scale]) => value >= scale) ?? [10, 0];
  const count = Math.floor(value / size);
  const head = size === 10 ? counting.tens[count]! : whole(count, counting) + syllables;
  return head + (value % size ? whole(value % size, counting) : 0);
}

const digitByDigit = (digits: string, counting: Counting) =>
  [...digits].reduce((total, digit) => total + counting.small[Number(digit)]!, 0);

/** The syllables of a number written in digits, such as `2,500`, `4.5`, `20%`, `1998` or a phone number. */
export function numeralSyllables(numeral: string, language: keyof typeof COUNTING): number {
  const counting = COUNTING[language];
  const [integer = '', ...fractions] = numeral.replace(/[,%]/g, '').split('.');
  const isCode = /^0\d/.test(integer) || integer.length > (numeral.includes(',') ? 12 : 8);
  const isYear = language === 'latin' && /^(19\d\d|20[1-9]\d)$/.test(numeral);

  let total = numeral.endsWith('%') ? counting.percent : 0;
  if (isCode) total += digitByDigit(integer, counting);
  else if (isYear)
    total += whole(Number(integer.slice(0, 2)), counting) + whole(Number(integer) % 100, counting);
  else total += whole(Number(integer), counting);
  return fractions.reduce((all, digits) => all + counting.point + digitByDigit(digits, counting), total);
}
