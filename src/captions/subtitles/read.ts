import { AppError } from '@/utils/errors';
import { sum } from '@/utils/numbers';
import { formatClock } from '../clock';
import type { Look, Segment, Span } from '../model';
import { DEFAULT_LOOK } from '../styles/presets';
import type { CaptionStyle } from '../styles/schema';
import type { TrackLanguage } from '../tracks/languages';
import { editableText } from '../words';
import { readAss } from './assRead';
import { splitBilingual } from './bilingual';
import {
  type Cue,
  type FoundCues,
  inOrder,
  isTimed,
  isUsable,
  joinWordCues,
  resolveOverlaps,
  segmentsOf,
} from './cues';
import { decodeText } from './decode';
import { fromLegacySinhala, isLegacyFont, looksLegacy } from './legacySinhala';
import { withoutRepeats } from './repeats';
import { readSrt } from './srt';
import { looksLikeTiming, parseTimingLine } from './timingLine';
import { readVtt } from './vtt';

export interface ReadOptions {
  /** Cues are cut off at the video's end. */
  durationMs?: number;
  /** The look that the project has now. */
  look?: Look;
  /** Which half of a bilingual file is the speech. The default is Sinhala, or else the upper line. */
  spoken?: TrackLanguage;
}

export interface Subtitles {
  segments: Segment[];
  /** The ids of the segments whose word times are guesses, because the file times only their cue. */
  guessed: Set<string>;
  /** The other language of a bilingual file. */
  translation?: (Span & { text: string })[];
  /** Cues with no text, or with times that can't be read. */
  skipped: number;
  /** Cues that start after the video ends. */
  pastEnd: number;
  /** Taken off every time, because the file's timeline starts at that hour. */
  hoursRemoved: number;
  /** The text was in a legacy FM font's codes, and is now Unicode. */
  wasLegacy: boolean;
  /** The project's look, placed where the file asks. A file that this app wrote gives its whole look. */
  look: Look;
  /** Another program's style, for the user to take or leave. */
  offeredStyle?: CaptionStyle;
}

