import { subDays } from 'date-fns/subDays';
import { MAX_PENDING_REMINDERS } from '../constants/limits';
import { cancelByDay, openRenewal, renewalAfter } from './billing';
import { addDays, toDate, toDay } from './days';

const byFireTime = (a, b) => a.fireAt - b.fireAt;

function reminderFor(activity, renewal) {
  if (!renewal || !activity.reminderEnabled) return null;
  const day = addDays(cancelByDay(activity, renewal), -activity.reminderLeadDays);
  return { activity, renewal, fireAt: toDate(day, activity.reminderTime) };
}

const reminderAfter = ({ activity, renewal }) =>
  reminderFor(activity, renewalAfter(activity, renewal));

/** `{ activity, renewal, fireAt }` for the first renewal whose reminder is still ahead, or null. */
export function nextReminder(activity, now) {
  let reminder = reminderFor(activity, openRenewal(activity, toDay(now)));
  while (reminder && reminder.fireAt <= now) reminder = reminderAfter(reminder);
  return reminder;
}

/** The reminder whose time has come, while its renewal can still be cancelled. Otherwise null. */
export function dueReminder(activity, now) {
  const reminder = reminderFor(activity, openRenewal(activity, toDay(now)));
  return reminder && reminder.fireAt <= now ? reminder : null;
}

/**
 * The `reminders` that should be pending, soonest first. A closed app cannot schedule the ones
 * that follow them, so `nudgeAt` is a day before the first of those would be lost, or null.
 */
export function planReminders(activities, now) {
  const wanted = activities
    .map((activity) => nextReminder(activity, now))
    .filter(Boolean)
    .sort(byFireTime);
  const reminders = wanted.slice(0, MAX_PENDING_REMINDERS);
  const unscheduled = [...wanted.slice(MAX_PENDING_REMINDERS), ...reminders.map(reminderAfter)];
  const nudgeAt = unscheduled
    .filter(Boolean)
    .sort(byFireTime)
    .map(({ fireAt }) => subDays(fireAt, 1))
    .find((dayBefore) => dayBefore > now);
  return { reminders, nudgeAt: nudgeAt ?? null };
}
