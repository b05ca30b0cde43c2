import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type RootDialog, rootDialog, showDialog } from '@/contexts/overlays';
import { useNow } from '@/hooks/useNow';
import { useStore } from '@/hooks/useStore';
import { formatDuration } from '@/utils/format';
import { AppText } from '../display/AppText';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { Surface } from './Surface';

const close = () => showDialog(null);

function QuestionModal(question: Extract<RootDialog, { kind: 'question' }>) {
  const { t } = useTranslation();
  const agree = () => {
    question.answer(true);
    close();
  };
  return (
    <Surface
      shape={question.sheet ? 'sheet' : 'dialog'}
      title={question.title}
      onClose={close}
      footer={
        <>
          <Button
            variant={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={agree}
          />
          <Button variant="plain" label={question.cancelLabel ?? t('common.cancel')} onPress={close} />
        </>
      }
    >
      {question.text ? <AppText color="textSoft">{question.text}</AppText> : null}
      {question.points?.map((point) => (
        <Row key={point} style={styles.point}>
          <Icon name="information-circle-outline" size={20} color="accentBright" />
          <AppText variant="small" color="textSoft" style={styles.pointText}>
            {point}
          </AppText>
        </Row>
      ))}
    </Surface>
  );
}

function CountdownModal({ text, untilMs }: Extract<RootDialog, { kind: 'countdown' }>) {
  const { t } = useTranslation();
  const leftMs = untilMs - useNow();
  useEffect(() => {
    if (leftMs <= 0) close();
  }, [leftMs]);
  return (
    <Surface
      shape="dialog"
      title={t('common.wait.title')}
      onClose={close}
      footer={<Button variant="secondary" label={t('common.done')} onPress={close} />}
    >
      <AppText color="textSoft">{text}</AppText>
      <AppText role="timer" variant="display" color="warning" center>
        {formatDuration(leftMs + 999)}
      </AppText>
      <AppText variant="small" color="textMuted" center>
        {t('common.wait.text')}
      </AppText>
    </Surface>
  );
}

export function RootDialogs() {
  const dialog = useStore(rootDialog);
  if (!dialog) return null;
  return dialog.kind === 'question' ? <QuestionModal {...dialog} /> : <CountdownModal {...dialog} />;
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  pointText: { flex: 1 },
});
