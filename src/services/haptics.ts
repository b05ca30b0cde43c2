import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const FEELS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Light for taps, medium for main actions, success or error for outcomes. */
export function haptic(feel: keyof typeof FEELS): void {
  if (Platform.OS !== 'web') FEELS[feel]().catch(() => undefined);
}
