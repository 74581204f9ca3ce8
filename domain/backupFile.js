import { withoutNotificationId } from './activities';
import { toDay } from './days';
import { toLists } from './household';
import { Refusal } from './Refusal';
import { SCHEMA_VERSION } from './schema';

export const backupFileName = (now) => `wewent-backup-${toDay(now)}.json`;

export function toBackupText(household) {
  const file = {
    schemaVersion: SCHEMA_VERSION,
    ...toLists(household),
    activities: household.activities.map(withoutNotificationId),
  };
  return JSON.stringify(file, null, 2);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(text.startsWith('{') ? 'fileCutOff' : 'fileNotJson');
  }
}

/** The lists in a backup file. `checkImport` checks the records in them. */
export function readBackupText(fileText) {
  // Trimming also takes off the byte-order mark that some editors add.
  const text = fileText.trim();
  if (text === '') throw new Refusal('fileEmpty');

  const file = parseJson(text);
  const version = file?.schemaVersion;
  const isOurs =
    Number.isInteger(version) && version >= 1 && ('members' in file || 'activities' in file);
  if (!isOurs) throw new Refusal('fileFromOtherApp');
  if (version > SCHEMA_VERSION) throw new Refusal('fileFromNewerVersion');
  return file;
}
