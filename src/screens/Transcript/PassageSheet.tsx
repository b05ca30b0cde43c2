import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '@/captions/clock';
import type { Span } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { AppText, Button, Sheet } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useEnsureConsent } from '@/hooks/useEnsureConsent';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { redoPassage } from '@/services/subtitles';
import { transcribePassage } from '@/services/transcription';
import { AppError } from '@/utils/errors';
import type { Review } from './review';
import { readSpan, SpanFields, textOfSpan } from './SpanFields';

const MAX_PASSAGE_SECONDS = 60;

/** Sends one stretch to Google again. Widening its times also takes in speech that was missed. */
export function PassageSheet({ review, span }: { review: Review; span: Span }) {
  const { t } = useTranslation();
  const { project, session, recording, open } = review;
  const workspace = useWorkspace();
  const toast = useToast();
  const ensureConsent = useEnsureConsent();
  const { run } = useTask();
  const [times, setTimes] = useState(() => textOfSpan(span));
  const [error, setError] = useState<unknown>();

  function readPassage(): Span | undefined {
    try {
      const passage = readSpan(times);
      if (passage.endMs > recording.durationMs)
        throw new AppError('transcript.errors.pastVideo', { time: formatClock(recording.durationMs) });
      if (lengthOf(passage) > MAX_PASSAGE_SECONDS * 1000)
        throw new AppError('transcript.errors.passageTooLong', { seconds: MAX_PASSAGE_SECONDS });
      setError(undefined);
      return passage;
    } catch (cause) {
      setError(cause);
    }
  }

  const send = useAction(async () => {
    const passage = readPassage();
    if (!passage || !(await ensureConsent())) return;
    await run(({ signal }) =>
      redoPassage(session, passage, () => transcribePassage(workspace, project, passage, { signal }), signal),
    );
    toast.success(t('transcript.passage.done'));
    open(null);
  });

  return (
    <Sheet
      title={t('transcript.actions.again.label')}
      onClose={() => open(null)}
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label={t('transcript.passage.send')}
          busy={send.busy}
          onPress={send.run}
        />
      }
    >
      <AppText variant="small" color="textSoft">
        {t('transcript.passage.hint')}
      </AppText>
      <SpanFields value={times} onChange={setTimes} error={error} />
    </Sheet>
  );
}
