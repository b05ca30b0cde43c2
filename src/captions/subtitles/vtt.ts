import { decodeHTML } from 'entities/decode';
import { wrapLines } from '../lines';
import { type Segment, textOf } from '../model';
import { typedWords } from '../words';
import type { FoundCues } from './cues';
import { formatTimestamp, withoutJoiners } from './markup';
import { parseTimingLine } from './timingLine';

const escapeText = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export function writeVtt(segments: readonly Segment[]): string {
  const cues = segments.map((segment) => {
    const lines = wrapLines(segment.words).map((words) => escapeText(textOf({ words })));
    const times = `${formatTimestamp(segment.startMs, '.')} --> ${formatTimestamp(segment.endMs, '.')}`;
    return `${times}\n${lines.join('\n')}\n\n`;
  });
  return `WEBVTT\n\n${cues.join('')}`;
}

const TAG = /<\/?[a-z\d][^<>]{0,200}>/gi;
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

/** Follows https://www.w3.org/TR/webvtt1/#file-parsing, and also takes the timestamps that SRT allows. */
export function readVtt(lines: readonly string[]): FoundCues {
  const cues: FoundCues = [];
  let inCues = false;
  for (const block of blocksOf(lines)) {
    const timingAt = block[1]?.includes('-->') ? 1 : 0;
    const span = parseTimingLine(block[timingAt]!);
    if (span) {
      const text = block.slice(timingAt + 1).join('\n');
      cues.push({ ...span, words: typedWords(withoutJoiners(decodeHTML(text.replace(TAG, '')))) });
      inCues = true;
    } else if (NOT_A_CUE.test(block[0]!.trim())) {
      inCues = false;
    } else if (inCues || block.some((line) => /\d:\d/.test(line))) {
      cues.push(null);
    }
  }
  return cues;
}
