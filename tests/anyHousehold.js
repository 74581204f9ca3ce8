import * as fc from 'fast-check';
import { swatches } from '../constants/theme';
import { CYCLE_NAMES } from '../domain/cycles';
import { addDays } from '../domain/days';

// Random valid households that use every field. Their dates fall in 2026.

const dayIn = (min, max) => fc.integer({ min, max }).map((count) => addDays('2026-01-01', count));
const early = dayIn(0, 180);
const late = dayIn(181, 360);
const time = fc.constantFrom('00:00', '09:30', '17:00', '23:59');
const instant = early.map((day) => `${day}T08:15:30.123Z`);
const text = fc.string({ unit: 'binary', maxLength: 12 }).map((middle) => `"${middle}\\`);
const price = {
  costAmount: fc.nat(10_000_000).map((cents) => cents / 100),
  billingCycle: fc.constantFrom(...CYCLE_NAMES),
};

const shaped = (required, optional = {}) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );
const few = (item, selector = ({ id }) => id, minLength = 0) =>
  fc.uniqueArray(item, { selector, minLength, maxLength: 4 });
const id = fc.noBias(fc.uuid());
const idAmong = (records) => fc.constantFrom(...records.map((record) => record.id));

const members = few(
  shaped({
    id,
    name: text,
    colour: fc.constantFrom(...Object.values(swatches)),
    sortOrder: fc.nat(9),
    createdAt: instant,
  }),
  undefined,
  1,
);

const slot = shaped({
  weekday: fc.integer({ min: 1, max: 7 }),
  startTime: time,
  durationMin: fc.integer({ min: 5, max: 600 }),
});

const activityOf = (memberId) =>
  shaped(
    {
      id,
      memberId,
      name: text,
      status: fc.constantFrom('active', 'paused', 'ended'),
      startDate: early,
      schedule: few(slot, ({ weekday }) => weekday),
      ...price,
      reminderEnabled: fc.boolean(),
      reminderLeadDays: fc.constantFrom(0, 1, 2, 3, 7),
      reminderTime: time,
      createdAt: instant,
      updatedAt: instant,
    },
    {
      notes: text,
      endDate: late,
      nextBillingDate: late,
      everyWeeks: fc.integer({ min: 1, max: 4 }),
      noticeDays: fc.nat(365),
      sessionsFrom: early.map((day) => `${day}T10:00`),
      trackedFrom: early,
      pausedOn: late,
      keptFor: late,
      pastPauses: fc.array(shaped({ from: early, to: late }), { maxLength: 2 }),
      pastPrices: fc.array(shaped({ ...price, until: early }), { maxLength: 2 }),
    },
  );

function sessionOf(activityId) {
  const common = { id, activityId, date: early, startTime: time, markedAt: instant };
  return fc.oneof(
    shaped(
      { ...common, status: fc.constantFrom('attended', 'missed', 'noSession'), auto: fc.boolean() },
      { movedTo: time },
    ),
    shaped({
      ...common,
      status: fc.constant('attended'),
      auto: fc.constant(false),
      visit: fc.constant(true),
    }),
  );
}

const settings = shaped(
  {
    currencySymbol: fc.constantFrom('£', 'CHF', '₹'),
    weekStart: fc.constantFrom(1, 6, 7),
    notificationsAsked: fc.boolean(),
  },
  {
    theme: fc.constantFrom('system', 'light', 'dark'),
    hideAmounts: fc.boolean(),
    lastBackupAt: instant,
  },
);

export const anyHousehold = members.chain((people) =>
  few(activityOf(idAmong(people)), undefined, 1).chain((activities) =>
    shaped({
      members: fc.constant(people),
      activities: fc.constant(activities),
      sessions: few(sessionOf(idAmong(activities)), ({ date }) => date),
      daysOff: few(
        shaped(
          { id, from: early, to: late },
          { memberId: idAmong(people), activityId: idAmong(activities) },
        ),
      ),
      settings,
    }),
  ),
);
