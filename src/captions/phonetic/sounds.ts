/**
 * How Sinhala is typed in Latin letters. Each spelling lists the letters that it may stand for, likeliest
 * first, because people don't mark long vowels or the two kinds of t, d, n and l.
 */
const table = (rows: Record<string, string>) =>
  new Map(Object.entries(rows).map(([latin, letters]) => [latin, letters.split(' ')]));

// prettier-ignore
export const CONSONANTS = table({
  k: 'ක ඛ', kh: 'ඛ', c: 'ක ච', q: 'ක', x: 'ක්ස', g: 'ග ඝ', gh: 'ඝ', ng: 'ංග ඟ න්ග', gn: 'ඥ ග්න', kn: 'ක්න ඤ',
  ch: 'ච ඡ', chch: 'ච්ච', j: 'ජ', t: 'ට ත', th: 'ත ථ', d: 'ද ඩ', dh: 'ධ ද', n: 'න ණ',
  nd: 'න්ද ඳ ණ්ඩ ඬ න්ඩ', ndh: 'න්ද ඳ න්ධ', p: 'ප', ph: 'ෆ ඵ', b: 'බ භ', bh: 'භ', m: 'ම', mb: 'ඹ ම්බ',
  y: 'ය', r: 'ර', l: 'ල ළ', v: 'ව', w: 'ව', s: 'ස ශ ෂ', sh: 'ශ ෂ', z: 'ස', h: 'හ', f: 'ෆ',
});

// prettier-ignore
export const VOWELS = table({
  a: 'අ ආ ඇ ඈ', aa: 'ආ ඈ', ae: 'ඇ ඈ', aee: 'ඈ', aae: 'ඈ', i: 'ඉ ඊ', ii: 'ඊ', ee: 'ඒ ඊ', u: 'උ ඌ', uu: 'ඌ',
  e: 'එ ඒ ඇ ඈ', o: 'ඔ ඕ', oo: 'ඕ ඌ', au: 'ඖ',
});

/** The sign that each vowel takes after a consonant. */
// prettier-ignore
export const VOWEL_SIGNS: Record<string, string> = {
  අ: '', ආ: 'ා', ඇ: 'ැ', ඈ: 'ෑ', ඉ: 'ි', ඊ: 'ී', උ: 'ු', ඌ: 'ූ', එ: 'ෙ', ඒ: 'ේ', ඔ: 'ො', ඕ: 'ෝ', ඖ: 'ෞ',
};
