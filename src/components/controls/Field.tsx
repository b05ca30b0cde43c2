import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

export interface FieldProps extends TextInputProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** 44 points high instead of 56. */
  compact?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

type FieldFrameProps = Pick<
  FieldProps,
  'label' | 'hideLabel' | 'error' | 'hint' | 'icon' | 'containerStyle'
> & {
  focused?: boolean;
  children: ReactNode;
};

/** A field's label, box and message, around any kind of input. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  icon,
  containerStyle,
  focused,
  children,
}: FieldFrameProps) {
  const borderColor = error ? colors.danger : focused ? colors.accentBright : colors.fieldBorder;
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <AppText variant="label" color="textSoft" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { borderColor }]}>
        {icon && <Icon name={icon} size={20} color="accent" />}
        {children}
      </View>
      {error ? (
        <AppText variant="small" color="dangerText" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function Field(props: FieldProps) {
  const { label, hideLabel, error, hint, icon, trailing, compact, containerStyle, style, ...input } = props;
  const { i18n } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, icon, containerStyle, focused }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          // Chosen by the interface, not the text: a font change would end a keyboard's composition.
          textStyle('body', i18n.language === 'si'),
          styles.input,
          compact && styles.compact,
          input.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    paddingVertical: space.sm,
    color: colors.text,
    // The box's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  compact: { minHeight: sizes.touch },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
});
