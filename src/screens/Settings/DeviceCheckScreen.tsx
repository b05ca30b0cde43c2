import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Icon, Notice, Row, Screen, ToggleRow } from '@/components';
import { DeliveryButtons } from '@/components/delivery/DeliveryButtons';
import { useDelivery } from '@/components/delivery/useDelivery';
import { colors, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useEnsureConsent } from '@/hooks/useEnsureConsent';
import { useHasKey } from '@/hooks/useHasKey';
import { useTask } from '@/hooks/useTask';
import { type CheckId, checkIds, reportOf, type Result, runDeviceCheck } from '@/services/deviceCheck';
import { type Deliver, textFile } from '@/services/sharing';

const REPORT_NAME = 'Caption Studio device check.txt';

function CheckRow({ id, result, running }: { id: CheckId; result?: Result; running: boolean }) {
  const { t } = useTranslation();
  const state = result ? (result.passed ? 'passed' : 'failed') : 'waiting';
  const [icon, color] = MARKS[state];
  return (
    <Row gap={space.md} testID={`check-${id}`} style={styles.row}>
      <View style={styles.mark}>
        {running ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      <View style={styles.fill}>
        <AppText>{t(`deviceCheck.checks.${id}`)}</AppText>
        {result && (
          <AppText variant="caption" color={result.passed ? 'textMuted' : 'dangerText'}>
            {t(`deviceCheck.${result.passed ? 'passed' : 'failed'}`, {
              seconds: (result.ms / 1000).toFixed(1),
              cause: result.lines.join(' '),
            })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const MARKS = {
  passed: ['checkmark-circle', 'success'],
  failed: ['close-circle', 'danger'],
  waiting: ['ellipse-outline', 'textMuted'],
} as const;

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function DeviceCheckScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const hasKey = useHasKey();
  const ensureConsent = useEnsureConsent();
  const task = useTask();
  const delivery = useDelivery();
  const [wantsGoogle, setWantsGoogle] = useState(false);
  const [{ results, finished }, setProgress] = useState({ results: [] as Result[], finished: false });
  const withGoogle = wantsGoogle && hasKey;
  const failures = results.filter(({ passed }) => !passed).length;

  const check = useAction(async () => {
    if (withGoogle && !(await ensureConsent())) return;
    setProgress({ results: [], finished: false });
    const onResult = (result: Result) =>
      setProgress((was) => ({ ...was, results: [...was.results, result] }));
    await task.run(({ signal }) => runDeviceCheck(workspace, { withGoogle, signal, onResult }));
    setProgress((was) => ({ ...was, finished: true }));
  });

  const send = async (deliver: Deliver) =>
    deliver(await textFile(reportOf(results), REPORT_NAME), REPORT_NAME, 'text/plain');
  const report = { kind: 'txt', name: REPORT_NAME, send };

  const footer = task.status ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
  ) : (
    <>
      {finished && (
        <>
          <Notice
            tone={failures ? 'warning' : 'success'}
            icon={failures ? undefined : 'checkmark-circle'}
            text={t(failures ? 'deviceCheck.someFailed' : 'deviceCheck.allPassed', { n: failures })}
          />
          <DeliveryButtons
            busy={delivery.busy}
            onSave={() => delivery.save(report)}
            onShare={() => delivery.share(report)}
          />
        </>
      )}
      <Button
        compact={finished}
        variant={finished ? 'plain' : 'primary'}
        icon="pulse"
        label={t(finished ? 'deviceCheck.again' : 'deviceCheck.start')}
        busy={check.busy}
        onPress={check.run}
      />
    </>
  );

  return (
    <Screen title={t('deviceCheck.title')} footer={footer}>
      <AppText variant="small" color="textSoft">
        {t('deviceCheck.intro')}
      </AppText>
      {task.status && <StayAwake />}
      <Card>
        {checkIds(withGoogle).map((id, index) => (
          <CheckRow
            key={id}
            id={id}
            result={results[index]}
            running={task.status !== undefined && index === results.length}
          />
        ))}
      </Card>
      {hasKey && !task.status && (
        <ToggleRow
          label={t('deviceCheck.google')}
          description={t('deviceCheck.googleText')}
          value={wantsGoogle}
          onChange={setWantsGoogle}
        />
      )}
      {delivery.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  mark: { width: 24, height: 24 },
  fill: { flex: 1 },
});
