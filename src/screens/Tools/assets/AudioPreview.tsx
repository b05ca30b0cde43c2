import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, ProgressBar, Row } from '@/components';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { LocalFile } from '@/types/files';
import { formatDuration } from '@/utils/format';

const REPORT_MS = 200;

export function AudioPreview({ file, durationMs }: { file: LocalFile; durationMs: number }) {
  const { t } = useTranslation();
  const player = useAudioPlayer(file.uri, { updateInterval: REPORT_MS });
  const { playing, currentTime } = useAudioPlayerStatus(player);
  const timeMs = Math.min(currentTime * 1000, durationMs);
  const next = playing ? 'pause' : 'play';

  const toggle = useAction(async () => {
    if (playing) return player.pause();
    // An iPhone's silent switch would otherwise mute it.
    await setAudioModeAsync({ playsInSilentMode: true });
    if (timeMs >= durationMs - REPORT_MS) await player.seekTo(0);
    player.play();
  });

  return (
    <Row gap={space.md}>
      <IconButton filled icon={next} color="accentBright" label={t(`common.${next}`)} onPress={toggle.run} />
      <View style={styles.bar}>
        <ProgressBar share={timeMs / durationMs} label={t('tools.kinds.voiceover')} />
      </View>
      <AppText variant="caption" color="textSoft">
        {`${formatDuration(timeMs)} / ${formatDuration(durationMs)}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
