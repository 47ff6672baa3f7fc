// Without the forms' rules, whose library would slow the start of a report's thread.
export const DAY_MS = 86_400_000;

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Days are counted from 1970-01-01, and written as 2027-01-31. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;
export const dayText = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
