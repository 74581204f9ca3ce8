/** Stands in for the folder picker, the file picker and the cache folder. */
export class FakeFiles {
  /** `{ name, text }` for each backup. */
  saved = [];
  /** The text of the file that the picker returns next. Null is a cancel. */
  nextPick = null;
  /** Whether the person backs out of the folder picker. */
  cancelsSave = false;
  /** `{ text, savedAt }`, or null. */
  safetyCopy = null;

  constructor({ clock }) {
    this.clock = clock;
  }

  async saveBackup({ name, text }) {
    if (this.cancelsSave) return null;
    this.saved.push({ name, text });
    return name;
  }

  async pickFile() {
    const text = this.nextPick;
    this.nextPick = null;
    if (typeof text !== 'string') return null;
    return { size: new TextEncoder().encode(text).length, readText: async () => text };
  }

  async safetyCopySavedAt() {
    return this.safetyCopy?.savedAt ?? null;
  }

  async readSafetyCopy() {
    return this.safetyCopy.text;
  }

  async writeSafetyCopy(text) {
    this.safetyCopy = { text, savedAt: this.clock.now() };
  }

  async clearCache() {
    this.safetyCopy = null;
  }
}
