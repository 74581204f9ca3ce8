import { createStore } from 'zustand/vanilla';
import { withNotificationIds } from '../domain/activities';
import { toMoment } from '../domain/days';
import { emptyHousehold } from '../domain/household';
import { Refusal } from '../domain/Refusal';
import { settle } from '../domain/settle';
import { ALWAYS_ALLOWED, DELETES, EDITS } from './actions';
import { admitImport } from './admitImport';
import { changedCollections, createDisk, encodeAll } from './createDisk';
import { createSafetyCopy } from './createSafetyCopy';

/**
 * Holds the household, and is the only way to change it. Each change waits its turn in the queue,
 * and shows only once its write has landed.
 *
 * `state.status` is loading, ready, unreadable, newer, corrupt or emptied. The last two come with
 * the `safetyCopy`, if there is one.
 */
export function createHouseholdStore({ services, enqueue, plan }) {
  const { clock, ids, region } = services;
  const disk = createDisk(services.storage);
  const safetyCopy = createSafetyCopy(services);
  const freshHousehold = () => emptyHousehold(region.read().currencySymbol);
  const state = createStore(() => ({
    status: 'loading',
    household: freshHousehold(),
    safetyCopy: null,
  }));
  let settledAt = null;

  const current = () => state.getState().household;
  const isReady = () => state.getState().status === 'ready';
  const readContext = () => ({ now: clock.now(), newId: ids.create });

  function settled(household, context) {
    return settle(household, context, { activities: current().activities, moment: settledAt });
  }

  function show(household, { now }) {
    settledAt = toMoment(now);
    state.setState({ status: 'ready', household, safetyCopy: null });
  }

  function showSettled(household, context = readContext()) {
    show(settled(household, context), context);
  }

  async function commit(change, input, { mustFit = false } = {}) {
    if (!isReady()) throw new Refusal('notLoaded');
    const context = readContext();
    showSettled(current(), context);
    const before = current();
    const changed = change(before, input, context);
    if (changed === before) return { before, after: before };

    const after = settled(changed, context);
    // The automatic misses that an edit brings with it need room too.
    if (mustFit) encodeAll(after, changedCollections(changed, after));
    try {
      await disk.write(changed, changedCollections(before, changed));
      show(after, context);
    } finally {
      await disk.catchUp(current());
    }
    return { before, after };
  }

  function commitEdit(change, input) {
    plan.requireActive();
    return commit(change, input, { mustFit: true });
  }

  async function commitDelete(change, input) {
    const result = await commit(change, input);
    safetyCopy.markStale();
    await keepSafetyCopyFresh();
    return result;
  }

  async function keepSafetyCopyFresh() {
    const stored = disk.stored();
    if (stored) await safetyCopy.keepFresh(stored);
  }

  async function keepUp() {
    if (!isReady()) return;
    showSettled(current());
    await disk.catchUp(current());
    await keepSafetyCopyFresh();
  }

  // An erase removes the copy first, so empty storage beside a copy has lost its data.
  async function openEmptyStorage() {
    try {
      const copy = await safetyCopy.find();
      if (copy) state.setState({ status: 'emptied', safetyCopy: copy });
      else showSettled(freshHousehold());
    } catch {
      state.setState({ status: 'unreadable' });
    }
  }

  async function load() {
    const { status, household } = await disk.read();
    if (status === 'ready') return showSettled(household);
    if (status === 'empty') return openEmptyStorage();
    const copy = status === 'corrupt' ? await safetyCopy.find().catch(() => null) : null;
    state.setState({ status, safetyCopy: copy });
  }

  async function importHousehold(lists) {
    // Recovering from lost or corrupt data never needs a plan.
    if (isReady()) plan.requireActive();
    const household = admitImport(lists, clock.now());
    const stored = disk.stored();
    if (stored) await safetyCopy.write(stored);
    await disk.replace(household);
    showSettled(household);
    await disk.catchUp(current());
  }

  async function erase() {
    await safetyCopy.remove();
    await disk.removeHousehold();
    showSettled(freshHousehold());
    await disk.removeLeftovers();
  }

  async function setNotificationIds(notificationIds) {
    state.setState({ household: withNotificationIds(current(), notificationIds) });
    await disk.catchUp(current());
  }

  const queued = (job) => (input) => enqueue(() => job(input));
  const actionsFor = (changes, run) =>
    Object.fromEntries(
      Object.entries(changes).map(([name, change]) => [
        name,
        queued((input) => run(change, input)),
      ]),
    );

  return {
    state,
    /** Each resolves to the households `{ before, after }`, or rejects with a Refusal. */
    actions: {
      ...actionsFor(EDITS, commitEdit),
      ...actionsFor(DELETES, commitDelete),
      ...actionsFor(ALWAYS_ALLOWED, commit),
    },
    load: queued(load),
    /** For a copy. It leaves out any automatic misses that did not fit, so it can be restored. */
    readStored: queued(() => disk.stored() ?? current()),
    /** Does what the passing of time calls for: automatic misses and the daily safety copy. */
    keepUp: queued(keepUp),
    importHousehold: queued(importHousehold),
    erase: queued(erase),
    setNotificationIds: queued(setNotificationIds),
  };
}
