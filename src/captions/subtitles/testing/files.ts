import { editableText } from '../../words';
import { readSubtitles } from '..';

const clock = (ms) => new Date(ms).toISOString().slice(11, 23);

/** Each row is `[startMs, endMs, text]`. */
export const srtOf = (...rows) =>
  rows.map(([start, end, text], n) => `${n + 1}\n${clock(start)} --> ${clock(end)}\n${text}\n`).join('\n');

export const assOf = (...rows) =>
  `[Events]\n${rows.map(([start, end, text]) => `Dialogue: 0,${clock(start)},${clock(end)},Default,,0,0,0,,${text}\n`).join('')}`;

export const read = (file, options?) => readSubtitles(Buffer.from(file), options);

export const cuesOf = (file, options?) =>
  read(file, options).segments.map((each) => [each.startMs, each.endMs, editableText(each)]);
