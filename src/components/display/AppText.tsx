import { Children } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '@/constants/theme';
import { mostScaleOf, textStyle, type TextVariant } from '@/constants/typography';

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
      maxFontSizeMultiplier={mostScaleOf(variant)}
      {...props}
      style={[
        textStyle(variant, sinhala),
        // Without a least width, a browser lets one long word push its neighbours off the screen.
        { color: colors[color], minWidth: 0 },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
