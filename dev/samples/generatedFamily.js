import * as fc from 'fast-check';
import { CYCLE_NAMES } from '../../domain/cycles';
import { addDays, toDay } from '../../domain/days';
import { buildFamily, weekly } from './buildFamily';
import { habit } from './sampleFamily';

const NAMES = ['Mia', 'Leo', 'Priya', 'Sam'];
const ACTIVITY_COUNT = 12;
const SESSIONS_A_WEEK = 2;

const outline = fc.record(
  {
    weekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), {
      minLength: SESSIONS_A_WEEK,
      maxLength: SESSIONS_A_WEEK,
    }),
    hour: fc.integer({ min: 10, max: 19 }),
    cents: fc.integer({ min: 500, max: 30_000 }),
    billingCycle: fc.constantFrom(...CYCLE_NAMES),
    billedInDays: fc.integer({ min: 0, max: 90 }),
    pattern: fc.string({ unit: fc.constantFrom(...'yyyyyn?-'), minLength: 20, maxLength: 40 }),
  },
  { noNullPrototype: true },
);

/** 4 members and 12 activities from a seed. One seed gives the same recent weeks at any `recordCount`. */
export function generatedFamily({ seed, recordCount, now }) {
  const today = toDay(now);
  const weeks = recordCount / ACTIVITY_COUNT / SESSIONS_A_WEEK;
  const outlines = fc
    .sample(fc.noBias(outline), { seed, numRuns: ACTIVITY_COUNT })
    .map((drawn, index) => ({
      member: NAMES[index % NAMES.length],
      name: `Activity ${index + 1}`,
      startDate: addDays(today, -7 * weeks),
      schedule: drawn.weekdays.map((weekday) => weekly(weekday, `${drawn.hour}:00`)),
      costAmount: drawn.cents / 100,
      billingCycle: drawn.billingCycle,
      nextBillingDate: addDays(today, drawn.billedInDays),
      markOf: habit(drawn.pattern),
    }));
  return buildFamily({ names: NAMES, outlines, now });
}
