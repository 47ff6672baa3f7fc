import * as z from 'zod';
import { channelKinds } from './channels.js';
import { dayText } from './days.js';
import { id, optionalParameter } from './fields.js';
import { dayAt } from './timeZones.js';

export const MAX_REPORT_DAYS = 3660;

/** The periods that are one tap away, as dates in the organization's zone. */
export function usualPeriods(now, timezone) {
  const today = dayAt(now, timezone);
  const lastDays = (count) => ({ from: dayText(today - count + 1), to: dayText(today) });
  const { to } = lastDays(1);
  return { today: lastDays(1), week: lastDays(7), month: { from: `${to.slice(0, 8)}01`, to } };
}

const date = z.iso.date('date_invalid').refine((text) => text >= '1980', 'date_invalid');

/** Both days count. Without `to` it is today, and without `from` that one day. */
export const reportQuery = z.object({
  from: optionalParameter(date),
  to: optionalParameter(date),
  agentId: optionalParameter(id),
  channel: optionalParameter(z.enum(channelKinds)),
});
