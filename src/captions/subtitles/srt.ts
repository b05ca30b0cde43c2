import { decodeHTMLStrict } from 'entities/decode';
import { positionInRow, taggedRow } from './assLook';
import type { FoundCues } from './cues';
import type { TextCue } from './lines';
import { formatTimestamp, guardBackslashes, WORD_JOINER } from './markup';
import { taggedWords } from './tags';
import { looksLikeTiming, parseTimingLine, textOnTimingLine } from './timingLine';

/** What players would take for a tag, an entity, an override block or a cue's arrow. */
const MARKUP = /<(?=[a-z/]|[^<]*>)|&(?=#?\w+;)|\{(?=\\|[a-z]:)|--(?=>)/gi;

export function writeSrt(cues: readonly TextCue[]): string {
  return cues
    .map((cue, index) => {
      const lines = [...cue.main, ...cue.second];
      const text = guardBackslashes(lines.join('\n')).replace(MARKUP, `$&${WORD_JOINER}`);
      const times = `${formatTimestamp(cue.startMs, ',')} --> ${formatTimestamp(cue.endMs, ',')}`;
      return `${index + 1}\n${times}\n${text}\n\n`;
    })
    .join('');
}

const TAG =
  /(<\/?(?:b|i|u|s|c|v|em|strong|font|span)(?:[\s.][^<>]{0,200})?>|<\d\d?:[\d:.,]{5,12}>|\{\\[^{}]{0,200}\})/i;
const LINE_BREAK = /<br ?\/?>|\\N/g;

const isNumber = (line = '') => /^\d{1,7}$/.test(line.trim());
const isBlank = (line = '') => line.trim() === '';

/** Numbers and blank lines are optional, and a blank line inside a cue does not end it. */
export function readSrt(lines: readonly string[]): FoundCues {
  const timings = lines.map(looksLikeTiming);
  const numbersInUse = new Set(lines.filter((line, at) => timings[at + 1] && isNumber(line)).map(Number));
  const blocks: { number: number; timing: string; text: string[] }[] = [];
  lines.forEach((line, index) => {
    const open = blocks.at(-1);
    const number = isNumber(lines[index - 1]) ? Number(lines[index - 1]) : NaN;
    const afterNumber = number >= 0 && isBlank(lines[index - 2]) && !isBlank(line);
    // A cue whose times are beyond reading still shows by its number, where "2024" in a cue's text does not.
    const isNextCue = open
      ? number === open.number + 1 && !numbersInUse.has(number)
      : /^\s*\d+:\d/.test(line);
    if (!timings[index] && !(afterNumber && isNextCue)) {
      if (!isBlank(line)) open?.text.push(line);
      return;
    }
    // The line before is this cue's number, unless it is all that the last cue says.
    if (open && isNumber(open.text.at(-1)) && (open.text.length > 1 || afterNumber)) open.text.pop();
    blocks.push({ number, timing: line, text: [textOnTimingLine(line)].filter(Boolean) });
  });

  return blocks.map(({ timing, text: rows }) => {
    const span = parseTimingLine(timing);
    if (!span) return null;
    const text = rows.join('\n').replace(LINE_BREAK, '\n');
    const position = positionInRow(taggedRow(text));
    return {
      ...span,
      words: taggedWords(text, span.startMs, TAG, decodeHTMLStrict),
      look: position && { position },
    };
  });
}
