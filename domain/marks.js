import { toDay } from './days';
import { requireById } from './household';
import { byStart, findRecord, recordsOf, sessionKey, toRecord, withRecords } from './records';
import { Refusal } from './Refusal';
import { checkInOpensAt, isCheckInOpen, isOver } from './schedule';
import { sessionsIn } from './sessions';

/** Makes `record` the session's one record. With no record, leaves the session without any. */
export function setRecord(household, { session, record }) {
  requireById(household.activities, session.activityId);
  const current = findRecord(household, session);
  if (current === record) return household;

  const records = [...recordsOf(household, session.activityId)];
  if (current) records.splice(records.lastIndexOf(current), 1);
  if (record) {
    const place = records.findLastIndex((other) => byStart(other, record) <= 0) + 1;
    records.splice(place, 0, record);
  }
  return withRecords(household, session.activityId, records);
}

function writeStatus(household, session, { status, auto }, { now, newId }) {
  const base = findRecord(household, session) ?? { ...session, id: newId() };
  const record = toRecord({ ...base, status, auto, markedAt: now.toISOString() });
  return setRecord(household, { session, record });
}

/** The session as it is now. What a screen showed may have changed while the action waited. */
function requireSession(household, shown, now) {
  const activity = requireById(household.activities, shown.activityId);
  const session = sessionsIn(household, activity, { from: shown.date, to: shown.date }, now).find(
    (each) => sessionKey(each) === sessionKey(shown),
  );
  if (!session || session.visit) throw new Refusal('gone');
  return { activity, session };
}

export function markSession(household, { session: shown, status }, context) {
  const { session } = requireSession(household, shown, context.now);
  if (session.marked && session.status === status) return household;
  if (status !== 'noSession' && !isCheckInOpen(session, context.now)) {
    throw new Refusal('checkInNotOpen', { opensAt: checkInOpensAt(session) });
  }
  return writeStatus(household, session, { status, auto: false }, context);
}

export function clearSession(household, { session: shown }, context) {
  const { activity, session } = requireSession(household, shown, context.now);
  if (!session.marked) return household;
  // The miss is written here because the schedule that made this session may be gone.
  return isOver(activity, session, context.now)
    ? writeStatus(household, session, { status: 'missed', auto: true }, context)
    : setRecord(household, { session });
}

/** The session that a visit at this day and time would be. */
export const visitAt = (activityId, date, startTime) => ({
  activityId,
  date,
  startTime,
  visit: true,
});

export function addVisit(household, { session }, context) {
  if (session.date > toDay(context.now)) throw new Refusal('visitInFuture');
  if (findRecord(household, session)) throw new Refusal('visitRepeated');
  return writeStatus(household, session, { status: 'attended', auto: false }, context);
}

export const removeVisit = (household, { session }) => setRecord(household, { session });
