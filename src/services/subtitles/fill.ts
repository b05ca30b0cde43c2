import { timeText } from '@/captions/alignment';
import { trimOf } from '@/captions/cuts';
import { fillGap, type Gap } from '@/captions/gaps';
import { type Captions, type Span, textOf, type TimedWord } from '@/captions/model';
import { shifted } from '@/captions/spans';
import { inSourceTime, type Subtitles, withSubtitles } from '@/captions/subtitles';
import { spokenText } from '@/captions/subtitles/transcript';
import { lengthOf } from '@/captions/timing';
import { withTranscript } from '@/captions/transcript';
import { splitWords } from '@/captions/units';
import { AppError, throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import type { CaptionSession } from '../projects/captionSession';
import { alignSegments, type Recording } from './realign';

/**
 * Puts a file's cues in place of the captions at once, as one undo step. The promise is for what follows:
 * aligning the words inside each cue, whose own times never change.
 */
export function importSubtitles(
  session: CaptionSession,
  recording: Recording,
  file: Subtitles,
  options?: WorkOptions,
): Promise<void> {
  const subtitles = inSourceTime(file, session.get().captions, recording.durationMs);
  const { segments, guessed } = subtitles;
  session.edit((captions) => withSubtitles(captions, subtitles), { replaces: 'import' });
  const untimed = segments.filter((segment) => guessed.has(segment.id));
  return alignSegments(session, recording, untimed, options);
}

/** Faster than anyone speaks. */
const MAX_WORDS_PER_SECOND = 10;
const MAX_CHARACTERS_PER_SECOND = 100;

/** Times a pasted transcript to the trimmed video, on the device. `straying` says that it fits the speech poorly. */
export async function timeTranscript(
  session: CaptionSession,
  { readAudio, durationMs }: Recording,
  pasted: string,
  options: WorkOptions = {},
): Promise<{ straying: boolean }> {
  if (!readAudio) throw new AppError('subtitles.errors.noAudio');
  const text = spokenText(pasted);
  const trim = trimOf(session.get().captions, durationMs);
  const seconds = Math.ceil(lengthOf(trim) / 1000);
  const tooLong = new AppError('subtitles.errors.textTooLong');
  if (text.length > seconds * MAX_CHARACTERS_PER_SECOND) throw tooLong;
  const count = splitWords(text).length;
  if (count === 0) throw new AppError('subtitles.errors.noWords');
  if (count > seconds * MAX_WORDS_PER_SECOND) throw tooLong;

  const readTrimmed = (span: Span) => readAudio(shifted([span], trim.startMs)[0]!);
  const { words, straying } = await timeText(readTrimmed, lengthOf(trim), text, options);
  throwIfCancelled(options.signal);
  const heard = { words: shifted(words, trim.startMs) };
  session.edit((captions) => withTranscript(captions, heard, trim, durationMs), {
    replaces: 'paste',
  });
  return { straying };
}

const textWithin = ({ segments }: Captions, span: Span) =>
  segments
    .filter((segment) => segment.startMs < span.endMs && segment.endMs > span.startMs)
    .map(textOf)
    .join('\n');

/** Replaces a passage with what `transcribe` hears there, unless that is nothing or the passage was edited meanwhile. */
export async function redoPassage(
  session: CaptionSession,
  span: Span,
  transcribe: () => Promise<{ words: TimedWord[]; gaps: Gap[] }>,
  signal?: AbortSignal,
): Promise<void> {
  const asked = textWithin(session.get().captions, span);
  const heard = await transcribe();
  throwIfCancelled(signal);
  if (heard.words.length === 0) throw new AppError('transcript.errors.nothingHeard');
  if (textWithin(session.get().captions, span) !== asked)
    throw new AppError('transcript.errors.editedMeanwhile');
  session.edit((captions) => fillGap(captions, span, heard));
}
