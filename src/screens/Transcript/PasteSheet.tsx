import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, Notice, ProgressBar, Sheet } from '@/components';
import { textStyle } from '@/constants/typography';
import { useAction } from '@/hooks/useAction';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/i18n/i18n';
import { timeTranscript } from '@/services/subtitles';
import { AppError } from '@/utils/errors';
import type { Review } from './review';

interface PasteSheetProps {
  review: Review;
  /** Held by the screen, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
}

export function PasteSheet({ review: { session, recording, open }, text, onChangeText }: PasteSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { status, run, cancel } = useTask();
  const [error, setError] = useState<AppError>();

  const paste = useAction(async () => onChangeText(text + (await getStringAsync())));
  const time = useAction(async () => {
    setError(undefined);
    try {
      const { straying } = await run((options) => timeTranscript(session, recording, text, options));
      if (straying) toast.info(t('transcript.paste.straying'));
      else toast.success(t('transcript.paste.done'));
      open(null);
    } catch (cause) {
      if (!(cause instanceof AppError)) throw cause;
      setError(cause);
    }
  });

  return (
    <Sheet
      title={t('transcript.sources.paste.label')}
      onClose={() => open(null)}
      footer={
        !status ? (
          <Button label={t('transcript.paste.start')} disabled={!text.trim()} onPress={time.run} />
        ) : (
          <>
            <ProgressBar share={status.share} label={t('transcript.aligning')} />
            <Button label={t('transcript.aligning')} busy onPress={time.run} />
            <Button compact variant="plain" label={t('common.cancel')} onPress={cancel} />
          </>
        )
      }
    >
      <Field
        label={t('transcript.paste.text')}
        hint={t('transcript.paste.hint')}
        error={error && describeError(error)}
        multiline
        readOnly={time.busy}
        value={text}
        onChangeText={onChangeText}
        style={[textStyle('body', true), styles.text]}
      />
      {text === '' && (
        <Button
          compact
          variant="secondary"
          icon="clipboard"
          label={t('transcript.paste.clipboard')}
          onPress={paste.run}
        />
      )}
      {session.get().captions.segments.length > 0 && (
        <Notice tone="warning" text={t('transcript.replaces')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { height: 160 } });
