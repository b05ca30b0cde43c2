import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/constants/theme';

const FAR_ENOUGH = 80;
const FAST_ENOUGH = 800;

/** Lets a sheet be pulled down and away. It always springs back, since its owner may refuse to close. */
export function useDragToClose(onClose: () => void, enabled: boolean) {
  const pulled = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, finished) => {
          if (finished && (translationY > FAR_ENOUGH || velocityY > FAST_ENOUGH)) scheduleOnRN(onClose);
          pulled.set(withSpring(0, { ...motion.gentle, overshootClamping: true }));
        }),
    [enabled, onClose, pulled],
  );
  // A margin, because the entering animation owns the transform.
  const style = useAnimatedStyle(() => ({ marginBottom: -pulled.get() }));
  return { gesture, style };
}
