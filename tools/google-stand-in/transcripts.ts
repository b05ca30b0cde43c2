import type { Span, TimedWord } from '@/captions/model';

const MAX_PHRASE_WORDS = 7;
const PHRASE_PAUSE_MS = 300;

/** Groups words at pauses and sentence ends, as a model does. */
export function phrasesOf(words: TimedWord[]): TimedWord[] {
  const phrases: TimedWord[] = [];
  let count = 0;
  for (const { text, startMs, endMs } of words) {
    const last = phrases.at(-1);
    if (
      last &&
      count++ < MAX_PHRASE_WORDS &&
      startMs - last.endMs < PHRASE_PAUSE_MS &&
      !/[.?!]$/.test(last.text)
    ) {
      Object.assign(last, { text: `${last.text} ${text}`, endMs });
    } else {
      phrases.push({ text, startMs, endMs });
      count = 1;
    }
  }
  return phrases;
}

const retime = (phrases: TimedWord[], move: (timeMs: number) => number) =>
  phrases.map(({ text, startMs, endMs }) => ({ text, startMs: move(startMs), endMs: move(endMs) }));

/** A general model's times: in tenths of a second, wandering by a few tenths, and falling behind by 1%. */
export const estimated = (phrases: TimedWord[]): TimedWord[] =>
  retime(phrases, (at) => {
    const guess = at * 0.99 + 280 * Math.sin(at / 3100) + 110 * Math.sin(at / 470);
    return Math.max(0, Math.round(guess / 100) * 100);
  });

const pad = (value: number, digits = 2) => String(Math.floor(value)).padStart(digits, '0');
const minutes = (at: number) => `${pad(at / 60_000)}:${pad((at / 1000) % 60)}`;

const NOTATIONS: Record<string, (timeMs: number, index: number) => string | number> = {
  usual: (at) => `${minutes(at)}.${pad(at % 1000, 3)}`,
  mixedNotation: (at, index) =>
    `${index % 2 ? '00:' : ''}${minutes(at)}${index % 3 ? ',' : '.'}${pad(at % 1000, 3)}`,
  colonMilliseconds: (at) => `${minutes(at)}:${pad(at % 1000, 3)}`,
  colonHundredths: (at) => `${minutes(at)}:${pad((at % 1000) / 10)}`,
  wholeHours: (at) => `00:${minutes(at + 500)}`,
  plainSeconds: (at) => at / 1000,
  plainMilliseconds: (at) => String(Math.round(at)),
  noTimes: () => '',
};

const middleThird = (phrases: TimedWord[], index: number) =>
  index >= Math.floor(phrases.length / 3) && index < Math.ceil((phrases.length * 2) / 3);
const firstHalf = (phrases: TimedWord[]) => phrases.slice(0, Math.ceil(phrases.length / 2));

/** Moves letters into Unicode's Tamil block: gibberish, which is what a confused model writes. */
const tamil = (text: string) =>
  text.replace(/[^\s.,?!]/gu, (letter) => 'கசடதபறமனலவ'[letter.charCodeAt(0) % 10]!);

const ROMANISED = ['mama', 'eka', 'karanawa', 'ada', 'hari', 'oyata', 'thiyenawa', 'lassanai'];

function repeated(phrase: TimedWord, count: number, stepMs: number): TimedWord[] {
  return Array.from({ length: count }, (_, i) => ({
    text: phrase.text,
    startMs: phrase.endMs + i * stepMs,
    endMs: phrase.endMs + (i + 1) * stepMs,
  }));
}

function swapMiddle(phrases: TimedWord[], swap: (a: TimedWord, b: TimedWord) => TimedWord) {
  const first = Math.floor(phrases.length / 2) - 1;
  const partner = (i: number) =>
    i === first ? phrases[i + 2] : i === first + 2 ? phrases[first] : undefined;
  return phrases.map((phrase, i) => (partner(i) ? swap(phrase, partner(i)!) : phrase));
}

/** The longest stretch in which nothing is said. */
function widestGap(phrases: TimedWord[], durationMs: number): Span {
  const edges = [...phrases, { startMs: durationMs, endMs: durationMs }];
  return edges
    .map(({ startMs }, i) => ({ startMs: edges[i - 1]?.endMs ?? 0, endMs: startMs }))
    .reduce((a, b) => (b.endMs - b.startMs > a.endMs - a.startMs ? b : a));
}

