import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pace } from '@/captions/speaking/pace';
import { AppText, Badge, Button, Icon, Row, Sheet, Tappable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { useHasKey } from '@/hooks/useHasKey';
import { clock, type Draft, fitLabel, fitOf, type ScriptSession, timeParts } from '@/services/scripts';
import { LengthPicker } from '../LengthPicker';
import { PaceCard } from '../PaceCard';
import type { RewritingControls } from './useRewriting';

/** The script's length against its target, with a stretch of the bar for each part. */
export function FitMeter({ draft, pace, onPress }: { draft: Draft; pace: Pace; onPress: () => void }) {
  const { t } = useTranslation();
  const fit = fitOf(draft, pace);
  const fullMs = Math.max(fit.totalMs, fit.targetMs);
  const share = (ms: number) => `${(100 * ms) / fullMs}%` as const;
  const target = t('scripts.fit.of', { target: clock(fit.targetMs) });
  const backgroundColor = fit.fits ? colors.accent : colors.warning;

  return (
    <Tappable
      testID="fit-meter"
      label={`${t('scripts.fit.label')}: ${clock(fit.totalMs)} ${target}, ${fitLabel(fit)}`}
      onPress={onPress}
      style={styles.meter}
    >
      <Row gap={6}>
        <AppText variant="bodyStrong" style={styles.digits}>
          {clock(fit.totalMs)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {target}
        </AppText>
        <Icon name="chevron-down" size={14} color="textMuted" />
        <View style={styles.spacer} />
        <Badge
          tone={fit.fits ? 'success' : 'warning'}
          icon={fit.fits ? 'checkmark' : 'time-outline'}
          label={fitLabel(fit)}
        />
      </Row>
      <View style={styles.track}>
        {timeParts(draft, pace).map(({ part, startMs, endMs }) => (
          <View key={part.id} style={[styles.part, { width: share(endMs - startMs) }]}>
            <View style={[styles.partFill, { backgroundColor }]} />
          </View>
        ))}
        {!fit.fits && fit.offMs > 0 && <View style={[styles.target, { left: share(fit.targetMs) }]} />}
      </View>
    </Tappable>
  );
}

interface TargetSheetProps {
  session: ScriptSession;
  draft: Draft;
  pace: Pace;
  rewriting: RewritingControls;
  onClose: () => void;
}

export function TargetSheet({ session, draft, pace, rewriting, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const hasKey = useHasKey();
  const { fits, totalMs } = fitOf(draft, pace);

  function fit() {
    onClose();
    rewriting.start(null, { kind: 'fit' });
  }

  const footer =
    !fits && totalMs > 0 && hasKey && !rewriting.work ? (
      <Button variant="ai" icon="sparkles" label={t('scripts.fit.action')} onPress={fit} />
    ) : (
      <Button label={t('common.done')} onPress={onClose} />
    );
  return (
    <Sheet title={t('scripts.fit.target')} onClose={onClose} footer={footer}>
      <LengthPicker
        seconds={draft.seconds}
        onChange={(seconds) => session.edit((now) => ({ ...now, seconds }), { group: 'target' })}
      />
      <PaceCard language={draft.language} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: sizes.touch, justifyContent: 'center', gap: space.xs },
  digits: { fontVariant: ['tabular-nums'] },
  spacer: { flex: 1 },
  track: { height: 6, flexDirection: 'row', borderRadius: 3, backgroundColor: colors.cardBorder },
  part: { overflow: 'hidden' },
  partFill: { flex: 1, marginRight: 2, borderRadius: 3 },
  target: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colors.text },
});
