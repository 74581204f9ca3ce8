import { addDays, earliest, isWithin, latest, momentAt, nextDays, toDay } from './days';
import { daysOffFor } from './daysOff';
import { byStart, isAutoMiss, recordsIn, recordsOf, startOf } from './records';
import { hasEnded, isOver, occurrencesIn, scheduledRange } from './schedule';

// A session is what a screen shows: a stored record, or an occurrence that has none yet, as
// `{ activityId, date, startTime, visit, status, marked }`. `marked` says that a person chose the
// status, which is one of pending, attended, missed and noSession.

const SEARCH_STEP_DAYS = 28;

/** The occurrences in a range that have no record. */
export function unrecordedIn(activity, records, range) {
  const recorded = new Set();
  for (const record of recordsIn(records, range)) {
    if (!record.visit) recorded.add(startOf(record));
    if (record.movedTo) recorded.add(momentAt(record.date, record.movedTo));
  }
  return occurrencesIn(activity, range).filter((occurrence) => !recorded.has(startOf(occurrence)));
}

/** One activity's sessions in a range, soonest first. */
export function sessionsIn(household, activity, range, now) {
  const records = recordsOf(household, activity.id);
  const daysOff = daysOffFor(household, activity);

  // Days off are laid over the records, not written into them, so removing them loses nothing.
  function toSession({ date, startTime, visit = false }, status, marked) {
    const isOff = !marked && daysOff.some((days) => isWithin(date, days));
    return {
      activityId: activity.id,
      date,
      startTime,
      visit,
      status: isOff ? 'noSession' : status,
      marked,
    };
  }

  return [
    ...recordsIn(records, range).map((record) =>
      toSession(record, record.status, !isAutoMiss(record)),
    ),
    ...unrecordedIn(activity, records, range).map((occurrence) =>
      toSession(occurrence, isOver(activity, occurrence, now) ? 'missed' : 'pending', false),
    ),
  ].sort(byStart);
}

export function familySessionsIn(household, range, now) {
  return household.activities
    .flatMap((activity) => sessionsIn(household, activity, range, now))
    .sort(byStart);
}

export const isUnconfirmedMiss = (session) => session.status === 'missed' && !session.marked;

/** Looks a few weeks at a time, since days off can put the answer months away. */
function searchAhead(household, activity, now, { from, count, isWanted }) {
  const scheduled = scheduledRange(activity);
  if (!scheduled) return [];
  const found = [];
  let day = latest(from, scheduled.from);
  while (found.length < count && day <= scheduled.to) {
    found.push(
      ...sessionsIn(household, activity, nextDays(SEARCH_STEP_DAYS, day), now).filter(isWanted),
    );
    day = addDays(day, SEARCH_STEP_DAYS);
  }
  return found.slice(0, count);
}

export function nextSession(household, activity, now) {
  const [session = null] = searchAhead(household, activity, now, {
    // Last night's session may still be running.
    from: addDays(toDay(now), -1),
    count: 1,
    isWanted: (each) => each.status === 'pending' && !hasEnded(activity, each, now),
  });
  return session;
}

/** The first `count` sessions after today, whatever their status. */
export function sessionsAhead(household, activity, now, count) {
  return searchAhead(household, activity, now, {
    from: addDays(toDay(now), 1),
    count,
    isWanted: () => true,
  });
}

/** The latest `count` sessions up to the end of today, newest first. */
export function sessionHistory(household, activity, now, count) {
  const today = toDay(now);
  const records = recordsOf(household, activity.id);
  const pastCount = records.findLastIndex(({ date }) => date <= today) + 1;
  const oneTooOld = records[Math.max(0, pastCount - count - 1)];
  const range = { from: earliest(oneTooOld?.date, addDays(today, -1)), to: today };
  const sessions = sessionsIn(household, activity, range, now).reverse();
  return { sessions: sessions.slice(0, count), hasMore: sessions.length > count };
}
