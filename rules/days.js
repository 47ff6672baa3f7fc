// Without the forms' rules, whose library would slow the start of a report's thread.
export const DAY_MS = 86_400_000;

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Days are counted from 1970-01-01, and written as 2027-01-31. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;
export const dayText = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

const dayFormats = new Map();

/** The day (2027-01-31) that a time falls on in a zone. */
export function dayIn(time, timeZone) {
  const digits = { year: 'numeric', month: '2-digit', day: '2-digit' };
  if (!dayFormats.has(timeZone))
    dayFormats.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...digits }));
  const written = dayFormats.get(timeZone).format(new Date(time));
  const [month, date, year] = written.match(/\d+/g);
  return `${year}-${month}-${date}`;
}
