/** A way to write something, and how unlikely it is. The likeliest costs nothing. */
export interface Spelling {
  text: string;
  cost: number;
}

/** `'ක ඛ:4'` is ක at no cost and ඛ at 4. */
export const spellings = (list: string): Spelling[] =>
  list.split(' ').map((item) => ({ text: item.split(':')[0]!, cost: Number(item.split(':')[1] ?? 0) }));

/**
 * How Sinhala is typed in Latin letters. Each spelling lists the letters that it may stand for, because people
 * don't mark long vowels or the two kinds of t, d, n and l.
 */
const table = (rows: Record<string, string>) =>
  new Map(Object.entries(rows).map(([latin, list]) => [latin, spellings(list)]));

// prettier-ignore
export const CONSONANTS = table({
  k: 'ක ඛ:5', kh: 'ඛ', c: 'ක ච:1', q: 'ක', x: 'ක්ස', g: 'ග ඝ:5', gh: 'ඝ', ng: 'ංග ඟ:0.3 න්ග:0.6', gn: 'ඥ ග්න:1',
  kn: 'ක්න ඤ:2', ch: 'ච ඡ:3', chch: 'ච්ච', j: 'ජ', jh: 'ඣ', t: 'ට ත:2.5 ඨ:4', th: 'ත ථ:3', d: 'ද ඩ:1.6 ධ:3.5',
  dh: 'ධ ද:1', n: 'න ණ:2.2', nd: 'න්ද ඳ:0.1 ණ්ඩ:1.4 ඬ:1.8 න්ඩ:2', ndh: 'න්ධ න්ද:0.5 ඳ:0.7', ny: 'න්‍ය න්ය:1 ඤ:2',
  p: 'ප ඵ:5', ph: 'ෆ ඵ:1', b: 'බ භ:3', bh: 'භ', m: 'ම', mb: 'ඹ ම්බ:0.2', mbh: 'ම්භ', y: 'ය', r: 'ර', l: 'ල ළ:1.6', v: 'ව', w: 'ව',
  s: 'ස ශ:3.5 ෂ:4', sh: 'ශ ෂ:0.8', z: 'ස', h: 'හ', f: 'ෆ',
});

// prettier-ignore
export const VOWELS = table({
  a: 'අ ආ:1.3 ඇ:2.6 ඈ:4.5', aa: 'ආ ඈ:2', ae: 'ඇ ඈ:0.3', aee: 'ඈ', aae: 'ඈ', i: 'ඉ ඊ:1.7', ii: 'ඊ', ee: 'ඒ ඊ:0.5',
  u: 'උ ඌ:2.4', uu: 'ඌ', e: 'එ ඒ:1 ඇ:2 ඈ:3.8', o: 'ඔ ඕ:0.4', oo: 'ඕ ඌ:0.5', au: 'ඖ',
});

/** ඇ belongs to a word's first syllable, and a last e or o is mostly long. */
export const FIRST_VOWELS = table({ a: 'අ ඇ:1.1 ආ:1.3 ඈ:3.5', e: 'එ ඇ:0.6 ඒ:1.1 ඈ:3' });
export const LAST_VOWELS = table({
  a: 'අ ආ:1.2 ඈ:4 ඇ:5',
  e: 'ඒ එ:1.2 ඈ:3 ඇ:4',
  o: 'ඕ ඔ:1',
  u: 'උ ඌ:2',
  i: 'ඉ ඊ:1.2',
});

/** The sign that each vowel takes after a consonant. */
// prettier-ignore
export const VOWEL_SIGNS: Record<string, string> = {
  අ: '', ආ: 'ා', ඇ: 'ැ', ඈ: 'ෑ', ඉ: 'ි', ඊ: 'ී', උ: 'ු', ඌ: 'ූ', එ: 'ෙ', ඒ: 'ේ', ඔ: 'ො', ඕ: 'ෝ', ඖ: 'ෞ',
  ඓ: 'ෛ', ඍ: 'ෘ',
};

/** Endings whose long vowels nobody types, and letters that follow from their neighbours. Each lowers a cost. */
export const HABITS: [RegExp, number][] = [
  [/(?:නවා|.{3}ලා|ුණා|.{2}ත්තා)(?:ම|ද|ත්)?$/, 1.4],
  [/(?:[ුිර]ණ[ාුි]|ුණේ|රණය?|ෂණ|ාණ)/, 1.6],
  [/(?:ීම|ීමට|ීමේ|ීමෙන්|ීමක්|ීම්|ේදී|[ටන]්?දී|.කාර)/, 1.6],
  [/(?:ක්ෂ|ෂ්ට|ෂ්ඨ|ස්ථා|ර්ථ)/, 2],
  [/(?:න්ග[ේෙ]|යාගේ|වරයා.?)$/, 1.5],
  [/(?:ාව(?:ක්|ට|කි)?|ාවේ|ාවෙන්)$/, 0.9],
];
