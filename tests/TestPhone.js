import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createListeners } from '../dev/createListeners';
import { createStandIns } from '../dev/createStandIns';
import { fromLists } from '../domain/household';
import { createCore } from '../store/createCore';
import { createDisk } from '../store/createDisk';
import { aMember, at, completeLists } from './builders';
import { BRITAIN } from './formats';

/** AsyncStorage in memory. It lists its `writes`, and rejects those that `rejects` picks. */
class MemoryStorage {
  values = new Map();
  writes = [];
  rejects = () => false;

  getItem = async (key) => this.values.get(key) ?? null;
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]);
  setItem = (key, text) => this.#write(key, () => this.values.set(key, text));
  removeItem = (key) => this.multiRemove([key]);
  multiRemove = (keys) =>
    this.#write(`remove ${keys}`, () => keys.forEach((key) => this.values.delete(key)));

  async #write(name, apply) {
    this.writes.push(name);
    if (this.rejects(name, this.writes.length)) throw new Error('The disk is full');
    apply();
  }
}

/** The app without its screens, on stand-ins that outlive a restart. */
export class TestPhone {
  #foreground = createListeners();
  #stop = () => {};

  constructor(now = '2027-01-10') {
    this.services = {
      ...createStandIns({ now: () => new Date(0), onTick: () => () => {} }),
      storage: new MemoryStorage(),
      ids: { create: randomUUID },
      region: { read: () => BRITAIN },
      appState: { onForeground: this.#foreground.add },
    };
    Object.assign(this, this.services);
    this.clock.set(at(now));
    this.notifier.setPermission('granted');
  }

  get state() {
    return this.core.store.state.getState();
  }

  get household() {
    return this.state.household;
  }

  /** Stores a household, whose one member is Mia unless `members` says otherwise. */
  async hold(lists) {
    await createDisk(this.storage).replace(
      fromLists(completeLists({ members: [aMember()], ...lists })),
    );
    this.storage.writes = [];
    return this;
  }

  /** Starts the app, or starts it again on what was stored. */
  async launch() {
    this.#stop();
    this.core = createCore(this.services);
    this.#stop = this.core.start();
    await this.idle();
    return this;
  }

  /** Runs a named action, and waits for all that follows from it. */
  async run(action, input) {
    await this.core.store.actions[action](input).finally(() => this.idle());
  }

  async comeToForeground() {
    await this.#foreground.emit();
    await this.idle();
  }

  async goTo(now) {
    await this.notifier.advanceTo(at(now));
    await this.idle();
  }

  idle() {
    return setImmediate();
  }
}

export const phoneWith = async (lists, now) => (await new TestPhone(now).hold(lists)).launch();
