import { clockTime } from '@/utils/format';
import { i18n } from './i18n';

/** A day in the interface language. Month names are ours, since browsers often lack Sinhala's. */
export function formatDate(when: string | number | Date): string {
  const date = new Date(when);
  const month = i18n.t('common.months').split(' ')[date.getMonth()];
  return i18n.t('common.date', { day: date.getDate(), month, year: date.getFullYear() });
}

export const formatMoment = (when: string | number): string => `${formatDate(when)}, ${clockTime(when)}`;
