import { Platform, type TextInputProps, type TextStyle } from 'react-native';

/** Makes a field as tall as its text. Phones do that by themselves once it cannot scroll. */
export const GROWING = { multiline: true, scrollEnabled: false } satisfies TextInputProps;
export const growingStyle = Platform.select<object>({ web: { fieldSizing: 'content' } }) as
  TextStyle | undefined;