/** Ten hours of talk. A file within the size limit could otherwise hold millions of words. */
const MAX_WORDS = 100_000;
const MAX_LINES = 5 * MAX_WORDS;
const HOUR_MS = 3_600_000;
// eslint-disable-next-line no-control-regex
const TERMINAL_COLOUR = /\u001B\[[\d;]{0,20}m/g;
const tooMuchText = () => new AppError('subtitles.errors.tooMuchText');

/** A chat puts the file between fences, with its own words before and after. */
function withoutChat(lines: string[]): string[] {
  const parts: string[][] = [[]];
  lines.forEach((line, index) => {
    if (/^\s*(?:`{3,}|~{3,})[a-z]*\s*$/i.test(line) && !looksLikeTiming(lines[index - 1] ?? ''))
      parts.push([]);
    else parts.at(-1)!.push(line);
  });
  const holdsCues = (part: string[]) => part.some((line) => looksLikeTiming(line) || /^Dialogue:/.test(line));
  return parts.length === 1 ? lines : parts.filter(holdsCues).flatMap((part) => part.concat(''));
}

interface Found {
  cues: FoundCues;
  /** These two come only from a file that this app wrote. */
  ownLook?: Look;
  second?: FoundCues;
  offeredStyle?: CaptionStyle;
}

function findCues(lines: readonly string[], style: CaptionStyle): Found {
  const first = lines.find((line) => line.trim() !== '')?.trim() ?? '';
  if (/^WEBVTT\b/.test(first)) return { cues: readVtt(lines) };
  if (lines.some((line) => /^\s*\[(?:Script Info|Events)\]\s*$/i.test(line)) && !lines.some(parseTimingLine))
    return readAss(lines, style);
  const cues = readSrt(lines);
  if (cues.length === 0) throw new AppError('subtitles.errors.notSubtitles');
  return { cues };
}

/** Refuses text that another program has already ruined. */
function checkLetters(texts: readonly string[]) {
  const most = (pattern: RegExp) =>
    texts.filter((text) => pattern.test(text)).length > Math.max(1, texts.length / 3);
  if (most(/^\?{2,}[.,!]?$/)) throw new AppError('subtitles.errors.lettersLost');
  if (most(/à[¶·®¯]/)) throw new AppError('subtitles.errors.garbled');
}

/** The cues of an SRT, VTT or ASS text, told apart by content: in order, with each spoken word once. */
export function cuesIn(text: string, style = DEFAULT_LOOK.style) {
  const lines = text
    .normalize('NFC')
    .replace(TERMINAL_COLOUR, '')
    .split(/\r{0,2}\n|\r/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw tooMuchText();
  const found = findCues(withoutChat(lines), style);
  const usable = found.cues.filter(isUsable);
  const skipped = found.cues.length - usable.length;
  if (usable.length === 0) {
    const at = lines.findIndex((line) => looksLikeTiming(line) && !parseTimingLine(line));
    if (at < 0) throw new AppError('subtitles.errors.noCues', { skipped });
    throw new AppError('subtitles.errors.badTimes', { line: at + 1, text: lines[at]!.trim().slice(0, 60) });
  }

  let cues = found.ownLook ? inOrder(usable) : withoutRepeats(inOrder(usable));
  if (sum(cues.map((cue) => cue.words.length)) > MAX_WORDS) throw tooMuchText();
  const sample = cues.slice(0, 200).flatMap((cue) => cue.words.slice(0, 20).map((word) => word.text));
  checkLetters(sample);
  const namesNoFont = looksLegacy(sample);
  if (namesNoFont) {
    cues = cues.map((cue) => ({
      ...cue,
      words: cue.words.map((word) => ({ ...word, text: fromLegacySinhala(word.text) })),
    }));
  }
  const wasLegacy = namesNoFont || usable.some((cue) => cue.words.some((word) => isLegacyFont(word.font)));
  return { ...found, cues, skipped, wasLegacy };
}

function movedBy(cue: Cue, byMs: number): Cue {
  const move = <T extends Partial<Span>>(item: T): T => ({
    ...item,
    startMs: item.startMs && item.startMs + byMs,
    endMs: item.endMs && item.endMs + byMs,
  });
  return { ...move(cue), words: cue.words.map(move) };
}

/** Where most cues are put becomes the project's place, and only the others keep one of their own. */
function sharePosition(cues: readonly Cue[], look: Look): { cues: readonly Cue[]; look: Look } {
  const placeOf = (cue: Cue) => JSON.stringify(cue.look?.position ?? look.position);
  const counts = new Map<string, number>();
  for (const cue of cues) counts.set(placeOf(cue), (counts.get(placeOf(cue)) ?? 0) + 1);
  const usual = cues.find((cue) => counts.get(placeOf(cue))! > cues.length / 2);
  if (!usual?.look?.position) return { cues, look };
  const placed = cues.map((cue) => ({
    ...cue,
    look: placeOf(cue) === placeOf(usual) ? undefined : { position: cue.look?.position ?? look.position },
  }));
  return { cues: placed, look: { ...look, position: usual.look.position } };
}

/** Reads a subtitle file. Throws the cause when it gives no caption at all. */
export function readSubtitles(bytes: Uint8Array, options: ReadOptions = {}): Subtitles {
  const { durationMs = Infinity, look: present = DEFAULT_LOOK, spoken = 'si' } = options;
  const { cues: found, ownLook, second = [], ...report } = cuesIn(decodeText(bytes), present.style);

  // Editing programs start their timeline at 01:00:00, and broadcasters at 10:00:00.
  const hours = found[0]!.startMs >= durationMs ? Math.floor(found[0]!.startMs / HOUR_MS) : 0;
  const onTime = hours > 0 ? found.map((cue) => movedBy(cue, -hours * HOUR_MS)) : found;
  const fits = (cue: Cue) => cue.startMs + cue.words.length <= durationMs;
  const inVideo = onTime.filter(fits);
  const resolved = resolveOverlaps(ownLook ? inVideo : joinWordCues(inVideo));
  const shown = resolved.filter(fits).map((cue) => ({ ...cue, endMs: Math.min(cue.endMs, durationMs) }));
  if (shown.length === 0) throw new AppError('subtitles.errors.pastEnd', { time: formatClock(durationMs) });

  const ownHalves = { main: shown, other: resolveOverlaps(inOrder(second.filter(isUsable))).filter(fits) };
  const { main, other } = (!ownLook && splitBilingual(shown, spoken)) || ownHalves;
  const translation = other.map((cue) => ({
    startMs: cue.startMs,
    endMs: cue.endMs,
    text: editableText(cue),
  }));
  const { cues, look } = ownLook ? { cues: main, look: ownLook } : sharePosition(main, present);
  const guessed = new Set<string>();
  const segments = cues.flatMap((cue) => {
    const made = segmentsOf(cue);
    if (!isTimed(cue)) for (const { id } of made) guessed.add(id);
    return made;
  });
  return {
    ...report,
    segments,
    guessed,
    translation: translation.length > 0 ? translation : undefined,
    pastEnd: onTime.length - inVideo.length + resolved.length - shown.length,
    hoursRemoved: hours,
    look,
  };
}
