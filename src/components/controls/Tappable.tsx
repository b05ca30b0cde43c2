import { useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '@/constants/theme';
import { haptic } from '@/services/haptics';
import { isStrayTap } from './strayTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Quick taps each count, as on a stepper. Otherwise a double tap is one tap. */
  repeats?: boolean;
  feel?: 'light' | 'medium';
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: labelled, dimmed while pressed, and felt. */
export function Tappable({
  label,
  onPress,
  disabled,
  repeats,
  feel = 'light',
  style,
  ...props
}: TappableProps) {
  const id = useId();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (isStrayTap(id, event, repeats)) return;
        haptic(feel);
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: motion.pressedOpacity },
        disabled && { opacity: 0.5 },
      ]}
      {...props}
    />
  );
}
