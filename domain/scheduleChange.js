import { dayOfMoment, earliest, latest, momentAt, toDay, weekdayOf } from './days';
import { keepOnly } from './household';
import { isAutoMiss, startOf, toRecord } from './records';
import { fromNowOn } from './schedule';
import { unrecordedIn } from './sessions';

// No old schedule is kept. The past is its records, and `sessionsFrom` is the moment from which
// the present schedule makes sessions.

const timesOn = ({ schedule }, weekday) =>
  schedule
    .filter((slot) => slot.weekday === weekday)
    .map(({ startTime }) => startTime)
    .sort();

/** All that decides when sessions start. The start date does only when it picks the weeks. */
function patternOf({ schedule, everyWeeks, startDate }) {
  const slots = schedule.map(({ weekday, startTime }) => `${weekday} ${startTime}`).sort();
  return JSON.stringify(everyWeeks > 1 ? [slots, everyWeeks, startDate] : [slots]);
}

export const isScheduleChanged = (before, after) => patternOf(before) !== patternOf(after);

/** Whether this is an automatic miss that the activity's present schedule made. */
export function isMissFromSchedule(activity, record) {
  return isAutoMiss(record) && startOf(record) >= (activity.sessionsFrom ?? '');
}

/** The time that took this session's place on its weekday, if one did. */
function replacementTime(before, after, record) {
  const oldTimes = timesOn(before, weekdayOf(record.date));
  const newTimes = timesOn(after, weekdayOf(record.date));
  const removed = oldTimes.filter((time) => !newTimes.includes(time));
  const added = newTimes.filter((time) => !oldTimes.includes(time));
  return added[removed.indexOf(record.movedTo ?? record.startTime)];
}

/** A marked session whose time has changed stands for the new time too, so it is not doubled. */
function followMovedTimes(before, after, records) {
  const since = dayOfMoment(after.sessionsFrom ?? '');
  const followed = records.map((record) => {
    const movedTo = record.date >= since && !record.visit && replacementTime(before, after, record);
    return movedTo ? toRecord({ ...record, movedTo }) : record;
  });
  return followed.every((record, index) => record === records[index]) ? records : followed;
}

/** The new schedule applies from now on. A session still to be marked today stays within reach. */
export function changeFromNow(before, after, records, now) {
  const today = toDay(now);
  const isWaitingToday = unrecordedIn(before, records, { from: today, to: today }).length > 0;
  const sessionsFrom = earliest(
    fromNowOn(after, now),
    isWaitingToday && latest(momentAt(today), before.sessionsFrom),
  );
  const activity = { ...after, sessionsFrom };
  return { activity, records: followMovedTimes(before, activity, records) };
}

/** The new schedule takes the old one's place from where that began. People's marks stay. */
export function correctFromStart(before, after, records) {
  const kept = keepOnly(records, (record) => !isMissFromSchedule(before, record));
  return { activity: after, records: followMovedTimes(before, after, kept) };
}
