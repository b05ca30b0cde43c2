import { groupWords, MAX_LINES, wrapLines } from '../lines';
import type { Segment } from '../model';

const table = (rows: string) =>
  new Map(
    rows
      .trim()
      .split(/\s+/)
      .map((row) => [row[0]!, row.slice(1)]),
  );

// As people type in chats: long vowels are not marked, nor are the two kinds of n, l and d.
const CONSONANTS = table(`
කk ඛkh ගg ඝgh ඞng ඟng චch ඡch ජj ඣjh ඤny ඥgn ඦnj ටt ඨt ඩd ඪd ණn ඬnd තth ථth දd ධdh නn ඳnd
පp ඵp බb භbh මm ඹmb යy රr ලl වw ශsh ෂsh සs හh ළl ෆf`);
const VOWELS = table('අa ආa ඇa ඈae ඉi ඊi උu ඌu ඍri ඎri ඏli ඐli එe ඒe ඓai ඔo ඕo ඖau ංn ඃh ෴.');
const SIGNS = table('් ාa ැa ෑae ිi ීi ුu ූu ෘru ෲru ෙe ේe ෛai ොo ෝo ෞau ෟlu ෳlu');

const SYLLABLE = /([\u0D9A-\u0DC6])\p{Cf}?((?!ං|ඃ)\p{M})?\p{Cf}*|[\u0D80-\u0DFF]\p{Cf}*/gu;

/** Writes Sinhala in Latin letters, "mama heta gedara yanawa", and leaves all else as it is. */
export const romanise = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/ශ්\u200D?රී/g, 'ස්රී')
    // හොඳයි is "hondai", and ස්තූතියි "sthuthiyi".
    .replace(/((?!ඉ|ඊ|ි|ී|්)(?:[අ-ෆ]|\p{M}))යි/gu, '$1ඉ')
    .replace(SYLLABLE, (match, consonant?: string, sign?: string) =>
      consonant
        ? (CONSONANTS.get(consonant) ?? '') + (sign ? (SIGNS.get(sign) ?? '') : 'a')
        : (VOWELS.get(match[0]!) ?? SIGNS.get(match[0]!) ?? ''),
    );

const known = new WeakMap<Segment, Segment[]>();

function inSinglish(segment: Segment): Segment[] {
  if (segment.words.every((word) => word.script !== 'sinhala')) return [segment];
  const words = segment.words.map((word) =>
    word.script === 'sinhala'
      ? { ...word, text: romanise(word.text) || '-', script: 'latin' as const }
      : word,
  );
  if (wrapLines(words).length <= MAX_LINES) return [{ ...segment, words }];
  // Latin letters take more room, so a full caption becomes two.
  return groupWords(words, segment).map((part, at, parts) => ({
    ...segment,
    startMs: at === 0 ? segment.startMs : part.startMs,
    endMs: parts[at + 1]?.startMs ?? segment.endMs,
    words: part.words,
  }));
}

/** Word for word, so that each keeps its id, times and emphasis. */
export const singlishOf = (segments: readonly Segment[]): Segment[] =>
  segments.flatMap((segment) => {
    if (!known.has(segment)) known.set(segment, inSinglish(segment));
    return known.get(segment)!;
  });
