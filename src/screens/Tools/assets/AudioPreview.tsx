import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { AppText, IconButton, Row } from '@/components';
import { Scrubber } from '@/components/preview/Scrubber';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { LocalFile } from '@/types/files';
import { formatDuration } from '@/utils/format';
import { clamp } from '@/utils/numbers';

const REPORT_MS = 200;

export function AudioPreview({ file, durationMs }: { file: LocalFile; durationMs: number }) {
  const { t } = useTranslation();
  const player = useAudioPlayer(file.uri, { updateInterval: REPORT_MS });
  const { playing, currentTime } = useAudioPlayerStatus(player);
  const timeMs = Math.min(currentTime * 1000, durationMs);
  const next = playing ? 'pause' : 'play';

  const thumbMs = useSharedValue(0);
  useEffect(() => thumbMs.set(timeMs), [thumbMs, timeMs]);
  const playback = useMemo(
    () => ({
      timeMs: thumbMs,
      seek(toMs: number) {
        thumbMs.set(clamp(toMs, 0, durationMs));
        void player.seekTo(clamp(toMs, 0, durationMs) / 1000);
      },
    }),
    [thumbMs, player, durationMs],
  );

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
      <Scrubber playback={playback} durationMs={durationMs} />
      <AppText variant="caption" color="textSoft">
        {`${formatDuration(timeMs)} / ${formatDuration(durationMs)}`}
      </AppText>
    </Row>
  );
}
