import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS } from './days.js';

/** The number of the day that a time falls on in a zone. */
export const dayAt = (time, timezone) =>
  Math.floor((time + tzOffset(timezone, new Date(time)) * 60_000) / DAY_MS);

/** When a day (2027-01-31), or the one `daysLater`, begins in a zone. */
export function startOfDay(day, timezone, daysLater = 0) {
  const [year, month, date] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date + daysLater, timezone).getTime();
}
