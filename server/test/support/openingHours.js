import { weekdays } from '../../../rules/days.js';

const DAY = 86_400_000;

/** Settings for a shop that opens at 08:00 every day. */
export const openUntil = (time) => ({
  openingHours: Object.fromEntries(weekdays.map((day) => [day, [['08:00', time]]])),
});

/** Moves the clock on to the next time that the shop's own, in Vietnam, shows `time`. */
export function passUntil(shop, time) {
  const ahead = Date.parse(`2020-01-01T${time}+07:00`) - shop.now();
  shop.passTime(((ahead % DAY) + DAY) % DAY);
}
