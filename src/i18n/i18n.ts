import { createInstance } from 'i18next';
import { en } from '@/locales/en';
import { si } from '@/locales/si';
import { AppError, type ErrorParams } from '@/utils/errors';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const INTERFACE_LANGUAGES = ['en', 'si'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, si: { translation: si } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Messages go into native text views, never into markup.
  interpolation: { escapeValue: false },
});

/** The message for a key that was stored or thrown, and so is known only at run time. */
export const messageFor = (key: string, params: ErrorParams = {}): string =>
  i18n.t(key, { ...params, defaultValue: i18n.t('common.errors.unexpected') });

/** What to tell the user about a failure. */
export const describeError = (error: unknown): string =>
  error instanceof AppError ? messageFor(error.code, error.params) : i18n.t('common.errors.unexpected');
