import { byStart, toRecord } from './records';
import { Refusal } from './Refusal';
import { SCHEMA_VERSION } from './schema';

// A household is never changed in place. A change gives a new one that shares every part it did
// not touch, which is how the store knows what to write and React what to draw again.

export function emptyHousehold(currencySymbol) {
  return {
    members: [],
    activities: [],
    sessions: new Map(),
    daysOff: [],
    settings: {
      currencySymbol,
      weekStart: 1,
      notificationsAsked: false,
      schemaVersion: SCHEMA_VERSION,
    },
  };
}

export const findById = (records, id) => records.find((record) => record.id === id);

export function requireById(records, id) {
  const record = findById(records, id);
  if (!record) throw new Refusal('gone');
  return record;
}

/** Replaces the record that has the same id, or adds it at the end. */
export function put(records, record) {
  if (!findById(records, record.id)) return [...records, record];
  return records.map((other) => (other.id === record.id ? record : other));
}

/** Like `filter`, but gives the same list back when nothing is dropped. */
export function keepOnly(records, shouldKeep) {
  const kept = records.filter(shouldKeep);
  return kept.length === records.length ? records : kept;
}

export const without = (records, id) => keepOnly(records, (record) => record.id !== id);

export const activitiesOf = (household, memberId) =>
  household.activities.filter((activity) => activity.memberId === memberId);

export const memberOf = (household, activity) => findById(household.members, activity.memberId);

/** This is the cascade of every delete: an action removes only the parent. */
export function dropOrphans(household) {
  const memberIds = new Set(household.members.map(({ id }) => id));
  const activities = keepOnly(household.activities, ({ memberId }) => memberIds.has(memberId));
  const activityIds = new Set(activities.map(({ id }) => id));
  const histories = [...household.sessions].filter(([activityId]) => activityIds.has(activityId));
  const sessions =
    histories.length === household.sessions.size ? household.sessions : new Map(histories);
  const daysOff = keepOnly(
    household.daysOff,
    ({ memberId, activityId }) =>
      (!memberId || memberIds.has(memberId)) && (!activityId || activityIds.has(activityId)),
  );
  const isUnchanged =
    activities === household.activities &&
    sessions === household.sessions &&
    daysOff === household.daysOff;
  return isUnchanged ? household : { ...household, activities, sessions, daysOff };
}

/** Builds a household from plain lists, in which each session record names its activity. */
export function fromLists({ members, activities, sessions, daysOff, settings }) {
  const histories = new Map();
  for (const session of sessions) {
    if (!histories.has(session.activityId)) histories.set(session.activityId, []);
    histories.get(session.activityId).push(toRecord(session));
  }
  histories.forEach((records) => records.sort(byStart));
  return {
    members: [...members].sort((a, b) => a.sortOrder - b.sortOrder),
    activities,
    sessions: histories,
    daysOff,
    settings,
  };
}

export function toLists(household) {
  const sessions = [...household.sessions].flatMap(([activityId, records]) =>
    records.map((record) => ({ id: record.id, activityId, ...record })),
  );
  return { ...household, sessions };
}

export function changeSettings(household, changes) {
  return { ...household, settings: { ...household.settings, ...changes } };
}
