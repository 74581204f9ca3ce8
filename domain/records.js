import { momentAt, soonestFirst } from './days';

// `household.sessions` maps an activity's id to its records, oldest first. Keeping them in order
// lets a screen find its few weeks without reading the years before them.

const NO_RECORDS = [];

export const startOf = ({ date, startTime }) => momentAt(date, startTime);
export const byStart = soonestFirst(startOf);

/** Tells one activity's sessions apart. A visit never takes the place of a scheduled session. */
export const sessionKey = (session) => startOf(session) + (session.visit ? ' visit' : '');

export const familySessionKey = (session) => `${session.activityId} ${sessionKey(session)}`;

export const isAutoMiss = (record) => record.auto && record.status === 'missed';

export const recordsOf = (household, activityId) =>
  household.sessions.get(activityId) ?? NO_RECORDS;

/** A record with its known fields only, and the optional ones only where they are set. */
export function toRecord({ id, date, startTime, status, markedAt, auto, visit, movedTo }) {
  const record = { id, date, startTime, status, markedAt, auto };
  if (visit) record.visit = visit;
  if (movedTo) record.movedTo = movedTo;
  return record;
}

export function withRecords(household, activityId, records) {
  if (records === recordsOf(household, activityId)) return household;
  const sessions = new Map(household.sessions);
  if (records.length > 0) sessions.set(activityId, records);
  else sessions.delete(activityId);
  return { ...household, sessions };
}

/** Binary search. `isReached` must stay true from its first match onwards. */
function firstIndexWhere(records, isReached) {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isReached(records[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function recordsIn(records, { from, to }) {
  return records.slice(
    firstIndexWhere(records, ({ date }) => date >= from),
    firstIndexWhere(records, ({ date }) => date > to),
  );
}

export function findRecord(household, session) {
  const { activityId, date } = session;
  return recordsIn(recordsOf(household, activityId), { from: date, to: date }).find(
    (record) => sessionKey(record) === sessionKey(session),
  );
}
