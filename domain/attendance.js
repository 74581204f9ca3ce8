import { hasSchedule, isActive } from './activityStatus';
import { addDays, daysIn, isWithin, lastDays, nextDays, toDay, weekOf } from './days';
import { recordsOf } from './records';
import { familySessionsIn, isUnconfirmedMiss, sessionsIn } from './sessions';

const RATE_DAYS = 30;
const CATCH_UP_DAYS = 14;
const PICTURE_WEEKS = 12;
const LOW_USE_BELOW = 0.5;
const LOW_USE_MIN_SESSIONS = 3;

export function tally(sessions) {
  const attended = sessions.filter(({ status }) => status === 'attended').length;
  const missed = sessions.filter(({ status }) => status === 'missed').length;
  const unconfirmed = sessions.filter(isUnconfirmedMiss).length;
  return { attended, missed, unconfirmed, total: attended + missed };
}

/** The last 30 days. `rate` is null with no sessions, and for a pass, which cannot be missed. */
export function recentAttendance(household, activity, now) {
  const counts = tally(sessionsIn(household, activity, lastDays(RATE_DAYS, toDay(now)), now));
  const hasRate = hasSchedule(activity) ? counts.total > 0 : counts.missed > 0;
  return { ...counts, rate: hasRate ? counts.attended / counts.total : null };
}

export function isLowUse(household, activity, now) {
  if (!isActive(activity, toDay(now))) return false;
  const { rate, total } = recentAttendance(household, activity, now);
  return rate !== null && rate < LOW_USE_BELOW && total >= LOW_USE_MIN_SESSIONS;
}

export function lastAttendedDay(household, activity, today) {
  const record = recordsOf(household, activity.id).findLast(
    ({ status, date }) => status === 'attended' && date <= today,
  );
  return record?.date ?? null;
}

/** A pass that has had visits, but none in the last 30 days. */
export function isIdlePass(household, activity, today) {
  if (hasSchedule(activity)) return false;
  const lastVisit = lastAttendedDay(household, activity, today);
  return lastVisit !== null && !isWithin(lastVisit, lastDays(RATE_DAYS, today));
}

/** A tally for this week and each of the eleven before it, oldest first. */
export function weeklyAttendance(household, activity, now) {
  const thisWeek = weekOf(toDay(now), household.settings.weekStart);
  const range = { from: addDays(thisWeek.from, -7 * (PICTURE_WEEKS - 1)), to: thisWeek.to };
  const sessions = sessionsIn(household, activity, range, now);
  return daysIn(range, 7).map((from) => {
    const week = nextDays(7, from);
    return { from, ...tally(sessions.filter(({ date }) => isWithin(date, week))) };
  });
}

/** The automatic misses of the last 14 days, newest first. */
export function sessionsToCatchUp(household, now) {
  return familySessionsIn(household, lastDays(CATCH_UP_DAYS, toDay(now)), now)
    .filter(isUnconfirmedMiss)
    .reverse();
}
