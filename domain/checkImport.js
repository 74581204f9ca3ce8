import * as v from 'valibot';
import { MAX_ACTIVITIES, MAX_DAYS_OFF, MAX_MEMBERS } from '../constants/limits';
import { withNotificationIds } from './activities';
import { fromLists } from './household';
import { familySessionKey } from './records';
import { Refusal } from './Refusal';
import { collectionSchemas, sessionRecordsSchema } from './schema';

const LONGEST_QUOTE = 40;

const listsSchema = v.object({
  ...collectionSchemas,
  sessions: sessionRecordsSchema,
  daysOff: v.optional(collectionSchemas.daysOff, []),
});

const REFUSAL_FOR_PROBLEM = {
  dateImpossible: 'importDateImpossible',
  dateOutOfRange: 'importDateOutOfRange',
  endBeforeStart: 'importEndBeforeStart',
};

function checkCounts({ members, activities, daysOff }) {
  const exceeds = (list, max) => Array.isArray(list) && list.length > max;
  if (exceeds(members, MAX_MEMBERS)) throw new Refusal('memberLimit');
  if (exceeds(activities, MAX_ACTIVITIES)) throw new Refusal('activityLimit');
  if (exceeds(daysOff, MAX_DAYS_OFF)) throw new Refusal('daysOffLimit');
}

function checkShape(input) {
  const { success, output, issues } = v.safeParse(listsSchema, input, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  const field = v.getDotPath(issue);
  if (issue.input === undefined || issue.input === null)
    throw new Refusal('importFieldMissing', { field });
  const value = JSON.stringify(issue.input).slice(0, LONGEST_QUOTE);
  throw new Refusal(REFUSAL_FOR_PROBLEM[issue.message] ?? 'importFieldBad', { field, value });
}

function findRepeat(records, keyOf) {
  const seen = new Set();
  for (const record of records) {
    if (seen.has(keyOf(record))) return record;
    seen.add(keyOf(record));
  }
  return null;
}

function checkRepeats({ members, activities, sessions, daysOff }) {
  for (const records of [members, activities, sessions, daysOff]) {
    const repeat = findRepeat(records, ({ id }) => id);
    if (repeat) throw new Refusal('importIdRepeated', { id: repeat.id });
  }
  const repeat = findRepeat(sessions, familySessionKey);
  if (repeat) throw new Refusal('importSessionRepeated', { id: repeat.id });
}

function requireParents(records, key, parents, code) {
  const parentIds = new Set(parents.map(({ id }) => id));
  const orphan = records.find((record) => !parentIds.has(record[key]));
  if (orphan) throw new Refusal(code, { record: orphan.name ?? orphan.id });
}

function checkParents({ members, activities, sessions, daysOff }) {
  const ofMembers = [...activities, ...daysOff.filter(({ memberId }) => memberId)];
  const ofActivities = [...sessions, ...daysOff.filter(({ activityId }) => activityId)];
  requireParents(ofMembers, 'memberId', members, 'importMemberMissing');
  requireParents(ofActivities, 'activityId', activities, 'importActivityMissing');
}

/** Checks lists from outside the app, whole, and gives their household or names the first fault. */
export function checkImport(input) {
  checkCounts(input);
  const lists = checkShape(input);
  checkRepeats(lists);
  checkParents(lists);
  // Another phone's notifications mean nothing on this one.
  return withNotificationIds(fromLists(lists), new Map());
}
