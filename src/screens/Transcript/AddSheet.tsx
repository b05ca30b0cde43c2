import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addSegment, freeSpanFrom, spanForNewSegment } from '@/captions/edits';
import { firstEndingAfter, type Span } from '@/captions/model';
import { Button, IconButton, Sheet } from '@/components';
import { CaptionInput } from '@/components/captions/CaptionInput';
import { showToast } from '@/contexts/overlays';
import { i18n } from '@/i18n/i18n';
import { alignSegments } from '@/services/subtitles';
import { logFailure } from '@/utils/log';
import type { Review } from './review';
import { readSpan, SpanFields, textOfSpan } from './SpanFields';

/** Opens the sheet on times near `fromMs` that a new caption can have. */
export function offerNewCaption({ session, recording, open }: Review, fromMs: number): void {
  const span = spanForNewSegment(session.get().captions, fromMs, recording.durationMs);
  if (span) open({ kind: 'add', span });
  else showToast({ kind: 'info', text: i18n.t('editor.text.noRoom') });
}

interface AddSheetProps {
  review: Review;
  span: Span;
  /** Held by the screen, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
}

export function AddSheet({ review, span, text, onChangeText }: AddSheetProps) {
  const { t } = useTranslation();
  const { session, recording, playback, select, open } = review;
  const [times, setTimes] = useState(() => textOfSpan(span));
  const [error, setError] = useState<unknown>();

  const withSpan = (work: (wanted: Span) => void) => () => {
    try {
      work(readSpan(times));
      setError(undefined);
    } catch (cause) {
      setError(cause);
    }
  };

  function add(wanted: Span) {
    session.edit((captions) => addSegment(captions, wanted, text, recording.durationMs));
    const { segments } = session.get().captions;
    const added = segments[firstEndingAfter(segments, wanted.startMs)]!;
    alignSegments(session, recording, [added]).catch((cause) => logFailure('align caption', cause));
    onChangeText('');
    return added;
  }

  const addAndClose = withSpan((wanted) => {
    select(add(wanted).id);
    open(null);
  });

  const addAndGoOn = withSpan((wanted) => {
    const { endMs } = add(wanted);
    const next = freeSpanFrom(session.get().captions, endMs, recording.durationMs);
    if (!next) return open(null);
    setTimes(textOfSpan(next));
    playback.playSpan(next);
  });

  const blank = text.trim() === '';
  return (
    <Sheet
      title={t('transcript.add.title')}
      onClose={() => open(null)}
      footer={<Button label={t('transcript.add.save')} disabled={blank} onPress={addAndClose} />}
    >
      <SpanFields
        value={times}
        onChange={setTimes}
        error={error}
        leading={
          <IconButton
            filled
            icon="volume-high"
            color="accentBright"
            label={t('transcript.hear')}
            onPress={withSpan(playback.playSpan)}
          />
        }
      />
      <CaptionInput
        session={session}
        label={t('transcript.add.text')}
        multiline
        autoFocus
        value={text}
        onChangeText={onChangeText}
      />
      <Button
        compact
        variant="secondary"
        label={t('transcript.add.next')}
        disabled={blank}
        onPress={addAndGoOn}
      />
    </Sheet>
  );
}
