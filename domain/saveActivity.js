import { LAST_DAY, MAX_ACTIVITIES } from '../constants/limits';
import { pastPausesAfter, putActivity } from './activities';
import { hasSchedule } from './activityStatus';
import { addDays, earliest, isWithin, latest, momentAt, toDay } from './days';
import { requireValid } from './fields';
import { keepOnly, requireById } from './household';
import { pastPricesAfter } from './prices';
import { isAutoMiss, recordsOf, withRecords } from './records';
import { Refusal } from './Refusal';
import {
  changeFromNow,
  correctFromStart,
  isMissFromSchedule,
  isScheduleChanged,
} from './scheduleChange';
import { activityFieldsSchema } from './schema';
import { overdueOccurrences } from './settle';

// A save is `{ id, fields, answers }`, with no id for a new activity. `answers` holds what the
// person said about the past: `correctPrice`, `correctSchedule` and `countFromToday`.

const MOST_MISSES_UNASKED = 10;

function created(fields, now) {
  const activity = { ...fields, status: 'active', createdAt: now.toISOString() };
  // A schedule accounts for the days since the start. Nobody counted a pass's visits until today.
  const hasUntrackedPast = !hasSchedule(activity) && activity.startDate < toDay(now);
  return {
    activity: hasUntrackedPast ? { ...activity, trackedFrom: toDay(now) } : activity,
    records: [],
  };
}

function edited(before, allRecords, { fields, answers }, now) {
  const isRevived =
    before.status === 'ended' && (before.endDate ?? null) !== (fields.endDate ?? null);
  const activity = {
    ...before,
    ...fields,
    status: isRevived ? 'active' : before.status,
    pastPrices: pastPricesAfter(before, fields, {
      isCorrection: answers.correctPrice,
      today: toDay(now),
    }),
  };
  const running = { from: activity.startDate, to: activity.endDate ?? LAST_DAY };
  const records = keepOnly(
    allRecords,
    (record) => !isAutoMiss(record) || isWithin(record.date, running),
  );

  if (!isScheduleChanged(before, activity)) return { activity, records };
  return answers.correctSchedule
    ? correctFromStart(before, activity, records)
    : changeFromNow(before, activity, records, now);
}

/** The days that are passed over make no misses, and are left out of the cost per session. */
function countedFromToday(before, activity, today) {
  const sessionsFrom = momentAt(today);
  if (!before) return { ...activity, sessionsFrom, trackedFrom: today };
  return {
    ...activity,
    sessionsFrom,
    trackedFrom: earliest(today, latest(before.startDate, before.trackedFrom)),
    pastPauses: pastPausesAfter(before, before.endDate && addDays(before.endDate, 1), today),
  };
}

function outcomeOf(household, { id, fields: input, answers = {} }, now) {
  const fields = requireValid(activityFieldsSchema, input);
  requireById(household.members, fields.memberId);
  const before = id ? requireById(household.activities, id) : null;
  const { activity, records } = before
    ? edited(before, recordsOf(household, id), { fields, answers }, now)
    : created(fields, now);
  return {
    before,
    activity: answers.countFromToday ? countedFromToday(before, activity, toDay(now)) : activity,
    records,
  };
}

/** The next thing to ask before this save, as `{ name, count }` of the answer and its misses. */
export function questionBeforeSave(household, save, now) {
  const { correctSchedule, countFromToday } = save.answers ?? {};
  const { before, activity, records } = outcomeOf(household, save, now);

  if (correctSchedule === undefined && before && isScheduleChanged(before, activity)) {
    const count = records.filter((record) => isMissFromSchedule(before, record)).length;
    if (count > 0) return { name: 'correctSchedule', count };
  }
  if (countFromToday === undefined) {
    const count = overdueOccurrences(activity, records, now).length;
    if (count > MOST_MISSES_UNASKED) return { name: 'countFromToday', count };
  }
  return null;
}

export function saveActivity(household, save, { now, newId }) {
  if (!save.id && household.activities.length >= MAX_ACTIVITIES) throw new Refusal('activityLimit');
  const { activity, records } = outcomeOf(household, save, now);
  if (!save.id) return putActivity(household, { id: newId(), ...activity }, now);
  return withRecords(putActivity(household, activity, now), activity.id, records);
}
