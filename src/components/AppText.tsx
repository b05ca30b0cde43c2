import { Children } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '@/constants/theme';
import { textStyle, type TextVariant } from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

const SINHALA = /[\u0D80-\u0DFF]/;

export function AppText({ variant = 'body', color = 'text', center, style, ...props }: AppTextProps) {
  const sinhala = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && SINHALA.test(child),
  );
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textStyle(variant, sinhala),
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
