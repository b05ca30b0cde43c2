import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Span } from '@/captions/model';
import { AppText } from '@/components';
import { colors, tint } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import type { Waveform } from '@/services/projects';
import { formatDuration } from '@/utils/format';
import { RULER_HEIGHT, WAVE_HEIGHT } from './metrics';

const BAR_POINTS = 3;
const LEAST_LABEL_POINTS = 64;
const LABEL_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1200].map((seconds) => seconds * 1000);
/** A longer page has no waveform, since all its sound would have to be decoded. */
const LONGEST_WAVE_MS = 240_000;

interface WaveTileProps extends Span {
  /** Absent for a video with no audio. */
  waveform?: Waveform;
  scale: number;
}

/** One page of the ruler and the waveform. */
export const WaveTile = memo(function WaveTile({ waveform, startMs, endMs, scale }: WaveTileProps) {
  const width = (endMs - startMs) * scale;
  const path = useLoaded(
    useCallback(async () => {
      if (!waveform || endMs - startMs > LONGEST_WAVE_MS) return '';
      const bars = await waveform({ startMs, endMs }, Math.round(width / BAR_POINTS));
      const reach = (WAVE_HEIGHT - RULER_HEIGHT) / 2 - 1;
      const bar = (height: number, index: number) => {
        const half = Math.max(0.5, Math.round(height * reach));
        return `M${((index + 0.5) * width) / bars.length} ${RULER_HEIGHT + reach - half}v${2 * half}`;
      };
      return bars.map(bar).join('');
    }, [waveform, startMs, endMs, width]),
  ).value;

  const stepMs = LABEL_STEPS_MS.find((ms) => ms * scale >= LEAST_LABEL_POINTS) ?? LABEL_STEPS_MS.at(-1)!;
  const marks: number[] = [];
  for (let at = Math.ceil(startMs / stepMs) * stepMs; at < endMs; at += stepMs) marks.push(at);

  return (
    <View aria-hidden style={[styles.tile, { left: startMs * scale, width }]}>
      {path ? (
        <Svg testID="waveform" width={width} height={WAVE_HEIGHT}>
          <Path d={path} stroke={tint(colors.accent, 0.75)} strokeWidth={2} />
        </Svg>
      ) : null}
      {marks.map((at) => (
        <AppText
          key={at}
          variant="tiny"
          color="textMuted"
          maxFontSizeMultiplier={1}
          style={[styles.mark, { left: (at - startMs) * scale }]}
        >
          {formatDuration(at)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, height: WAVE_HEIGHT },
  mark: {
    position: 'absolute',
    top: 0,
    width: 56,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: colors.textMuted,
    userSelect: 'none',
  },
});
