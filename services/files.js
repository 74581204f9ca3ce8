import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// The cache folder is left out of cloud backups, and goes when the app does.
const safetyCopy = () => new File(Paths.cache, 'safety-copy.json');
const nextSafetyCopy = () => new File(Paths.cache, 'safety-copy.next.json');
const pickedFiles = () => new Directory(Paths.cache, 'DocumentPicker');

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** A second backup on one day must not replace the first, and iOS refuses a name that is taken. */
function freeName(folder, name) {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let candidate = name;
  for (let number = 2; taken.has(candidate); number += 1) {
    candidate = name.replace(/\.json$/, `-${number}.json`);
  }
  return candidate;
}

export const files = {
  /** Resolves to the name it was saved under, or to null if the person backed out. */
  async saveBackup({ name, text }) {
    const folder = await pickFolder();
    if (!folder) return null;
    const savedAs = freeName(folder, name);
    const file = folder.createFile(savedAs, 'application/json');
    try {
      file.write(text);
    } catch (error) {
      // Half a file would pass for a backup until the day it was needed.
      file.delete();
      throw error;
    }
    return savedAs;
  },

  /** Resolves to `{ size, readText }`, or to null if the person backed out. */
  async pickFile() {
    // Android's file providers disagree about the type of a JSON file.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, readText: () => file.text() };
  },

  async safetyCopySavedAt() {
    const file = safetyCopy();
    return file.exists ? new Date(file.lastModified) : null;
  },

  readSafetyCopy: () => safetyCopy().text(),

  async writeSafetyCopy(text) {
    // Writing is not atomic, so the old copy stays until the new one is whole.
    const next = nextSafetyCopy();
    next.create({ overwrite: true });
    next.write(text);
    await next.move(safetyCopy(), { overwrite: true });
  },

  async clearCache() {
    for (const entry of [safetyCopy(), nextSafetyCopy(), pickedFiles()]) {
      if (entry.exists) entry.delete();
    }
  },
};
