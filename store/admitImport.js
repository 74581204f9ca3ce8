import { checkImport } from '../domain/checkImport';
import { recordsOf } from '../domain/records';
import { Refusal } from '../domain/Refusal';
import { overdueOccurrences } from '../domain/settle';
import { encodeAll } from './createDisk';
import { COLLECTIONS } from './storedFormat';

// More than storage could hold even if it held nothing else.
const TOO_MANY_MISSES = 20_000;

function fitsInStorage(household) {
  try {
    encodeAll(household, COLLECTIONS);
    return true;
  } catch {
    return false;
  }
}

/** Stops at the first activity that tips it over, since a small file can imply millions. */
function bringsTooManyMisses(household, now) {
  let count = 0;
  for (const activity of household.activities) {
    count += overdueOccurrences(activity, recordsOf(household, activity.id), now).length;
    if (count >= TOO_MANY_MISSES) return true;
  }
  return false;
}

/** The household in these lists, if they are sound and storage has room for it. */
export function admitImport(lists, now) {
  const household = checkImport(lists);
  if (!fitsInStorage(household) || bringsTooManyMisses(household, now))
    throw new Refusal('importTooLarge');
  return household;
}
