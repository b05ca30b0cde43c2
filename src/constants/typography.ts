import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_600SemiBold } from '@expo-google-fonts/noto-sans-sinhala/600SemiBold';
import { Platform, type TextStyle } from 'react-native';
import { colors } from './theme';

export const INTERFACE_FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  NotoSansSinhala_400Regular,
  NotoSansSinhala_600SemiBold,
};

/** Phones have a Tamil font of their own, but a computer may not. */
export const WEB_TAMIL_FACE = 'NotoSansTamil';

const FACES = {
  regular: ['Inter_400Regular', 'NotoSansSinhala_400Regular'],
  strong: ['Inter_600SemiBold', 'NotoSansSinhala_600SemiBold'],
  heavy: ['Inter_800ExtraBold', 'NotoSansSinhala_600SemiBold'],
} as const;

const VARIANTS = {
  display: [32, 40, 'heavy'],
  title: [24, 32, 'heavy'],
  heading: [20, 28, 'strong'],
  subheading: [18, 24, 'strong'],
  button: [17, 22, 'strong'],
  body: [16, 24, 'regular'],
  bodyStrong: [16, 24, 'strong'],
  small: [14, 20, 'regular'],
  smallStrong: [14, 20, 'strong'],
  caption: [12, 16, 'regular'],
  label: [13, 18, 'strong'],
  tiny: [11, 16, 'strong'],
} as const;
export type TextVariant = keyof typeof VARIANTS;

/** How far the system's text size may enlarge each variant. What is large already grows least. */
const MOST_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.3,
  subheading: 1.4,
  button: 1.4,
  tiny: 1.4,
};
export const mostScaleOf = (variant: TextVariant): number => MOST_SCALE[variant] ?? 2;

/** Sinhala's vowel signs reach above and below Latin's lines. */
const SINHALA_LINE_EM = 1.5;

export function textStyle(variant: TextVariant, sinhala: boolean): TextStyle {
  const [fontSize, lineHeight, weight] = VARIANTS[variant];
  const faces = FACES[weight];
  return {
    fontSize,
    lineHeight: sinhala ? Math.max(lineHeight, Math.round(fontSize * SINHALA_LINE_EM)) : lineHeight,
    // A phone takes one family; the Sinhala one has Latin letters too.
    fontFamily: Platform.OS === 'web' ? [...faces, WEB_TAMIL_FACE].join(', ') : faces[sinhala ? 1 : 0],
  };
}

/** A word that is cut from the video. */
export const struck: TextStyle = { color: colors.textMuted, textDecorationLine: 'line-through' };
