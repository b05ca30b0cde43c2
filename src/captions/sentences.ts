import { endsSentence } from './breaks';
import type { Segment, Span, Word } from './model';
import { spanOf } from './timing';

export interface Sentence extends Span {
  words: Word[];
}

/** Speech without full stops is divided at a pause this long, or at the caption that passes this many words. */
const UNPUNCTUATED = { pauseMs: 1200, words: 30 };

/** The spoken sentences, which may begin and end inside a caption. */
export function sentencesOf(segments: readonly Segment[]): Sentence[] {
  const sentences: Sentence[] = [];
  let words: Word[] = [];
  const end = () => {
    if (words.length) sentences.push({ ...spanOf(words), words });
    words = [];
  };
  for (const segment of segments) {
    const pauseMs = segment.words[0]!.startMs - (words.at(-1)?.endMs ?? 0);
    if (pauseMs >= UNPUNCTUATED.pauseMs || words.length >= UNPUNCTUATED.words) end();
    for (const word of segment.words) {
      words.push(word);
      if (endsSentence(word)) end();
    }
  }
  end();
  return sentences;
}
