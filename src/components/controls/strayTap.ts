import { type GestureResponderEvent, Platform } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;

let last: { control: string; x: number; y: number; atMs: number } | undefined;

/**
 * Whether this is the second half of a double tap. On the same control it would merge or save twice, unless the
 * control `repeats`. On another, the first half has changed the screen: a double tap on Transcribe would also agree
 * to the consent sheet.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent, repeats = false): boolean {
  const before = last;
  const tap: (GestureResponderEvent['nativeEvent'] & { detail?: number }) | undefined = event?.nativeEvent;
  // Keyboards and screen readers press at no position.
  last = tap?.pageX ? { control, x: tap.pageX, y: tap.pageY, atMs: tap.timestamp } : undefined;
  if (!before || !last || (repeats && before.control === control)) return false;
  // A browser counts clicks itself, by the system's double-click settings.
  if (Platform.OS === 'web') return (tap?.detail ?? 0) > 1;
  return (
    last.atMs - before.atMs < DOUBLE_TAP_MS && Math.hypot(last.x - before.x, last.y - before.y) < SAME_SPOT
  );
}
