import { readBackupText, toBackupText } from '../domain/backupFile';
import { checkImport } from '../domain/checkImport';
import { toDay } from '../domain/days';
import { orRefuse } from '../domain/Refusal';

function soundListsIn(text) {
  try {
    const lists = readBackupText(text);
    return checkImport(lists).members.length > 0 ? lists : null;
  } catch {
    return null;
  }
}

/** One copy of good data in the app's cache folder, in the format of a backup. */
export function createSafetyCopy({ files, clock }) {
  // Set while the copy on disk may still hold something that has been deleted.
  let isStale = false;

  async function write(household) {
    await orRefuse('safetyCopyFailed', () => files.writeSafetyCopy(toBackupText(household)));
    isStale = false;
  }

  async function writeIfDue(household) {
    const savedAt = await files.safetyCopySavedAt();
    const isFromToday = savedAt !== null && toDay(savedAt) === toDay(clock.now());
    if (isStale || !isFromToday) await write(household);
  }

  return {
    write,

    /** A copy that cannot be written now is tried again the next time. */
    keepFresh: (household) => writeIfDue(household).catch(() => {}),

    markStale() {
      isStale = true;
    },

    /** `{ savedAt, lists }`, or null when there is no sound copy with anybody in it. */
    async find() {
      const savedAt = await files.safetyCopySavedAt();
      const lists = savedAt && soundListsIn(await files.readSafetyCopy());
      return lists && { savedAt, lists };
    },

    remove: () => orRefuse('eraseFailed', () => files.clearCache()),
  };
}
