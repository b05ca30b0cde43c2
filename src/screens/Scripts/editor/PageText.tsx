import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, sizes, space } from '@/constants/theme';
import type { Draft, ScriptSession } from '@/services/scripts';
import { GROWING, growingStyle } from '@/components/layout/growing';
import { useLiveText } from './useLiveText';

interface PageTextProps extends Omit<TextInputProps, 'value'> {
  session: ScriptSession;
  label: string;
  value: string;
  put: (draft: Draft, text: string) => Draft;
}

/** Text that is edited where it stands, with no box around it. */
export function PageText({ session, label, value, put, style, ...props }: PageTextProps) {
  const [key, text] = useLiveText(session, value, put);
  return (
    <TextInput
      key={key}
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      {...GROWING}
      {...props}
      {...text}
      style={[styles.text, growingStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
