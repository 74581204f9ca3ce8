import { MAX_BACKUP_BYTES } from '../constants/limits';
import { backupFileName, readBackupText, toBackupText } from '../domain/backupFile';
import { changeSettings } from '../domain/household';
import { orRefuse, Refusal } from '../domain/Refusal';
import { admitImport } from './admitImport';

/** The ways a whole household leaves the app, comes back or is erased. */
export function createBackups({ services: { files, clock }, store, reminders }) {
  return {
    /** Resolves to the file's name, or to null if the person backed out. */
    async backUp() {
      const now = clock.now();
      const stamp = { lastBackupAt: now.toISOString() };
      const name = backupFileName(now);
      const text = toBackupText(changeSettings(await store.readStored(), stamp));
      const savedAs = await orRefuse('backupFailed', () => files.saveBackup({ name, text }));
      // The file is safe even if its date cannot be noted.
      if (savedAs) await store.actions.changeSettings(stamp).catch(() => {});
      return savedAs;
    },

    /** Resolves to the checked lists of the file the person picks, or to null if they backed out. */
    async pick() {
      const file = await orRefuse('fileNotOpened', () => files.pickFile());
      if (!file) return null;
      if (file.size > MAX_BACKUP_BYTES) throw new Refusal('fileTooLarge');
      const lists = readBackupText(await orRefuse('fileNotText', () => file.readText()));
      admitImport(lists, clock.now());
      return lists;
    },

    async restore(lists) {
      await store.importHousehold(lists);
      await reminders.startAfresh();
    },

    async eraseAll() {
      try {
        await store.erase();
      } finally {
        await reminders.startAfresh();
      }
    },
  };
}
