import * as v from 'valibot';
import { MAX_STORED_BYTES } from '../constants/limits';
import { requireValid } from '../domain/fields';
import { toRecord } from '../domain/records';
import { Refusal } from '../domain/Refusal';
import { collectionSchemas, sessionRecordsSchema } from '../domain/schema';

/**
 * The storage key of each collection, in the order they are written. Only saving an activity
 * changes two, and there the activity comes last because its write is what commits the change.
 */
export const COLLECTIONS = ['sessions', 'daysOff', 'activities', 'members', 'settings'];
export const VERSION_KEY = 'schemaVersion';
export const ENTITLEMENT_KEY = 'entitlement';

// A session record is stored as a row, which takes half the bytes of an object.
function toRow({ id, date, startTime, status, markedAt, auto, visit, movedTo }) {
  const row = [id, date, startTime, status, markedAt, auto];
  if (visit || movedTo) row.push({ visit, movedTo });
  return row;
}

// By index, because destructuring an array runs an iterator, which is slow without a JIT.
function fromRow(row) {
  const record = {
    id: row[0],
    date: row[1],
    startTime: row[2],
    status: row[3],
    markedAt: row[4],
    auto: row[5],
  };
  return row[6] ? toRecord({ ...row[6], ...record }) : record;
}

// A check-in changes one activity's records, so the text of all the others is kept and reused.
const historyTexts = new WeakMap();

function historyText([activityId, records]) {
  if (!historyTexts.has(records)) {
    const rows = requireValid(sessionRecordsSchema, records).map(toRow);
    historyTexts.set(records, JSON.stringify(rows));
  }
  return `[${JSON.stringify(activityId)},${historyTexts.get(records)}]`;
}

function readHistory([activityId, rows]) {
  const records = rows.map(fromRow);
  historyTexts.set(records, JSON.stringify(rows));
  return [activityId, records];
}

/** Refuses a collection that could not be read back: one that is invalid, or too large. */
export function encodeCollection(name, collection) {
  const text =
    name === 'sessions'
      ? `[${[...collection].map(historyText).join(',')}]`
      : JSON.stringify(requireValid(collectionSchemas[name], collection));
  if (new TextEncoder().encode(text).length > MAX_STORED_BYTES) throw new Refusal('storageFull');
  return text;
}

/** Throws if the text is missing, does not parse or has the wrong shape. */
export function decodeCollection(name, text) {
  const stored = JSON.parse(text);
  const collection = name === 'sessions' ? new Map(stored.map(readHistory)) : stored;
  return v.parse(collectionSchemas[name], collection, { abortEarly: true });
}
