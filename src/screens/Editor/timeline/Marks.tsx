import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Span } from '@/captions/model';
import { spanOf } from '@/captions/timing';
import { placeOnTrack } from './metrics';

interface MarksProps {
  /** In order, and all near the view. */
  spans: readonly Span[];
  scale: number;
  top: number;
  height: number;
  color: string;
  testID?: string;
}

/** Any number of stretches as one drawing. None is thinner than a point. */
export function Marks({ spans, scale, top, height, color, testID }: MarksProps) {
  if (spans.length === 0) return null;
  const { left, width } = placeOnTrack(spanOf(spans), scale);
  let path = '';
  let drawnTo = 0;
  for (const span of spans) {
    const from = Math.max(drawnTo, Math.floor(span.startMs * scale - left));
    const to = Math.ceil(span.endMs * scale - left);
    if (to > from) path += `M${from} 0H${(drawnTo = to)}V${height}H${from}z`;
  }
  return (
    <View aria-hidden testID={testID} style={[styles.marks, { left, top }]}>
      <Svg width={Math.ceil(width)} height={height}>
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ marks: { position: 'absolute', pointerEvents: 'none' } });
