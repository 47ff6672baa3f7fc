// A year has hundreds of thousands of entries, and asking a time zone about each would take seconds.
import { tzOffset } from '@date-fns/tz';
import { DAY_MS } from '../../../rules/days.js';

/** Gives a function from a time to what the zone's clocks then showed, as if that were UTC. */
export function wallClock(timezone) {
  const offsetAt = (time) => tzOffset(timezone, new Date(time)) * 60_000;
  const known = new Map();
  const atStartOf = (day) => known.get(day) ?? known.set(day, offsetAt(day * DAY_MS)).get(day);
  let today = null;
  let offset = null;

  return (time) => {
    const day = Math.floor(time / DAY_MS);
    if (day !== today) {
      today = day;
      offset = atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : null;
    }
    return time + (offset ?? offsetAt(time));
  };
}

/** Gives `times.openMsBetween`, made quick for whatever lies between `start` and `end`. */
export function openClock(times, start, end) {
  if (times.isAlwaysOpen) return times.openMsBetween;
  const spans = times.spansBetween(start, end);
  const days = [];
  let [next, openBefore] = [0, 0];
  for (let dayStart = start; dayStart <= end; dayStart += DAY_MS) {
    for (; spans[next]?.[1] <= dayStart; next += 1) openBefore += spans[next][1] - spans[next][0];
    days.push({ first: next, openBefore });
  }

  function openSinceStart(time) {
    const { first, openBefore } = days[Math.floor((time - start) / DAY_MS)];
    let open = openBefore;
    for (let at = first; at < spans.length && spans[at][0] < time; at += 1)
      open += Math.min(time, spans[at][1]) - spans[at][0];
    return open;
  }

  return (from, to) => {
    if (from >= to) return 0;
    const earlier = from < start ? times.openMsBetween(from, start) : 0;
    return earlier + openSinceStart(to) - openSinceStart(Math.max(from, start));
  };
}
