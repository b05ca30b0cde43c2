import { decodeHTMLStrict } from 'entities/decode';
import { wrapLines } from '../lines';
import { type Segment, textOf } from '../model';
import { typedWords } from '../words';
import type { FoundCues } from './cues';
import { formatTimestamp, guardBackslashes, WORD_JOINER, withoutJoiners } from './markup';
import { looksLikeTiming, parseTimingLine } from './timingLine';

/** What players would take for a tag, an entity, an override block or a cue's arrow. */
const MARKUP = /<(?=[a-z/]|[^<]*>)|&(?=#?\w+;)|\{(?=\\|[a-z]:)|--(?=>)/gi;

export function writeSrt(segments: readonly Segment[]): string {
  return segments
    .map((segment, index) => {
      const lines = wrapLines(segment.words).map((words) => textOf({ words }));
      const text = guardBackslashes(lines.join('\n')).replace(MARKUP, `$&${WORD_JOINER}`);
      const times = `${formatTimestamp(segment.startMs, ',')} --> ${formatTimestamp(segment.endMs, ',')}`;
      return `${index + 1}\n${times}\n${text}\n\n`;
    })
    .join('');
}

const TAG = /<\/?(?:b|i|u|s|font|span)(?:\s[^<>]{0,200})?>|\{\\[^{}]{0,200}\}/gi;
const LINE_BREAK = /<br ?\/?>|\\N/g;

const plainText = (text: string) =>
  withoutJoiners(decodeHTMLStrict(text.replace(TAG, '').replace(LINE_BREAK, '\n')));

const isNumber = (line = '') => /^\d{1,7}$/.test(line.trim());
const isBlank = (line = '') => line.trim() === '';

/** Numbers and blank lines are optional, and a blank line inside a cue does not end it. */
export function readSrt(lines: readonly string[]): FoundCues {
  const blocks: { timing: string; text: string[] }[] = [];
  lines.forEach((line, index) => {
    const open = blocks.at(-1);
    const afterNumber = isNumber(lines[index - 1]) && isBlank(lines[index - 2]) && !isBlank(line);
    if (!looksLikeTiming(line) && !(afterNumber && (open || /^\s*\d+:\d/.test(line)))) {
      if (!isBlank(line)) open?.text.push(line);
      return;
    }
    // The line before is this cue's number, unless it is all that the last cue says.
    if (open && isNumber(open.text.at(-1)) && (open.text.length > 1 || afterNumber)) open.text.pop();
    blocks.push({ timing: line, text: [] });
  });

  return blocks.map(({ timing, text }) => {
    const span = parseTimingLine(timing);
    return span && { ...span, words: typedWords(plainText(text.join('\n'))) };
  });
}
