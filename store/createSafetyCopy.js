import { readBackupText, toBackupText } from '../domain/backupFile';
import { checkImport } from '../domain/checkImport';
import { toDay } from '../domain/days';
import { orRefuse } from '../domain/Refusal';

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

  async function read() {
    const savedAt = await files.safetyCopySavedAt();
    if (!savedAt) return null;
    const lists = readBackupText(await files.readSafetyCopy());
    return checkImport(lists).members.length > 0 ? { savedAt, lists } : null;
  }

  return {
    write,

    /** A copy that cannot be written now is tried again the next time. */
    keepFresh: (household) => writeIfDue(household).catch(() => {}),

    markStale() {
      isStale = true;
    },

    /** `{ savedAt, lists }`, or null when there is no sound copy with anybody in it. */
    find: () => read().catch(() => null),

    remove: () => orRefuse('eraseFailed', () => files.clearCache()),
  };
}
