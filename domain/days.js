import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { startOfWeek } from 'date-fns/startOfWeek';

// A day is 'YYYY-MM-DD', a time is 'HH:mm' and a moment is 'YYYY-MM-DDTHH:mm'. All three are read
// off the wall clock, belong to no zone, and compare as strings. A range is `{ from, to }` and
// includes both days.

const DAY_MS = 24 * 60 * 60 * 1000;

/** A Monday on which no clocks change, for a weekday or a time that needs a date to stand on. */
export const PLAIN_MONDAY = '2026-01-12';

export const toMoment = (date) => formatISO(date).slice(0, 16);
export const toDay = (date) => formatISO(date, { representation: 'date' });
export const toTime = (date) => toMoment(date).slice(11);
export const momentAt = (day, time = '00:00') => `${day}T${time}`;
export const dayOfMoment = (moment) => moment.slice(0, 10);

/** The instant of a local day and time. A time that the clocks skip moves forward with them. */
export function toDate(day, time = '12:00') {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
}

// Days are counted on a calendar with no clock changes, where each is 24 hours long. On Hermes
// this is also many times quicker than a round trip through local dates.
const toDayNumber = (day) => Date.parse(day) / DAY_MS;
const fromDayNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day, count) => fromDayNumber(toDayNumber(day) + count);
export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** The seven weekdays, in order from the start of the week. */
export const weekdaysFrom = (weekStart) => daysIn(weekOf(PLAIN_MONDAY, weekStart)).map(weekdayOf);

/** Falls back to the last day of a month that is too short. */
export const addMonths = (day, count) => toDay(addMonthsToDate(toDate(day), count));

const IN_EVERY_MONTH = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

export function isOnCalendar(text) {
  // Launch checks every day of the history, and most need no calendar.
  if (IN_EVERY_MONTH.test(text)) return true;
  const number = toDayNumber(text);
  return Number.isInteger(number) && fromDayNumber(number) === text;
}

export function daysIn({ from, to }, step = 1) {
  const days = [];
  const last = toDayNumber(to);
  for (let number = toDayNumber(from); number <= last; number += step) {
    days.push(fromDayNumber(number));
  }
  return days;
}

export const isWithin = (day, { from, to }) => day >= from && day <= to;

/** Today and the days before it, `count` in all. */
export const lastDays = (count, today) => ({ from: addDays(today, 1 - count), to: today });

/** Today and the days after it, `count` in all. */
export const nextDays = (count, today) => ({ from: today, to: addDays(today, count - 1) });

export function weekOf(day, weekStart) {
  return nextDays(7, toDay(startOfWeek(toDate(day), { weekStartsOn: weekStart % 7 })));
}

// Both pass over missing values, so an optional date can be handed in as it is.
export const earliest = (...values) => values.filter(Boolean).sort()[0];
export const latest = (...values) => values.filter(Boolean).sort().pop();

/** A sort order for anything that `keyOf` turns into a day, a time or a moment. */
export const soonestFirst = (keyOf) => (a, b) => {
  const [first, second] = [keyOf(a), keyOf(b)];
  if (first === second) return 0;
  return first < second ? -1 : 1;
};
