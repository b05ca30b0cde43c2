import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii, sizes } from '@/constants/theme';
import { Icon, type IconName } from '../display/Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Sits on a tinted square. */
  filled?: boolean;
  disabled?: boolean;
  /** Quick taps each count. */
  repeats?: boolean;
}

export function IconButton({ icon, color = 'text', filled, ...props }: IconButtonProps) {
  return (
    <Tappable {...props} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.selected },
});
