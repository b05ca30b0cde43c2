import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setSegmentTimes } from '@/captions/edits';
import type { Segment } from '@/captions/model';
import { IconButton } from '@/components';
import { alignChanged } from '@/services/subtitles';
import { logFailure } from '@/utils/log';
import type { Review } from './review';
import { readSpan, SpanFields, type SpanText, textOfSpan } from './SpanFields';

/** A caption's start and end. Times that break a rule stay in the fields with the cause, unsaved. */
export function SegmentTimes({ review, segment }: { review: Review; segment: Segment }) {
  const { t } = useTranslation();
  const { session, recording, playback } = review;
  const [lastDraft, setDraft] = useState<{ text: SpanText; over: string; error?: unknown }>();
  const over = `${segment.startMs}-${segment.endMs}`;
  const draft = lastDraft?.over === over ? lastDraft : undefined;

  function save() {
    if (!draft) return;
    try {
      const span = readSpan(draft.text);
      session.edit((captions) => setSegmentTimes(captions, segment.id, span, recording.durationMs));
      setDraft(undefined);
      alignChanged(session, recording, segment).catch((error) => logFailure('align times', error));
    } catch (error) {
      setDraft({ ...draft, error });
    }
  }

  // On a phone, tapping another caption takes the field away without a blur.
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <SpanFields
      hideLabels
      value={draft?.text ?? textOfSpan(segment)}
      onChange={(text) => setDraft({ text, over })}
      onDone={save}
      error={draft?.error}
      leading={
        <IconButton
          filled
          icon="volume-high"
          color="accentBright"
          label={t('transcript.hear')}
          onPress={() => playback.playSpan(segment)}
        />
      }
    />
  );
}
