import { canEnd, isActive } from './activityStatus';
import { openRenewal } from './billing';
import { addDays, toDay } from './days';
import { put, requireById, without } from './household';
import { fromNowOn } from './schedule';

export function putActivity(household, activity, now) {
  const activities = put(household.activities, { ...activity, updatedAt: now.toISOString() });
  return { ...household, activities };
}

/** The activity's past pauses, with one added from `from` until yesterday. */
export function pastPausesAfter({ pastPauses }, from, today) {
  if (!from || from >= today) return pastPauses;
  return [...(pastPauses ?? []), { from, to: addDays(today, -1) }];
}

export function pauseActivity(household, id, { now }) {
  const activity = requireById(household.activities, id);
  if (!isActive(activity, toDay(now))) return household;
  return putActivity(household, { ...activity, status: 'paused', pausedOn: toDay(now) }, now);
}

export function resumeActivity(household, id, { now }) {
  const paused = requireById(household.activities, id);
  if (paused.status !== 'paused') return household;
  const resumed = {
    ...paused,
    status: 'active',
    pausedOn: null,
    pastPauses: pastPausesAfter(paused, paused.pausedOn, toDay(now)),
  };
  return putActivity(household, { ...resumed, sessionsFrom: fromNowOn(resumed, now) }, now);
}

export function endActivity(household, id, { now }) {
  const activity = requireById(household.activities, id);
  if (!canEnd(activity, toDay(now))) return household;
  return putActivity(household, { ...activity, endDate: toDay(now) }, now);
}

export function keepActivity(household, id, { now }) {
  const activity = requireById(household.activities, id);
  return putActivity(household, { ...activity, keptFor: openRenewal(activity, toDay(now)) }, now);
}

export function deleteActivity(household, id) {
  return { ...household, activities: without(household.activities, id) };
}

/** `ids` maps an activity's id to its pending notification. Every other activity has none. */
export function withNotificationIds(household, ids) {
  const idOf = (activity) => ids.get(activity.id) ?? null;
  const isCurrent = (activity) => (activity.notificationId ?? null) === idOf(activity);
  if (household.activities.every(isCurrent)) return household;
  const activities = household.activities.map((activity) =>
    isCurrent(activity) ? activity : { ...activity, notificationId: idOf(activity) },
  );
  return { ...household, activities };
}

export const withoutNotificationId = ({ notificationId, ...activity }) => activity;
