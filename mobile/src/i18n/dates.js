import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { vi } from 'date-fns/locale/vi';
import i18next from 'i18next';

const show = (time, pattern) =>
  format(time, pattern, { locale: i18next.language === 'vi' ? vi : enUS });

export const timeOfDay = (time) => show(time, 'p');

export const fullDate = (time) => show(time, 'PP');

export const dateAndTime = (time) => `${fullDate(time)}, ${timeOfDay(time)}`;

export function dayName(time) {
  const daysAgo = differenceInCalendarDays(Date.now(), time);
  if (daysAgo === 0) return i18next.t('common.today');
  if (daysAgo === 1) return i18next.t('common.yesterday');
  return daysAgo > 0 && daysAgo < 7 ? show(time, 'EEEE') : fullDate(time);
}

/** The time for today, and the day for anything older. */
export const shortMoment = (time) =>
  differenceInCalendarDays(Date.now(), time) <= 0 ? timeOfDay(time) : dayName(time);
