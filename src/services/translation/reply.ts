import { jsonObjectsIn } from '@/api/google/jsonReply';
import { romanise } from '@/captions/tracks';
import { splitWords } from '@/captions/units';
import { bareWords, isFaithful } from './faithful';
import { type ReplyLine, replyLineSchema, type Target } from './request';

export interface Asked {
  id: number;
  text: string;
  /** It was asked for before, and its answer was not taken. */
  again: boolean;
}

export interface Translated {
  source: string;
  text: string;
}

function quotes({ begins }: ReplyLine, { text }: Asked): boolean {
  const [quoted, said] = [bareWords(begins), bareWords(text)];
  const count = Math.min(3, said.length, Math.max(2, quoted.length));
  return said.slice(0, count).every((word, at) => word === quoted[at]);
}

const openingOf = (text: string) => bareWords(text).slice(0, 3).join(' ');

/**
 * Each line's answers. A model that drops a line often numbers the rest on without it, which would put every later
 * line at the wrong time (https://github.com/MaKTaiL/gemini-srt-translator/issues/21). So an answer goes by the
 * words that it quotes, and by its number only while all the numbers can be trusted.
 */
function answersTo(asked: readonly Asked[], reply: string): Map<Asked, Set<string>> {
  const byId = new Map(asked.map((line) => [line.id, line]));
  const byOpening = new Map<string, Asked | null>();
  for (const line of asked)
    byOpening.set(openingOf(line.text), byOpening.has(openingOf(line.text)) ? null : line);

  const items = jsonObjectsIn(replyLineSchema, reply).map((item) => {
    const numbered = byId.get(item.id);
    return {
      item,
      numbered: numbered && quotes(item, numbered) && numbered,
      quoted: byOpening.get(openingOf(item.begins)),
    };
  });
  const renumbered = items.some(({ numbered, quoted }) => quoted && !numbered);
  const answers = new Map<Asked, Set<string>>();
  for (const { item, numbered, quoted } of items) {
    const line = renumbered ? quoted : numbered;
    if (line)
      answers.set(line, (answers.get(line) ?? new Set<string>()).add(splitWords(item.text).join(' ')));
  }
  return answers;
}

/** Tamil takes about twice the letters that English does, so lengths are compared with the reply's own usual. */
const LENGTH = { leastLetters: 25, stretch: 2 };
const lengthOf = (text: string) => romanise(text).length;

/** Whether an answer seems to hold its neighbour too (https://github.com/rockbenben/subtitle-translator/issues/44). */
function swallows(text: string, source: string, neighbour?: Translated): boolean {
  if (!neighbour) return false;
  const words = bareWords(neighbour.text).join(' ');
  const saidTwice = bareWords(source).join(' ').includes(bareWords(neighbour.source).join(' '));
  return (
    words.length >= 10 && !saidTwice && text !== neighbour.text && bareWords(text).join(' ').includes(words)
  );
}

/**
 * The translations in a reply that can be trusted, by id, and the ids that a cut-off reply never came to. A line
 * that is not here is asked for again, or else stays missing: it is never given another line's words.
 */
export function readTranslations(
  reply: { text: string; cutShort: boolean },
  asked: readonly Asked[],
  target: Target,
  earlier: ReadonlyMap<number, Translated>,
) {
  const answers = answersTo(asked, reply.text);
  // Two answers for one line are its halves, or else one belongs to another.
  const lines = asked.map((line) => ({
    asked: line,
    text: answers.get(line)?.size === 1 ? [...answers.get(line)!][0] : undefined,
  }));
  const cutShort = reply.cutShort || !/[\]`]\s*\}?[^{["]*$/.test(reply.text);
  const reached = cutShort ? asked.map((line) => answers.has(line)).lastIndexOf(true) + 1 : asked.length;

  const ratios = lines.flatMap((line) => (line.text ? lengthOf(line.text) / lengthOf(line.asked.text) : []));
  const usual = ratios.sort((a, b) => a - b)[ratios.length >> 1] ?? 1;
  const given = new Map(
    lines.flatMap(({ asked: { id, text: source }, text }) => (text ? [[id, { source, text }]] : [])),
  );
  const translations = new Map<number, string>();
  lines.forEach(({ asked: { id, text: source, again }, text }, at) => {
    if (!text || !isFaithful(source, text, target)) return;
    const [before, after] = [lines[at - 1], lines[at + 1]].map((line) =>
      line && Math.abs(line.asked.id - id) === 1 ? line : undefined,
    );
    if ([id - 1, id + 1].some((other) => swallows(text, source, earlier.get(other) ?? given.get(other))))
      return;
    // A line with no answer has most likely been merged into a neighbour.
    if ((before && !before.text) || (after && !after.text && at + 1 < reached)) return;
    const expected = usual * lengthOf(source);
    const [shorter, longer] = [Math.min(expected, lengthOf(text)), Math.max(expected, lengthOf(text))];
    const oddLength = longer > LENGTH.stretch * shorter && longer - shorter > LENGTH.leastLetters;
    if (again || !oddLength) translations.set(id, text);
  });
  return { translations, unreached: asked.slice(reached).map(({ id }) => id) };
}
