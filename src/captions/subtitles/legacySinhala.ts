/**
 * Before Unicode, Sinhala was typed in fonts such as FM Abhaya, which draw Sinhala shapes for Latin codes. Such
 * text is stored in the order in which it is drawn: `wo wms Y%S ,xldfõ` is අද අපි ශ්‍රී ලංකාවේ.
 */
const pairs = (table: string) =>
  table
    .trim()
    .split(/\s+/)
    .map((entry) => [entry[0]!, entry.slice(1)] as const);

/** Each code, then what the font draws for it. */
const SHAPES = new Map(
  pairs(`
wඅ bඉ Bඊ Wඋ Rඍ Ìඏ Ïඐ tඑ Tඔ ´ඕ
lක Lඛ .ග >ඝ Xඞ Õඟ pච Pඡ cජ ®ඣ [ඤ {ඥ gට Gඨ vඩ Vඪ Kණ ~ඬ ;ත :ථ oද Oධ kන |ඳ mප Mඵ nබ Nභ uම Uඹ
hය rර ,ල jව Yශ Iෂ iස yහ <ළ *ෆ
a් A් dා eැ Eෑ sි Sී qු =ු Qූ +ූ Dෘ fෙ !ෟ xං #ඃ ½ඃ H්‍ය %්‍ර Cක්‍ Fත්‍ Jන්‍
Äඛ් Éච් þඡ් Êජ් Üට් âඩ් åඬ් èධ් íබ් ïම් òඹ් ¾ර් õව් Ùඞ්
Åඛි Ñචි ýඡි ðජි ¯ඣි áටි Àඨි äඩි Îඪි ‚ණි çඬි Óථි Èදි êධි ¢ඳි Ýඵි ìබි ñමි ôඹි ßරි úවි
Çඛී Öචී Âඡී Ôජී °ඣී àටී Áඨී ãඩී Ðඪී Œණී éඬී Òථී §දී ëධී £ඳී Úඵී îබී óමී öඹී Íරී ùවී
ûඤු üඤූ ÿදු ÷ඳු ªඳූ ¨ලු Æලූ ¿ළු Þදා ±දැ ƒඳැ /රැ ?රෑ
Ëක්‍ෂ †ත්‍ථ …ත්‍ව ‡න්‍ද ˆන්‍දා „ද්‍ව ‰ද්‍වි Šද්‍ධ ‹ද්‍ධි øද්‍ර ›ශ්‍රී “ර්‍ණ
", '. @? æ! ¦; (: ^( &) $/ ]% )* }= ¬+ z‘ Z’ ¤– —“ ˜”`),
);

/** ර takes the shapes of ැ and ෑ for its u and ū. */
const AFTER_RA: Record<string, string> = { re: 'රු', rE: 'රූ' };

const LETTER = '[\\u0D9A-\\u0DC6]';
const CLUSTER = `${LETTER}(?:්\\u200D${LETTER})*`;
/** The kombuwa is drawn before the letter that it follows in speech. */
const KOMBUWA_FIRST = new RegExp(`(ෙෙ?)(${CLUSTER}|එ)`, 'g');
const REPAYA_LAST = new RegExp(`(${CLUSTER}[ිී]?)_`, 'g');
const JOINED_AFTER_SIGN = /([ිී]|්(?!\u200D))(්\u200D[රය])/g;

/** Letters and signs that the fonts build from two shapes. */
// prettier-ignore
const COMPOSED: Record<string, string> = {
  'අා': 'ආ', 'අැ': 'ඇ', 'අෑ': 'ඈ', 'උෟ': 'ඌ', 'ඍෘ': 'ඎ', 'එ්': 'ඒ', 'එෙ': 'ඓ', 'ඔ්': 'ඕ', 'ඔෟ': 'ඖ',
  'ෙෙ': 'ෛ', 'ෘෘ': 'ෲ', '`ග': 'ඟ', '`ඩ': 'ඬ', '`ද': 'ඳ', '`ජ': 'ඦ', '`ඡ': 'ඦ',
  '`ව': 'ද්‍ව', '`ධ': 'ද්‍ධ', '`ඨ': 'ට්‍ඨ', 'ක්‍ධ': 'ඣ',
};
const PARTS = new RegExp(Object.keys(COMPOSED).join('|'), 'g');
const compose = (text: string) => text.replace(PARTS, (parts) => COMPOSED[parts]!);

export function fromLegacySinhala(text: string): string {
  const shapes = text.replace(/r[eE]|[^]/g, (code) => AFTER_RA[code] ?? SHAPES.get(code) ?? code);
  const inSpokenOrder = shapes
    .replace(/`./g, compose)
    .replace(REPAYA_LAST, 'ර්\u200D$1')
    .replace(JOINED_AFTER_SIGN, '$2$1')
    .replace(KOMBUWA_FIRST, '$2$1');
  return compose(inSpokenOrder).normalize('NFC');
}

export const isLegacyFont = (name = ''): boolean => /^@?FM[ _-]?[a-z]{3}/i.test(name.trim());

const SYLLABLE = `(?:[\\u0D85-\\u0D96]|${CLUSTER}[්\\u0DCF-\\u0DDE\\u0DF2]?)[ංඃ]?`;
const WELL_FORMED = new RegExp(`^[^\\u0D80-\\u0DFF]*(?:${SYLLABLE})+[^\\u0D80-\\u0DFF]*$`);
/** Runs of codes that are everyday Sinhala, and that neither English nor Singlish has. */
const TELLTALE = /[;,<][a-z]|[a-z]%|f[hjkmopuy][adf]|f[^\0-~]|[hjkr][jf]|[jk]d|[jl]k|wm|^[wbt][dfjkmnsv]/;

/** Whether words that name no font are legacy Sinhala: they read as Sinhala, and as nothing else. */
export function looksLegacy(texts: readonly string[]): boolean {
  const words = texts.filter((text) => /[a-z][^]*[a-zà-ÿ]/i.test(text));
  const share = (test: (word: string) => boolean) => words.filter(test).length / words.length;
  return (
    words.length >= 4 &&
    !texts.some((word) => /[\u0B80-\u0DFF]/.test(word)) &&
    share((word) => TELLTALE.test(word)) >= 0.3 &&
    share((word) => WELL_FORMED.test(fromLegacySinhala(word))) >= 0.9
  );
}
