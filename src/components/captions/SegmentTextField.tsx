import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MAX_LINES, wrapLines } from '@/captions/lines';
import type { Segment } from '@/captions/model';
import { editableText } from '@/captions/words';
import type { Playback } from '@/hooks/usePlayback';
import { useRecording } from '@/hooks/useRecording';
import { useStore } from '@/hooks/useStore';
import { describeError } from '@/i18n/i18n';
import type { CaptionSession, SessionState } from '@/services/projects';
import { createTypist, segmentIn } from '@/services/subtitles';
import { CaptionInput } from './CaptionInput';

interface SegmentTextFieldProps {
  session: CaptionSession;
  segment: Segment;
  playback: Playback;
  autoFocus?: boolean;
}

/** What was typed, letter for letter, and the caption once that had been applied. */
interface Draft {
  typed: string;
  saved: Segment;
  error?: unknown;
}

/** A browser's text area does not grow by itself. */
const rowsFor = (lines: number) => (Platform.OS === 'web' ? Math.min(6, lines + 1) : undefined);

function TextOfSegment({ session, segment, playback, autoFocus }: SegmentTextFieldProps) {
  const { t } = useTranslation();
  const recording = useRecording(session);
  const typist = useMemo(
    () => createTypist(session, recording, segment.id),
    [session, recording, segment.id],
  );
  useEffect(() => () => void typist.finish(), [typist]);

  const savedIn = ({ captions }: SessionState) => segmentIn(captions, segment.id) ?? segment;
  const saved = useStore(session, savedIn);
  const [lastDraft, setDraft] = useState<Draft>();
  // Writing tidied text back would end the keyboard's composition, so only an outside change, such as
  // Undo, replaces what was typed.
  const stands = ({ typed, saved: then }: Draft) =>
    then === saved || (typed.trim() !== '' && editableText(then) === editableText(saved));
  const draft = lastDraft && stands(lastDraft) ? lastDraft : undefined;

  function change(typed: string) {
    // The video stops on the caption that is being typed.
    playback.pause();
    const timeMs = playback.timeMs.get();
    if (timeMs < saved.startMs || timeMs >= saved.endMs) playback.seek(saved.startMs);
    let error: unknown;
    try {
      typist.type(typed);
    } catch (cause) {
      error = cause;
    }
    setDraft({ typed, saved: savedIn(session.get()), error });
  }

  const lines = wrapLines(segment.words).length;
  const emptied = draft?.typed.trim() === '';
  return (
    <CaptionInput
      session={session}
      label={t('transcript.text')}
      hideLabel
      multiline
      numberOfLines={rowsFor(lines)}
      value={draft?.typed ?? editableText(saved)}
      autoFocus={autoFocus}
      onFocus={playback.pause}
      onChangeText={change}
      onBlur={() => void typist.finish()}
      error={draft?.error ? describeError(draft.error) : undefined}
      hint={emptied ? t('transcript.emptied') : lines > MAX_LINES ? t('transcript.tooLong') : undefined}
    />
  );
}

/** Edits a caption's text as it is typed. Leaving the field aligns its new words to the audio. */
export const SegmentTextField = (props: SegmentTextFieldProps) => (
  <TextOfSegment key={props.segment.id} {...props} />
);
