import { createStore } from 'zustand/vanilla';
import { toDay } from '../domain/days';
import { memberOf } from '../domain/household';
import { planReminders } from '../domain/reminders';
import { createFormat } from '../i18n/createFormat';
import { renewalSentence } from '../i18n/sentences';
import { createQueue } from './createQueue';

/**
 * Keeps the phone's pending notifications in step with the household.
 * `state.permission` is granted, denied or undetermined, and null until it has been read.
 */
export function createReminders({ services: { notifier, clock, region }, store }) {
  const state = createStore(() => ({ permission: null }));
  // Its own queue: reschedules must not overlap, and a slow one must not hold up a check-in.
  const enqueue = createQueue();
  // Null while unknown, as at launch, when the phone may hold anything.
  let pendingIds = null;

  async function cancelPending() {
    const known = pendingIds;
    pendingIds = null;
    await (known ? Promise.all(known.map((id) => notifier.cancel(id))) : notifier.cancelAll());
    pendingIds = [];
  }

  /** Gives the notification's id, or null if the phone refused it. The next reschedule retries. */
  async function trySchedule(schedule) {
    try {
      const id = await schedule();
      pendingIds?.push(id);
      return id;
    } catch {
      return null;
    }
  }

  async function scheduleAll(household) {
    const now = clock.now();
    const format = createFormat({
      region: region.read(),
      settings: household.settings,
      today: toDay(now),
    });
    const { reminders, nudgeAt } = planReminders(household.activities, now);
    const ids = new Map();
    for (const { activity, renewal, fireAt } of reminders) {
      const body = renewalSentence(format, {
        activity,
        member: memberOf(household, activity),
        renewal,
      });
      ids.set(
        activity.id,
        await trySchedule(() => notifier.schedule({ activityId: activity.id, fireAt, body })),
      );
    }
    if (nudgeAt) {
      await trySchedule(() =>
        notifier.scheduleNudge({ fireAt: nudgeAt, body: format.t('reminders.nudge') }),
      );
    }
    return ids;
  }

  async function rescheduleNow() {
    if (store.state.getState().status !== 'ready') return;
    const permission = await notifier.getPermission();
    state.setState({ permission });
    // A cancel that fails must not cost the new reminders. The next reschedule clears everything.
    await cancelPending().catch(() => {});
    const ids =
      permission === 'granted' ? await scheduleAll(store.state.getState().household) : new Map();
    await store.setNotificationIds(ids);
  }

  // Never rejects: whatever went wrong is tried again on the next return to the foreground.
  const reschedule = () => enqueue(rescheduleNow).catch(() => {});

  async function askPermission() {
    try {
      state.setState({ permission: await notifier.requestPermission() });
      await store.actions.changeSettings({ notificationsAsked: true });
    } catch {
      // It has not been noted as asked, so the next reminder that is turned on asks again.
    }
    await reschedule();
  }

  return {
    state,
    reschedule,

    /** For when a reminder is turned on. */
    async askPermissionOnce() {
      if (!store.state.getState().household.settings.notificationsAsked) await askPermission();
    },

    /** For a household that was erased or replaced. A restore may bring this phone's first reminder. */
    async startAfresh() {
      enqueue(() => {
        pendingIds = null;
      });
      await reschedule();
      const hasReminders = store.state
        .getState()
        .household.activities.some((each) => each.reminderEnabled);
      if (hasReminders && state.getState().permission === 'undetermined') await askPermission();
    },
  };
}
