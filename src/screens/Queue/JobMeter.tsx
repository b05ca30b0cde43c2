import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, Row } from '@/components';
import { space, tones } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { isActive, type Job, type Pause } from '@/services/queue';
import { formatDuration } from '@/utils/format';
import type { Status } from './statusOf';

interface MeterProps {
  status: Status;
  name: string;
  figure?: string;
  /** Without one there is no bar. */
  share?: number;
}

function Meter({ status: { label, tone, icon }, name, figure, share }: MeterProps) {
  const { t } = useTranslation();
  const color = tones[tone].text;
  return (
    <View style={styles.meter}>
      <Row>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="smallStrong" color={color} aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        {figure ? (
          <AppText variant="smallStrong" color={color} style={styles.figure}>
            {figure}
          </AppText>
        ) : null}
      </Row>
      {share !== undefined && (
        <ProgressBar
          share={share}
          tone={tone === 'warning' ? tone : 'accent'}
          label={t('queue.progress', { name })}
        />
      )}
    </View>
  );
}

function Countdown({ pause: { fromMs, untilMs }, ...props }: MeterProps & { pause: Pause }) {
  const leftMs = Math.max(0, untilMs - Math.max(fromMs, useNow()));
  return <Meter {...props} figure={formatDuration(leftMs + 999)} share={leftMs / (untilMs - fromMs)} />;
}

/** A job's state, with a bar that fills as it works and empties as it waits for Google. */
export function JobMeter({ job, status, name }: { job: Job; status: Status; name: string }) {
  const { t } = useTranslation();
  if (status.pause) return <Countdown status={status} name={name} pause={status.pause} />;
  if (!isActive(job)) return <Meter status={status} name={name} />;
  const figure = job.progress > 0 ? t('queue.percent', { n: Math.round(job.progress * 100) }) : undefined;
  return <Meter status={status} name={name} figure={figure} share={job.progress} />;
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  label: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
});
