import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, dayText, weekdays } from './days.js';
import { dayAt } from './timeZones.js';

const MINUTES_A_DAY = 1440;
// Further back than this, a shop counts as never having been open.
const LOOK_BACK_DAYS = 400;
const WHOLE_DAY = [['00:00', '24:00']];

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * When a shop is open, from the Inbox's settings and its time zone. Times are milliseconds since
 * 1970. Hours that run past midnight belong to the day on which they start, also on a holiday.
 * Each day is worked out once, so keep the result for a run of questions.
 */
export function openingTimes({ openingHours, holidays = [] }, timezone) {
  const isAlwaysOpen = !openingHours && holidays.length === 0;
  const known = new Map();
  const dayOf = (time) => dayAt(time, timezone);

  const offsets = new Map();
  const offsetOn = (day) =>
    offsets.get(day) ?? offsets.set(day, tzOffset(timezone, new Date(day * DAY_MS))).get(day);

  function workOut(day) {
    const date = new Date(day * DAY_MS);
    if (holidays.includes(dayText(day))) return [];
    const hours = openingHours ? openingHours[weekdays.at(date.getUTCDay() - 1)] : WHOLE_DAY;
    // TZDate is slow, and needed only around a change of the clocks.
    const offset = offsetOn(day);
    const isSteady = [-1, 1, 2, 3].every((near) => offsetOn(day + near) === offset);
    const at = (minutes) =>
      isSteady
        ? day * DAY_MS + (minutes - offset) * 60_000
        : +new TZDate(1970, 0, 1 + day, 0, minutes, timezone);
    return (hours ?? [])
      .map((span) => span.map(minutesOf))
      .map(([from, to]) => [at(from), at(to > from ? to : to + MINUTES_A_DAY)])
      .sort((a, b) => a[0] - b[0]);
  }

  const spansOf = (day) => known.get(day) ?? known.set(day, workOut(day)).get(day);

  /** The open spans between two times, in order, cut to those times and never overlapping. */
  function spansBetween(from, to) {
    const spans = [];
    let reached = from;
    for (let day = dayOf(from) - 1, last = dayOf(to); day <= last; day++) {
      for (const [opens, closes] of spansOf(day)) {
        const span = [Math.max(opens, reached), Math.min(closes, to)];
        if (span[0] >= span[1]) continue;
        spans.push(span);
        reached = span[1];
      }
    }
    return spans;
  }

  /** The open spans before a time, latest first. */
  function* spansBefore(time) {
    for (let days = 0; days < LOOK_BACK_DAYS; days += 2) {
      yield* spansBetween(time - (days + 2) * DAY_MS, time - days * DAY_MS).reverse();
    }
  }

  const isOpenAt = (time) => isAlwaysOpen || spansBetween(time, time + 1).length > 0;

  return {
    isAlwaysOpen,
    isOpenAt,
    spansBetween,

    openMsBetween: (from, to) =>
      isAlwaysOpen
        ? Math.max(to - from, 0)
        : spansBetween(from, to).reduce((sum, [opens, closes]) => sum + closes - opens, 0),

    /** When the closed period around `time` began: null while open, 0 if it never was open. */
    closedSince: (time) => (isOpenAt(time) ? null : (spansBefore(time).next().value?.[1] ?? 0)),

    /** The latest moment from which the shop has been open for `ms` by `time`; 0 if there is none. */
    openMsBefore(time, ms) {
      if (isAlwaysOpen) return time - ms;
      let left = ms;
      for (const [opens, closes] of spansBefore(time)) {
        if (closes - opens >= left) return closes - left;
        left -= closes - opens;
      }
      return 0;
    },
  };
}
