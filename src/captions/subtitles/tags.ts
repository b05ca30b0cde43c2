import { type CueWord, type Run, wordsOfRuns } from './cues';
import { withoutJoiners } from './markup';
import { parseTime } from './timingLine';

/**
 * The words of an SRT or VTT cue. `tag` matches the format's tags, and captures each whole. A time among them,
 * `<00:01.500>`, starts the word that follows it.
 */
export function taggedWords(
  text: string,
  startMs: number,
  tag: RegExp,
  decode: (text: string) => string,
): CueWord[] {
  const runs: Run[] = [];
  const open: string[] = [];
  let timeMs = startMs;
  let timed = false;
  text.split(tag).forEach((piece, index) => {
    if (index % 2 === 0) {
      const markup = open.join('');
      const font = /^.*face\s*=\s*["']?([^"'>]+)/i.exec(markup)?.[1];
      runs.push({ text: withoutJoiners(decode(piece)), markup, font, startMs: timeMs });
    } else if (/^<\d/.test(piece)) {
      timeMs = parseTime(piece.slice(1, -1)) ?? timeMs;
      timed = true;
    } else if (piece.startsWith('</')) open.pop();
    else if (piece.startsWith('<') && open.length < 8) open.push(piece);
  });
  return wordsOfRuns(timed ? runs : runs.map(({ startMs: _, ...run }) => run));
}
