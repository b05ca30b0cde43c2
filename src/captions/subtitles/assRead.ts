import { wordEmphasisSchema } from '../branding/schema';
import type { Look, Size, Span } from '../model';
import type { CaptionStyle } from '../styles/schema';
import { EFFECTS, LOOK_KEY, readNote } from './assFormat';
import { type Fields, ownLooksOf, positionOf, styleOf } from './assLook';
import { type Cue, type CueWord, type FoundCues, type Run, wordsOfRuns } from './cues';
import { withoutJoiners } from './markup';
import { spanBetween } from './timingLine';

const EVENT_COLUMNS = 'layer start end style name marginl marginr marginv effect text'.split(' ');
const DEFAULT_FRAME = { width: 384, height: 288 };
const MAX_EVENT_CHARACTERS = 100_000;

/** The last column keeps its commas. */
function fieldsOf(columns: readonly string[], line: string): Fields {
  const values = line.split(',');
  values.push(values.splice(columns.length - 1).join(','));
  return new Map(columns.map((column, index) => [column, values[index]?.trim() ?? '']));
}

/** An escape, an override block, or a run of text. */
const TOKEN = /\\\{(?:\{\})?|\\[Nnh}]|\{[^{}]*\}|[^\\{]+|[^]/g;
const ESCAPES: Record<string, string> = { N: '\n', n: ' ', h: ' ', '{': '{', '}': '}' };
const TAG = /\\(t\(|z[te]|fn|fsc[xy]|fs|alpha|[1-4]?c(?!l)|[1-4]a|k[fo]?|K|bord|[bpu](?=\d)|r)([^\\}]*)/g;

function runsOf(source: string, span: Span, styleFont?: string): Run[] {
  const runs: Run[] = [];
  const looks = new Map<string, string>();
  let run: Omit<Run, 'text'> = { font: styleFont };
  let drawing = false;
  for (const token of source.match(TOKEN) ?? []) {
    if (token.length === 1 || !token.startsWith('{')) {
      const text = token.length > 1 && token.startsWith('\\') ? ESCAPES[token[1]!]! : withoutJoiners(token);
      if (!drawing) runs.push({ ...run, text, markup: [...looks].join() });
      continue;
    }
    for (const [, tag = '', value = ''] of token.matchAll(TAG)) {
      if (/^k/i.test(tag)) {
        const startMs = run.endMs ?? span.startMs;
        run = {
          font: run.font,
          startMs,
          endMs: startMs + Math.max(0, Math.round(parseFloat(value) * 10) || 0),
        };
      } else if (tag === 'p') drawing = parseInt(value) > 0;
      else if (tag === 'fn') run.font = value || styleFont;
      else if (tag === 'zt') run.typed = String(readNote(value));
      else if (tag === 'ze') run.emphasis = wordEmphasisSchema.safeParse(readNote(value)).data;
      else if (tag === 'r') looks.clear();
      else if (value) looks.set(tag, value);
      else looks.delete(tag);
    }
  }
  return runs;
}

/** Karaoke that times a whole line, or only some of its words, says too little to keep. */
function withWordTimes(cue: Cue): Cue {
  const starts = new Set(cue.words.map((word) => word.startMs));
  if (starts.size > cue.words.length / 2) return cue;
  return { ...cue, words: cue.words.map(({ startMs: _, endMs: __, ...word }) => word) };
}

/** The emoji that a word was given is drawn after it, and is no word itself. */
const withoutEmoji = (words: CueWord[]) =>
  words.flatMap((word, at) => {
    const isGiven = (each?: CueWord) => each?.emphasis && each.text === each.emphasis.emoji;
    if (at > 0 && isGiven(word)) return [];
    return isGiven(words[at + 1]) ? { ...word, breakAfter: words[at + 1]!.breakAfter } : word;
  });

function readSections(lines: readonly string[]) {
  const frame: Size = { ...DEFAULT_FRAME };
  const styles = new Map<string, Fields>();
  const notes = new Map<string, string>();
  const events: Fields[] = [];
  let columns = EVENT_COLUMNS;
  let isSsa = false;
  for (const line of lines) {
    const colon = line.indexOf(':');
    const name = line.slice(0, Math.max(0, colon)).trim();
    const key = name.toLowerCase();
    const value = line.slice(colon + 1);
    if (line.trim().startsWith('[')) {
      columns = EVENT_COLUMNS;
      isSsa ||= /^\[V4 Styles/i.test(line.trim());
    } else if (key === 'format') columns = value.split(',', 40).map((column) => column.trim().toLowerCase());
    else if (key === 'dialogue') events.push(fieldsOf(columns, value));
    else if (key === 'playresx' && Number(value) >= 1) frame.width = Number(value);
    else if (key === 'playresy' && Number(value) >= 1) frame.height = Number(value);
    else if (name.startsWith(LOOK_KEY)) notes.set(name.slice(LOOK_KEY.length), value);
    else if (key === 'style') {
      const style = fieldsOf(columns, value);
      styles.set(style.get('name') ?? '', style);
    }
  }
  return { frame, styles, notes, events, isSsa };
}

/** What stands between a line of one of our captions and the line before it. */
const LINE_JOINS = new Map<string | undefined, string>([
  [EFFECTS.wrapped, ' '],
  [EFFECTS.broken, '\n'],
  [EFFECTS.second, ' '],
  [EFFECTS.cutWord, ''],
]);

/** Reads ASS and its forerunner SSA. */
export function readAss(lines: readonly string[], base: CaptionStyle) {
  const { frame, styles, notes, events, isSsa } = readSections(lines);
  const own = ownLooksOf(notes, styles);
  const found: ({ event: Fields; span: Span; runs: Run[] } | null)[] = [];
  const uses = new Map<Fields | undefined, number>();
  for (const event of events) {
    const source = event.get('text') ?? '';
    const effect = own ? event.get('effect') : undefined;
    if (effect === EFFECTS.shape || effect === EFFECTS.title || effect === EFFECTS.singlish) continue;
    const style = styles.get(event.get('style') ?? '');
    uses.set(style, (uses.get(style) ?? 0) + 1);
    const span = spanBetween(event.get('start') ?? '', event.get('end') ?? '');
    const runs =
      span && source.length <= MAX_EVENT_CHARACTERS && runsOf(source, span, style?.get('fontname'));
    const join = LINE_JOINS.get(effect);
    const open = found.at(-1);
    const sameTrack = (open?.event.get('effect') === EFFECTS.second) === (effect === EFFECTS.second);
    if (runs && join !== undefined && sameTrack && open?.span.startMs === span.startMs)
      open.runs.push({ text: join }, ...runs);
    else found.push(runs ? { event, span, runs } : null);
  }

  const cues: FoundCues = found.map((each) => {
    if (!each) return null;
    const name = each.event.get('style') ?? '';
    const position = own ? undefined : positionOf(each.event, styles.get(name), frame, isSsa);
    const look: Partial<Look> | undefined = own ? own.overrides.get(name) : position && { position };
    return withWordTimes({ ...each.span, words: withoutEmoji(wordsOfRuns(each.runs)), look });
  });
  if (own) {
    const isSecond = (at: number) => found[at]?.event.get('effect') === EFFECTS.second;
    return {
      cues: cues.filter((_, at) => !isSecond(at)),
      second: cues.filter((_, at) => isSecond(at)),
      ownLook: own.look,
    };
  }
  const [usual] = [...uses].reduce((best, each) => (each[1] > best[1] ? each : best), [undefined, 0]);
  const karaoke = cues.some((cue) => cue?.words[0]?.startMs !== undefined);
  return { cues, offeredStyle: usual && styleOf(usual, frame, base, karaoke) };
}
