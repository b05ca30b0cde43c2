import { decodeHTML } from 'entities/decode';
import { positionInRow } from './assLook';
import type { FoundCues } from './cues';
import type { TextCue } from './lines';
import { formatTimestamp } from './markup';
import { taggedWords } from './tags';
import { parseTimingLine } from './timingLine';

const escapeText = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export function writeVtt(cues: readonly TextCue[]): string {
  const blocks = cues.map((cue) => {
    const lines = [...cue.main, ...cue.second].map(escapeText);
    const times = `${formatTimestamp(cue.startMs, '.')} --> ${formatTimestamp(cue.endMs, '.')}`;
    return `${times}\n${lines.join('\n')}\n\n`;
  });
  return `WEBVTT\n\n${blocks.join('')}`;
}

const TAG = /(<\/?[a-z\d][^<>]{0,200}>)/i;
const NOT_A_CUE = /^(?:WEBVTT|NOTE|STYLE|REGION)\b/;

/** Runs of lines between blank ones. An arrow also starts a block, unless only a cue's name precedes it. */
function blocksOf(lines: readonly string[]): string[][] {
  const blocks: string[][] = [];
  let open: string[] | null = null;
  for (const line of lines) {
    // YouTube starts a cue's text with a line that holds one space.
    if (line === '' || (line.trim() === '' && !open?.at(-1)?.includes('-->'))) {
      open = null;
      continue;
    }
    if (!open || (line.includes('-->') && (open.length > 1 || parseTimingLine(open[0]!))))
      blocks.push((open = []));
    open.push(line);
  }
  return blocks;
}

/** Teams leaves a blank line between a cue's times and its text. */
function joinStrayText(blocks: readonly string[][]): string[][] {
  const joined: string[][] = [];
  for (const block of blocks) {
    const isText = !NOT_A_CUE.test(block[0]!) && !block.some((line) => line.includes('-->'));
    if (isText && parseTimingLine(joined.at(-1)?.at(-1) ?? '')) joined.push(joined.pop()!.concat(block));
    else joined.push(block);
  }
  return joined;
}

/** A `line` setting counts rows from the top, or gives a share of the height. */
const isAtTop = (timing: string) => /\sline:(?:[0-3]|[0-2]?\d(?:\.\d+)?%)(?:[\s,]|$)/.test(timing);

/** Follows https://www.w3.org/TR/webvtt1/#file-parsing, and also takes the timestamps that SRT allows. */
export function readVtt(lines: readonly string[]): FoundCues {
  const cues: FoundCues = [];
  let inCues = false;
  for (const block of joinStrayText(blocksOf(lines))) {
    const timingAt = block[1]?.includes('-->') ? 1 : 0;
    const span = parseTimingLine(block[timingAt]!);
    if (span) {
      const text = block.slice(timingAt + 1).join('\n');
      const position = positionInRow(isAtTop(block[timingAt]!) ? 'top' : 'bottom');
      cues.push({
        ...span,
        words: taggedWords(text, span.startMs, TAG, decodeHTML),
        look: position && { position },
      });
      inCues = true;
    } else if (NOT_A_CUE.test(block[0]!.trim())) {
      inCues = false;
    } else if (inCues || block.some((line) => /\d:\d/.test(line))) {
      cues.push(null);
    }
  }
  return cues;
}
