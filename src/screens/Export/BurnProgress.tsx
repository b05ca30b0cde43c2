import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { exportsOf } from '@/services/exports/exports';

/** It follows the burn by itself, so that progress re-renders nothing around it. */
export function BurnProgress({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const burn = useStore(exportsOf(useWorkspace()).burns, (burns) => burns.get(projectId));
  const running = burn?.state === 'running' ? burn : undefined;

  function status() {
    if (!running) return t('exports.waiting');
    if (running.leftMs === undefined) return t('exports.working');
    const seconds = Math.max(1, Math.ceil(running.leftMs / 1000));
    if (seconds > 90) return t('exports.minutesLeft', { n: Math.round(seconds / 60) });
    // Coarser steps keep the figure from flickering.
    return t('exports.secondsLeft', { n: seconds > 10 ? 5 * Math.ceil(seconds / 5) : seconds });
  }

  return (
    <View style={styles.progress}>
      <Row>
        <AppText variant="small" color="textSoft" style={styles.status}>
          {status()}
        </AppText>
        {running && (
          <AppText variant="smallStrong">{t('exports.percent', { percent: Math.floor(running.share * 100) })}</AppText>
        )}
      </Row>
      <ProgressBar share={running?.share ?? 0} label={t('exports.working')} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm }, status: { flex: 1 } });
