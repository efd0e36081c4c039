import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';

/** Returns "today", "yesterday" or, for example, "on 4 Jan 2027", in the device's time zone. */
export function formatDay(t: TFunction, timestamp: string): string {
  const date = new Date(timestamp);
  if (isToday(date)) return t('projects.day.today');
  if (isYesterday(date)) return t('projects.day.yesterday');
  return t('projects.day.date', { date });
}
