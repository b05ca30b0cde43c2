/* eslint-disable @typescript-eslint/no-require-imports */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_600SemiBold } from '@expo-google-fonts/noto-sans-sinhala/600SemiBold';
import { FONT_ASSETS } from '.';

export const INVOICE_FONT_ASSETS = {
  'plain-regular': require('./generated/invoice-regular.ttf') as number,
  'plain-strong': require('./generated/invoice-strong.ttf') as number,
  'latin-regular': Inter_400Regular,
  'latin-strong': Inter_600SemiBold,
  'sinhala-regular': NotoSansSinhala_400Regular,
  'sinhala-strong': NotoSansSinhala_600SemiBold,
  tamil: require('./generated/invoice-tamil.ttf') as number,
  emoji: FONT_ASSETS.twemoji,
};
