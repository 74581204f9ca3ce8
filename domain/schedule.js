import { addMinutes } from 'date-fns/addMinutes';
import { LAST_DAY } from '../constants/limits';
import { hasSchedule } from './activityStatus';
import {
  addDays,
  dayOfMoment,
  daysBetween,
  daysIn,
  earliest,
  lastDays,
  latest,
  toDate,
  toDay,
  toMoment,
  weekdayOf,
} from './days';
import { startOf } from './records';

const CHECK_IN_OPENS_MINUTES_BEFORE = 30;

/** The days on which the schedule makes sessions, or null if it makes none. */
export function scheduledRange(activity) {
  const { status, startDate, endDate, sessionsFrom } = activity;
  const hasStopped = status === 'paused' || (status === 'ended' && !endDate);
  if (hasStopped || !hasSchedule(activity)) return null;
  return {
    from: latest(startDate, sessionsFrom && dayOfMoment(sessionsFrom)),
    to: endDate ?? LAST_DAY,
  };
}

/** Weeks are counted from the slot's first day, so the week start in Settings plays no part. */
function daysOfSlot({ startDate, everyWeeks }, { weekday }, { from, to }) {
  const step = 7 * (everyWeeks ?? 1);
  const firstEver = addDays(startDate, (weekday - weekdayOf(startDate) + 7) % 7);
  const stepsToRange = Math.ceil(daysBetween(firstEver, from) / step);
  return daysIn({ from: addDays(firstEver, stepsToRange * step), to }, step);
}

/** Each `{ date, startTime }` that the schedule makes in a range, in no set order. */
export function occurrencesIn(activity, range) {
  const scheduled = scheduledRange(activity);
  if (!scheduled) return [];
  const days = { from: latest(range.from, scheduled.from), to: earliest(range.to, scheduled.to) };
  const occurrences = activity.schedule.flatMap((slot) =>
    daysOfSlot(activity, slot, days).map((date) => ({ date, startTime: slot.startTime })),
  );
  const { sessionsFrom } = activity;
  return sessionsFrom ? occurrences.filter((each) => startOf(each) >= sessionsFrom) : occurrences;
}

export function checkInOpensAt({ date, startTime }) {
  return addMinutes(toDate(date, startTime), -CHECK_IN_OPENS_MINUTES_BEFORE);
}

export const isCheckInOpen = (session, now) => now >= checkInOpensAt(session);

/** A record from an earlier schedule has no slot left to say how long it ran. */
export function hasEnded(activity, { date, startTime }, now) {
  const weekday = weekdayOf(date);
  const slot = activity.schedule.find(
    (each) => each.weekday === weekday && each.startTime === startTime,
  );
  return now >= addMinutes(toDate(date, startTime), slot?.durationMin ?? 0);
}

/** Over: both the session and the day it started on have ended. Only then can it be missed. */
export function isOver(activity, session, now) {
  return session.date < toDay(now) && hasEnded(activity, session, now);
}

/** The moment that "from now on" means: now, or the start of a session that is still running. */
export function fromNowOn(activity, now) {
  const unfinished = occurrencesIn(
    { ...activity, sessionsFrom: null },
    lastDays(2, toDay(now)),
  ).filter((occurrence) => !hasEnded(activity, occurrence, now));
  return earliest(toMoment(now), ...unfinished.map(startOf));
}
