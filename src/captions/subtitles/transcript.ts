import { editableText } from '../words';
import { cuesIn } from './read';
import { looksLikeTiming } from './timingLine';

const TIME = '\\d{1,2}(?::\\d\\d){1,2}(?:[.,]\\d{1,3})?';
const STAMP = `[[(]?${TIME}(?: ?[-–] ?${TIME})?[\\])]?`;
/** YouTube's transcript panel also copies the time as a screen reader says it: "1:05" "1 minute, 5 seconds". */
const SAID = '(?: ?\\d{1,2} (?:hour|minute|second)s?,?){1,3}';
const LEADING_STAMP = new RegExp(`^${STAMP}(?:${SAID}|:?(?: +[-–] +|\\s+|$))`);
const SAID_ALONE = new RegExp(`^${SAID}$`);
/** Meeting tools head each turn with "Speaker 1  0:02". */
const HEADING = new RegExp(`^(?:\\S+\\s+){1,3}${STAMP}:?$`);

/** What is spoken in a pasted transcript, without the times that other programs put between its lines. */
export function spokenText(pasted: string): string {
  const lines = pasted.split(/[\r\n]+/).flatMap((line) => line.trim() || []);
  if (lines.some(looksLikeTiming)) return cuesIn(pasted).cues.map(editableText).join('\n');
  if (HEADING.test(lines[0] ?? '') && lines.filter((line) => HEADING.test(line)).length > 1)
    return lines.filter((line) => !HEADING.test(line)).join('\n');

  const isStamp = (line = '') => LEADING_STAMP.exec(line)?.[0] === line;
  if (isStamp(lines[0]) || lines.filter(isStamp).length > 1)
    return lines
      .filter((line, at) => !isStamp(line) && !(SAID_ALONE.test(line) && isStamp(lines[at - 1])))
      .join('\n');
  // One line such as "10:30 is when we open" is speech.
  const stamped = lines.filter((line) => LEADING_STAMP.test(line)).length;
  return stamped < Math.max(2, lines.length / 4)
    ? pasted
    : lines.map((line) => line.replace(LEADING_STAMP, '')).join('\n');
}
