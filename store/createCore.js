import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { withoutNotificationId } from '../domain/activities';
import { createBackups } from './createBackups';
import { createHouseholdStore } from './createHouseholdStore';
import { createPlan } from './createPlan';
import { createQueue } from './createQueue';
import { createReminders } from './createReminders';

/** All that decides when reminders come and what they say. */
function reminderInputs({ status, household: { members, activities, settings } }) {
  // Storing a notification's id is the end of one reschedule, and must not start the next.
  const withoutIds = activities.map(withoutNotificationId);
  return JSON.stringify([
    status,
    members,
    withoutIds,
    settings.currencySymbol,
    settings.hideAmounts,
  ]);
}

function affectsReminders(state, previous) {
  const partsOf = ({ status, household }) => [
    status,
    household.members,
    household.activities,
    household.settings,
  ];
  return (
    !shallow(partsOf(state), partsOf(previous)) &&
    reminderInputs(state) !== reminderInputs(previous)
  );
}

/** The whole app without its screens: builds the stores on the services and wires them together. */
export function createCore(services) {
  const { clock, region, appState, notifier } = services;
  const enqueue = createQueue();
  const plan = createPlan({ services, enqueue });
  const store = createHouseholdStore({ services, enqueue, plan });
  const reminders = createReminders({ services, store });
  const backups = createBackups({ services, store, reminders });
  const phone = createStore(() => ({ now: clock.now(), region: region.read() }));

  function onTick() {
    phone.setState({ now: clock.now() });
    return store.keepUp();
  }

  const tickAndReschedule = () => Promise.all([onTick(), reminders.reschedule()]);

  async function onForeground() {
    const latestRegion = region.read();
    if (!shallow(latestRegion, phone.getState().region)) phone.setState({ region: latestRegion });
    if (store.state.getState().status === 'ready') plan.refresh();
    await tickAndReschedule();
  }

  function onStoreChange(state, previous) {
    if (state.status === 'ready' && previous.status !== 'ready') {
      plan.refresh();
      store.keepUp();
    }
    if (affectsReminders(state, previous)) reminders.reschedule();
  }

  return {
    services,
    phone,
    plan,
    store,
    reminders,
    backups,

    /** Loads the household and starts listening to the phone. Gives a function that stops. */
    start() {
      const stops = [
        store.state.subscribe(onStoreChange),
        clock.onTick(onTick),
        appState.onForeground(onForeground),
        notifier.onFired(tickAndReschedule),
      ];
      store.load();
      // In the queue, so a lapsed plan is known before any edit has its turn.
      enqueue(plan.loadCache);
      return () => stops.forEach((stop) => stop());
    },

    /** Hermes keeps the zone it started in, so only a fresh start reads the new one. */
    restartIfZoneChanged() {
      if (clock.hasZoneChanged()) enqueue(clock.restartApp).catch(() => {});
    },
  };
}
