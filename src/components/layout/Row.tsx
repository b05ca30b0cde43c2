import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** Children side by side, centred on one line. */
export function Row({ gap = space.sm, wrap, style, ...props }: ViewProps & { gap?: number; wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap', gap }, style]}
    />
  );
}
