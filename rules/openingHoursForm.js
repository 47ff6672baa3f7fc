import * as z from 'zod';
import { weekdays } from './days.js';
import { inboxSettingsChanges } from './inboxSettings.js';
import { asciiDigits } from './text.js';

const TYPED_TIME = /^(\d{1,2})(?:[:.,hg]?(\d\d)|[hg])?(?:([ap])m?)?$/;
const two = (number) => String(number).padStart(2, '0');

/** `8`, `830`, `8.30`, `8h30` or `8:30 pm` as `HH:MM`; null for anything else. */
export function readTime(typed) {
  const [, hours, minutes = 0, half] =
    TYPED_TIME.exec(asciiDigits(typed).toLowerCase().replace(/\s/g, '')) ?? [];
  if (hours === undefined || minutes > 59 || (half && hours > 12)) return null;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour * 60 + Number(minutes) > 1440 ? null : `${two(hour % 24)}:${two(minutes)}`;
}

const time = z.string().refine(readTime, 'time_invalid').transform(readTime);
const span = z.object({ from: time, to: time }).transform(({ from, to }) => [from, to]);

/** A switch and what it shows. Switched off it is null, whatever was typed under it. */
const switched = (value) =>
  z
    .discriminatedUnion('isOn', [
      z.object({ isOn: z.literal(false) }),
      z.object({ isOn: z.literal(true), value }),
    ])
    .transform((field) => field.value ?? null);

const { awayReply, holidays, answerWithinMinutes } = inboxSettingsChanges.shape;

export const openingHoursForm = z.object({
  openingHours: switched(z.record(z.enum(weekdays), z.array(span))),
  holidays,
  awayReply: switched(awayReply),
  answerWithinMinutes,
});

export const USUAL_HOURS = { from: '08:00', to: '21:00' };

export function asOpeningHoursForm(settings, suggestedReply) {
  const { openingHours: week } = settings;
  const spansOn = (day) =>
    week ? (week[day] ?? []).map(([from, to]) => ({ from, to })) : [USUAL_HOURS];
  return {
    openingHours: {
      isOn: week !== null,
      value: Object.fromEntries(weekdays.map((day) => [day, spansOn(day)])),
    },
    holidays: settings.holidays,
    awayReply: { isOn: settings.awayReply !== null, value: settings.awayReply ?? suggestedReply },
    answerWithinMinutes: settings.answerWithinMinutes,
  };
}
