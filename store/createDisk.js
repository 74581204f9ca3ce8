import { dropOrphans } from '../domain/household';
import { orRefuse } from '../domain/Refusal';
import { SCHEMA_VERSION } from '../domain/schema';
import {
  COLLECTIONS,
  decodeCollection,
  encodeCollection,
  ENTITLEMENT_KEY,
  VERSION_KEY,
} from './storedFormat';

export const changedCollections = (before, after) =>
  COLLECTIONS.filter((name) => before[name] !== after[name]);

/** Encoding comes before any write, so a collection that is refused leaves storage untouched. */
export const encodeAll = (household, names) =>
  names.map((name) => [name, encodeCollection(name, household[name])]);

function decodeAll(texts) {
  const version = texts[VERSION_KEY];
  if (version === null) return { status: 'empty' };
  if (Number(version) > SCHEMA_VERSION) return { status: 'newer' };
  if (Number(version) !== SCHEMA_VERSION) return { status: 'corrupt' };
  try {
    const collections = COLLECTIONS.map((name) => [name, decodeCollection(name, texts[name])]);
    return { status: 'ready', household: Object.fromEntries(collections) };
  } catch {
    return { status: 'corrupt' };
  }
}

/**
 * The household in AsyncStorage. `schemaVersion` is written last and removed first, so without it
 * there is no household. Keys are written one by one: on iOS `multiSet` is neither atomic nor ordered.
 */
export function createDisk(storage) {
  // What has landed, or null with no household stored. On iOS, reading back would not prove it.
  let landed = null;

  async function writeWhole(household) {
    const texts = encodeAll(household, COLLECTIONS);
    await orRefuse('writeFailed', async () => {
      for (const [name, text] of texts) await storage.setItem(name, text);
      await storage.setItem(VERSION_KEY, String(SCHEMA_VERSION));
    });
    landed = household;
  }

  async function write(household, names) {
    if (!landed) return writeWhole(household);
    for (const [name, text] of encodeAll(household, names)) {
      await orRefuse('writeFailed', () => storage.setItem(name, text));
      landed = { ...landed, [name]: household[name] };
    }
  }

  async function forget(failure) {
    await orRefuse(failure, () => storage.removeItem(VERSION_KEY));
    landed = null;
  }

  return {
    /** The household as it is stored, or null. */
    stored: () => landed && dropOrphans(landed),

    /** `status` is ready (with the `household`), empty, unreadable, corrupt or newer. */
    async read() {
      const pairs = await storage.multiGet([VERSION_KEY, ...COLLECTIONS]).catch(() => null);
      const result = pairs ? decodeAll(Object.fromEntries(pairs)) : { status: 'unreadable' };
      landed = result.household ?? null;
      return result;
    },

    write,

    /** Writes whatever has not landed yet. What fails now is tried again the next time. */
    async catchUp(household) {
      if (!landed) return;
      for (const name of changedCollections(landed, household)) {
        await write(household, [name]).catch(() => {});
      }
    },

    /** If the new household cannot be written, tries to put the old one back. */
    async replace(household) {
      const before = landed;
      await forget('writeFailed');
      try {
        await writeWhole(household);
      } catch (refusal) {
        if (before) await writeWhole(before).catch(() => {});
        throw refusal;
      }
    },

    /** This commits an erase. `removeLeftovers` finishes it. */
    removeHousehold: () => forget('eraseFailed'),

    // Not `clear()`, which on iOS drops the folder's exclusion from iCloud backups.
    removeLeftovers: () =>
      orRefuse('eraseFailed', () => storage.multiRemove([...COLLECTIONS, ENTITLEMENT_KEY])),
  };
}
