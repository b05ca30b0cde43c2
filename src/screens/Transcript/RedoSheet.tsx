import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '@/components';
import { LanguageModePicker } from '@/components/projects/LanguageModePicker';
import { useAction } from '@/hooks/useAction';
import { useStartTranscription } from '@/hooks/useStartTranscription';
import type { Review } from './review';

/** Queues a project that has captions again, as when the wrong language was chosen. */
export function RedoSheet({ review: { project, open } }: { review: Review }) {
  const { t } = useTranslation();
  const startTranscription = useStartTranscription();
  const [languageMode, setLanguageMode] = useState(project.languageMode);

  const send = useAction(async () => {
    await startTranscription(project, languageMode);
    open(null);
  });

  return (
    <Sheet
      title={t('transcript.sources.redo.label')}
      onClose={() => open(null)}
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label={t('home.new.transcribe')}
          busy={send.busy}
          onPress={send.run}
        />
      }
    >
      <AppText variant="small" color="textSoft">
        {t('transcript.redoHint')}
      </AppText>
      <LanguageModePicker label={t('home.new.language')} value={languageMode} onChange={setLanguageMode} />
      <AppText variant="caption" color="textMuted">
        {t(`home.new.languageHints.${languageMode}`)}
      </AppText>
    </Sheet>
  );
}
