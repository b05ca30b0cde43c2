import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The value as it was when the keyboard opened, so that nothing above the caret comes and goes while typing. */
export function useRested<T>(value: T): T {
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const [rested, setRested] = useState(value);
  if (!typing && rested !== value) setRested(value);
  return typing ? rested : value;
}
