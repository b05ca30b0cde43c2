import { setStringAsync } from 'expo-clipboard';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyCuts } from '@/captions/cuts';
import { type PlainTextOptions, writePlainText } from '@/captions/subtitles';
import { AppText, Button, Card, ListRow, Sheet, ToggleRow } from '@/components';
import { DeliveryButtons } from '@/components/delivery/DeliveryButtons';
import { type Deliverable, useDelivery } from '@/components/delivery/useDelivery';
import { textStyle } from '@/constants/typography';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { safeFileName, textFile } from '@/services/sharing';
import type { ExportState } from './useExport';

const PREVIEW_LINES = 6;

function PlainTextSheet({
  state: { project, captions },
  onClose,
}: {
  state: ExportState;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const delivery = useDelivery();
  const [options, setOptions] = useState<PlainTextOptions>({ numbers: true, times: true });
  const { durationMs } = project.video;
  const text = useMemo(
    () => writePlainText(applyCuts(captions, durationMs), options),
    [captions, durationMs, options],
  );
  const name = safeFileName(`${project.name}.txt`);
  const file: Deliverable = {
    kind: 'txt',
    name,
    send: async (deliver) => deliver(await textFile(text, name), name, 'text/plain'),
  };
  const copy = useAction(async () => {
    await setStringAsync(text);
    toast.success(t('subtitles.plain.copied'));
  });

  return (
    <Sheet
      title={t('subtitles.plain.title')}
      onClose={onClose}
      footer={
        <>
          <DeliveryButtons
            busy={delivery.busy}
            onSave={() => delivery.save(file)}
            onShare={() => delivery.share(file)}
          />
          <Button
            compact
            variant="plain"
            icon="copy-outline"
            label={t('subtitles.plain.copy')}
            onPress={copy.run}
          />
        </>
      }
    >
      {(['numbers', 'times'] as const).map((option) => (
        <ToggleRow
          key={option}
          label={t(`subtitles.plain.${option}`)}
          value={Boolean(options[option])}
          onChange={(value) => setOptions({ ...options, [option]: value })}
        />
      ))}
      <Card>
        <AppText color="textSoft" style={textStyle('small', true)}>
          {text.split('\n', PREVIEW_LINES).join('\n').trim()}
        </AppText>
      </Card>
    </Sheet>
  );
}

/** The captions as text, to send to a client for approval. */
export function PlainText({ state }: { state: ExportState }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="reader"
        label={t('subtitles.plain.title')}
        description={t('subtitles.plain.text')}
        onPress={() => setOpen(true)}
      />
      {open && <PlainTextSheet state={state} onClose={() => setOpen(false)} />}
    </>
  );
}
