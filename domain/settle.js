import { FIRST_DAY, LAST_DAY } from '../constants/limits';
import { addDays, dayOfMoment, earliest, toDay, toMoment } from './days';
import { dropOrphans, put } from './household';
import { byStart, isAutoMiss, recordsIn, recordsOf, withRecords } from './records';
import { fromNowOn, isOver } from './schedule';
import { unrecordedIn } from './sessions';

/** The occurrences since a day that are over and that nobody marked. */
export function overdueOccurrences(activity, records, now, since = FIRST_DAY) {
  return unrecordedIn(activity, records, { from: since, to: toDay(now) }).filter((occurrence) =>
    isOver(activity, occurrence, now),
  );
}

function settleRecords(activity, records, since, { now, newId }) {
  // Travelling west, or putting a clock right, reopens a day that had ended.
  const withdrawn = new Set(
    recordsIn(records, { from: since, to: LAST_DAY }).filter(
      (record) => isAutoMiss(record) && !isOver(activity, record, now),
    ),
  );
  const overdue = overdueOccurrences(activity, records, now, since);
  if (withdrawn.size === 0 && overdue.length === 0) return records;

  const markedAt = now.toISOString();
  const misses = overdue.map((occurrence) => ({
    id: newId(),
    ...occurrence,
    status: 'missed',
    markedAt,
    auto: true,
  }));
  return [...records.filter((record) => !withdrawn.has(record)), ...misses].sort(byStart);
}

/**
 * An edit made while the clock was ahead would hold back every session until that day came.
 * Attendance in between shows that it is today's clock which is behind, and the edit stands.
 */
function wasEditedInTheFuture(activity, records, today) {
  if (!activity.sessionsFrom || today < activity.startDate) return false;
  const between = { from: addDays(today, 1), to: addDays(dayOfMoment(activity.sessionsFrom), -1) };
  return (
    between.from <= between.to &&
    !recordsIn(records, between).some(({ status }) => status === 'attended')
  );
}

function settleActivity(household, activity, since, context) {
  const records = recordsOf(household, activity.id);
  const settled = withRecords(
    household,
    activity.id,
    settleRecords(activity, records, since, context),
  );
  if (!wasEditedInTheFuture(activity, records, toDay(context.now))) return settled;
  const restarted = { ...activity, sessionsFrom: fromNowOn(activity, context.now) };
  return { ...settled, activities: put(settled.activities, restarted) };
}

/**
 * Does what follows from the data and the clock alone: drops orphans, and writes or withdraws
 * automatic misses. All of it can be worked out again, so it is safe if storing it fails.
 *
 * `last` is `{ activities, moment }` from the time before. With it, an unchanged activity is
 * looked at only from that day on, however long its history.
 */
export function settle(household, context, last = null) {
  const moment = toMoment(context.now);
  const recently = addDays(dayOfMoment(earliest(moment, last?.moment)), -1);
  let settled = dropOrphans(household);
  for (const activity of settled.activities) {
    const isKnown = last?.activities.includes(activity);
    if (isKnown && moment === last.moment) continue;
    settled = settleActivity(settled, activity, isKnown ? recently : FIRST_DAY, context);
  }
  return settled;
}
