import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weekdays } from '../days.js';
import { openingTimes } from '../openingHours.js';
import { readTime } from '../openingHoursForm.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const saigon = (time) => Date.parse(`2027-01-${time}+07:00`);
const inSaigon = (settings) => openingTimes(settings, 'Asia/Ho_Chi_Minh');
const daily = (...spans) => Object.fromEntries(weekdays.map((day) => [day, spans]));

test('a shop without hours is always open, and one with no day never is', () => {
  const now = saigon('11T03:00');
  expect(inSaigon({ openingHours: null }).openMsBetween(now, now + HOUR)).toBe(HOUR);
  expect(inSaigon({ openingHours: null }).closedSince(now)).toBeNull();
  expect(inSaigon({ openingHours: {} }).closedSince(now)).toBe(0);
});

test('hours past midnight run into a day that has none', () => {
  const times = inSaigon({ openingHours: { mon: [['18:00', '02:00']] } });
  const moments = ['11T17:59', '11T18:00', '12T01:59', '12T02:00'].map(saigon);
  expect(moments.map(times.isOpenAt)).toEqual([false, true, true, false]);
  expect(times.closedSince(saigon('17T12:00'))).toBe(saigon('12T02:00'));
});

test('a holiday joins the nights around it into one closed period', () => {
  const times = inSaigon({ openingHours: daily(['08:00', '21:00']), holidays: ['2027-01-12'] });
  expect(times.closedSince(saigon('13T07:00'))).toBe(saigon('11T21:00'));
  expect(times.openMsBetween(saigon('11T20:50'), saigon('13T08:05'))).toBe(15 * MINUTE);
  expect(times.openMsBefore(saigon('13T08:05'), 15 * MINUTE)).toBe(saigon('11T20:50'));
});

test('hours follow the clock on the wall when it changes', () => {
  const times = openingTimes({ openingHours: daily(['00:00', '09:00']) }, 'Europe/Berlin');
  const [from, to] = ['2027-03-28T00:00+01:00', '2027-03-28T23:00+02:00'].map(Date.parse);
  expect(times.openMsBetween(from, to)).toBe(8 * HOUR);
});

test('open time equals the open hours counted one by one, however spans overlap', () => {
  const time = fc.integer({ min: 0, max: 23 }).map((hour) => `${hour}:00`.padStart(5, '0'));
  const day = fc.array(fc.tuple(time, time), { maxLength: 3 });
  const week = fc.record(Object.fromEntries(weekdays.map((name) => [name, day])));
  const monday = saigon('11T00:00');

  const property = fc.property(week, fc.nat(167), (openingHours, hours) => {
    const open = new Set();
    weekdays.forEach((name, at) => {
      for (const [from, to] of openingHours[name].map((span) => span.map((x) => parseInt(x)))) {
        const length = (to - from + 24) % 24 || 24;
        for (let hour = 0; hour < length; hour++) open.add((at * 24 + from + hour) % 168);
      }
    });
    const expected = [...open].filter((hour) => hour < hours).length * HOUR;
    expect(inSaigon({ openingHours }).openMsBetween(monday, monday + hours * HOUR)).toBe(expected);
  });
  fc.assert(property, { seed: 18, numRuns: 60 });
});

test('a typed time reads as it is meant, or not at all', () => {
  const meant = ['20:30', '2030', '20.30', '20h30', ' 8:30 PM', '๒๐:๓๐'];
  expect(new Set(meant.map(readTime))).toEqual(new Set(['20:30']));
  expect(['8', '8h', '12am', '24:00'].map(readTime)).toEqual(['08:00', '08:00', '00:00', '00:00']);
  expect(['', '25', '8:5', '8:60', '13pm', '24:01'].map(readTime)).toEqual(Array(6).fill(null));
});
