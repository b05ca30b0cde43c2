import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText, Button, Notice, Row } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { describeError } from '@/i18n/i18n';
import type { Facing } from '@/services/recording';
import { AppError } from '@/utils/errors';
import { formatDuration } from '@/utils/format';
import type { Filming } from './useFilming';
import { Viewfinder } from './Viewfinder';

/** The live picture, behind everything else. The camera is on for as long as this is shown. */
export function CameraPicture({ facing, filming }: { facing: Facing; filming: Filming }) {
  const { onReady, onError, onClosed } = filming;
  useEffect(() => onClosed, [onClosed]);
  return <Viewfinder facing={facing} onReady={onReady} onError={onError} />;
}

function Elapsed({ sinceMs }: { sinceMs: number }) {
  const { t } = useTranslation();
  const time = formatDuration(useNow() - sinceMs);
  return (
    <Row style={styles.elapsed}>
      <View style={styles.dot} />
      <AppText testID="recording" variant="smallStrong" style={styles.figures}>
        {t('recording.elapsed', { time })}
      </AppText>
    </Row>
  );
}

const isRefused = (error: unknown) =>
  error instanceof AppError && /^recording\.errors\.(camera|microphone)Denied$/.test(error.code);

/** The clear space under the text: the countdown, the time filmed, or what is wrong with the camera. */
export function CameraStatus(props: { filming: Filming; count: number | null; onRetry: () => void }) {
  const { filming, count, onRetry } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.stage}>
      {filming.error ? (
        <View style={styles.trouble}>
          <Notice
            tone="danger"
            text={describeError(filming.error)}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
          {isRefused(filming.error) && (
            <Button compact label={t('home.permission.open')} onPress={() => void Linking.openSettings()} />
          )}
        </View>
      ) : count ? (
        <View style={styles.countdown}>
          <AppText
            testID="countdown"
            aria-live="assertive"
            variant="display"
            color="accentBright"
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </AppText>
        </View>
      ) : (
        filming.startedAtMs !== undefined && <Elapsed sinceMs={filming.startedAtMs} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  trouble: { width: '100%', maxWidth: sizes.column, gap: space.sm, backgroundColor: colors.black },
  countdown: {
    width: 128,
    height: 128,
    borderRadius: 64,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  count: { fontSize: 80, lineHeight: 92 },
  elapsed: {
    position: 'absolute',
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.large,
    backgroundColor: colors.scrim,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
  figures: { fontVariant: ['tabular-nums'] },
});
