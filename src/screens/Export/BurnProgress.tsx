import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText, Row } from '@/components';
import { colors, space } from '@/constants/theme';
import { useBurnStatus } from '@/hooks/useBurnStatus';
import type { Burn } from '@/services/exports';

/** The first of a project's burns that are under way. It follows that by itself, so that progress re-renders nothing around it. */
export function BurnProgress({ burns }: { burns: readonly Burn[] }) {
  const { t } = useTranslation();
  const running = useBurnStatus(burns[0]!);

  function status() {
    if (!running) return t('exports.waiting');
    if (running.leftMs === undefined) return t('exports.working');
    const seconds = Math.max(1, Math.ceil(running.leftMs / 1000));
    if (seconds > 90) return t('exports.minutesLeft', { n: Math.round(seconds / 60) });
    // Coarser steps keep the figure from flickering.
    return t('exports.secondsLeft', { n: seconds > 10 ? 5 * Math.ceil(seconds / 5) : seconds });
  }

  const percent = Math.floor((running?.share ?? 0) * 100);
  return (
    <Row gap={space.md}>
      <View
        accessible
        role="progressbar"
        aria-label={t('exports.working')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <CircularProgress
          size={56}
          width={6}
          fill={percent}
          rotation={0}
          lineCap="round"
          tintColor={colors.accent}
          backgroundColor={colors.cardBorder}
        >
          {() => (
            <AppText variant="tiny" maxFontSizeMultiplier={1.2}>
              {t('exports.percent', { percent })}
            </AppText>
          )}
        </CircularProgress>
      </View>
      <AppText variant="small" color="textSoft" style={styles.status}>
        {burns.length > 1 ? `${status()}\n${t('exports.moreWaiting', { n: burns.length - 1 })}` : status()}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
