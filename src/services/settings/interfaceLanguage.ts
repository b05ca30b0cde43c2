import { getLocales } from 'expo-localization';
import { i18n, INTERFACE_LANGUAGES, type InterfaceLanguage } from '@/i18n/i18n';
import { openStorage } from '../storage/device';

const KEY = 'interface-language';
const { records } = openStorage('device');

/** The saved choice, else the device's language, else English. */
export async function loadInterfaceLanguage(): Promise<void> {
  const wanted = [await records.get(KEY), ...getLocales().map((locale) => locale.languageCode)];
  await i18n.changeLanguage(
    wanted.find((code) => INTERFACE_LANGUAGES.some((known) => known === code)) ?? 'en',
  );
}

export async function setInterfaceLanguage(language: InterfaceLanguage): Promise<void> {
  await i18n.changeLanguage(language);
  await records.set(KEY, language);
}
