import { createListeners } from './createListeners';

/** A `Notifier` that keeps its notifications in memory. */
export class FakeNotifier {
  /** From an activity's id to its `{ id, fireAt, body }`. */
  pending = new Map();
  nudge = null;
  /** What the person answers when the prompt appears. */
  promptAnswer = 'granted';
  promptCount = 0;
  failsToSchedule = false;

  #count = 0;
  #fired = createListeners();
  #opened = createListeners();
  #launchedBy = null;

  constructor({ permission = 'undetermined', clock } = {}) {
    this.permission = permission;
    this.clock = clock;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async schedule({ activityId, fireAt, body }) {
    const notification = this.#create(fireAt, body);
    this.pending.set(activityId, notification);
    return notification.id;
  }

  async scheduleNudge({ fireAt, body }) {
    this.nudge = this.#create(fireAt, body);
    return this.nudge.id;
  }

  async cancel(id) {
    this.#removeWhere((notification) => notification.id === id);
  }

  async cancelAll() {
    this.#removeWhere(() => true);
  }

  onFired(listener) {
    return this.#fired.add(listener);
  }

  onOpened(listener) {
    if (this.#launchedBy) listener(this.#launchedBy);
    this.#launchedBy = null;
    return this.#opened.add(listener);
  }

  setPermission(permission) {
    this.permission = permission;
  }

  /** Moves the clock on, and fires every notification that is due by then. */
  async advanceTo(date) {
    await Promise.all([
      this.clock?.set(date),
      ...this.#removeWhere(({ fireAt }) => fireAt <= date).map(() => this.#fired.emit()),
    ]);
  }

  /** A tap on a notification. While the app is not listening, the tap waits for it to launch. */
  async open(activityId) {
    if (this.#opened.isEmpty()) this.#launchedBy = { activityId };
    else await this.#opened.emit({ activityId });
  }

  #create(fireAt, body) {
    if (this.failsToSchedule) throw new Error('The notification could not be scheduled');
    this.#count += 1;
    return { id: `notification-${this.#count}`, fireAt, body };
  }

  #removeWhere(matches) {
    const removed = [...this.pending.values(), this.nudge].filter((each) => each && matches(each));
    for (const [activityId, notification] of this.pending) {
      if (removed.includes(notification)) this.pending.delete(activityId);
    }
    if (removed.includes(this.nudge)) this.nudge = null;
    return removed;
  }
}
