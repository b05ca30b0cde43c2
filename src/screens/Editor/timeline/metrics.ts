import type { Span } from '@/captions/model';
import { radii, sizes } from '@/constants/theme';

export const RULER_HEIGHT = 14;
/** The ruler and the waveform. */
export const WAVE_HEIGHT = 44;
export const CHIP_HEIGHT = sizes.touch;
export const TIMELINE_HEIGHT = WAVE_HEIGHT + CHIP_HEIGHT + 8;

export const placeOnTrack = ({ startMs, endMs }: Span, scale: number) => ({
  left: startMs * scale,
  width: (endMs - startMs) * scale,
});

export const chipShape = {
  position: 'absolute',
  top: WAVE_HEIGHT,
  height: CHIP_HEIGHT,
  borderRadius: radii.small,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