export const INVENTED = 'Thanks for watching, subscribe below';

const dropWord = (phrase: TimedWord, pattern: RegExp) => ({
  ...phrase,
  text: phrase.text.replace(pattern, ''),
});

type Spoil = (phrases: TimedWord[], durationMs: number) => TimedWord[];

const SPOILERS: Record<string, Spoil> = {
  drift: (phrases) => retime(phrases, (at) => at * 0.93),
  beyondEnd: (phrases) => retime(phrases, (at) => at * 1.25),
  offsetTimes: (phrases) => retime(phrases, (at) => at + 600_000),
  timesOutOfOrder: (phrases) => swapMiddle(phrases, (own, other) => ({ ...other, text: own.text })),
  linesOutOfOrder: (phrases) => swapMiddle(phrases, (_, other) => other),
  truncate: firstHalf,
  stopEarly: firstHalf,
  loop: (phrases) => [...firstHalf(phrases), ...repeated(firstHalf(phrases).at(-1)!, 300, 1500)],
  passageLoop: (phrases) => {
    const passage = firstHalf(phrases);
    return [0, 1, 2].flatMap((round) => retime(passage, (at) => at + round * passage.at(-1)!.endMs));
  },
  wordLoop: (phrases) =>
    phrases.map((phrase, i) =>
      i === 1 ? { ...phrase, text: phrase.text + ` ${phrase.text.split(' ').at(-1)}`.repeat(2500) } : phrase,
    ),
  doubleLine: (phrases) => phrases.flatMap((phrase, i) => (i === 1 ? [phrase, phrase] : [phrase])),
  skip: (phrases) => phrases.filter((_, i) => !middleThird(phrases, i)),
  loseFirstLine: (phrases) => phrases.slice(1),
  loseLastWord: (phrases) => [...phrases.slice(0, -1), dropWord(phrases.at(-1)!, /\s*\S+$/)],
  invent: (phrases, durationMs) =>
    [...phrases, { ...widestGap(phrases, durationMs), text: INVENTED }].sort((a, b) => a.startMs - b.startMs),
  inventAtEnd: (phrases, durationMs) => [
    ...phrases,
    { text: INVENTED, startMs: durationMs + 500, endMs: durationMs + 3000 },
  ],
  soundTags: (phrases) =>
    phrases.map((phrase, i) => (i % 2 ? phrase : { ...phrase, text: `[music] ${phrase.text} ♪` })),
  wrongScript: (phrases) =>
    phrases.map((phrase, i) => (middleThird(phrases, i) ? { ...phrase, text: tamil(phrase.text) } : phrase)),
  romanised: (phrases) =>
    phrases.map((phrase) => ({
      ...phrase,
      text: phrase.text.replace(/[\u0d80-\u0dff]\S*/g, (word) => ROMANISED[word.length % ROMANISED.length]!),
    })),
  nothingHeard: () => [],
};

export const spoil = (phrases: TimedWord[], durationMs: number, fault = ''): TimedWord[] =>
  (phrases.length ? SPOILERS[fault]?.(phrases, durationMs) : undefined) ?? phrases;

/** The reply's text and how it ends. */
export function writeTranscript(phrases: TimedWord[], fault = '') {
  const notation = NOTATIONS[fault] ?? NOTATIONS.usual!;
  const json = JSON.stringify(
    phrases.map(({ text, startMs, endMs }, i) => ({
      text,
      start: notation(startMs, i),
      end: notation(endMs, i),
    })),
  );
  if (['truncate', 'loop', 'passageLoop'].includes(fault)) {
    return { text: `${json.slice(0, -1)},{"text":"ඊළ`, finishReason: 'MAX_TOKENS' };
  }
  if (fault === 'prose') return { text: 'I am sorry, but I cannot listen to audio.', finishReason: 'STOP' };
  return {
    text: fault === 'fenced' ? `Here it is:\n\`\`\`json\n${json}\n\`\`\`` : json,
    finishReason: 'STOP',
  };
}
