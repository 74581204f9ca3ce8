import { addDays, toDay } from '../../domain/days';
import { buildFamily, weekly } from './buildFamily';

const MARKS = {
  y: { status: 'attended', auto: false },
  n: { status: 'missed', auto: false },
  '?': { status: 'missed', auto: true },
  '-': { status: 'noSession', auto: false },
};

/** Repeats a pattern of the marks above, which starts with the latest session. */
export const habit = (pattern) => (sessionsAgo) => MARKS[pattern[sessionsAgo % pattern.length]];

/** A made-up family of four, some months into using the app. */
export function sampleFamily(now) {
  const inDays = (count) => addDays(toDay(now), count);
  const outlines = [
    {
      member: 'Mia',
      name: 'Swimming',
      schedule: [weekly(2, '17:00', 45), weekly(6, '09:00', 45)],
      costAmount: 42,
      nextBillingDate: inDays(17),
      markOf: habit('yyyyyny-yy'),
    },
    {
      member: 'Mia',
      name: 'Violin',
      schedule: [weekly(4, '16:00', 30)],
      costAmount: 180,
      billingCycle: 'fourMonthly',
      nextBillingDate: inDays(52),
      noticeDays: 30,
      notes: 'Room 4. Bring the blue book.',
      markOf: habit('?yyyy-y'),
    },
    {
      member: 'Leo',
      name: 'Football',
      schedule: [weekly(4, '17:30'), weekly(7, '10:00', 90)],
      costAmount: 75,
      billingCycle: 'quarterly',
      nextBillingDate: inDays(24),
      markOf: habit('yyynyyy-'),
    },
    {
      member: 'Leo',
      name: 'Karate',
      schedule: [weekly(1, '18:00')],
      costAmount: 36,
      pastPrices: [{ costAmount: 32, billingCycle: 'monthly', until: inDays(-45) }],
      nextBillingDate: inDays(9),
      markOf: habit('?nynnyynyyyy'),
    },
    {
      member: 'Priya',
      name: 'Yoga',
      schedule: [weekly(3, '19:30', 75)],
      everyWeeks: 2,
      costAmount: 24,
      billingCycle: 'fourWeekly',
      nextBillingDate: inDays(20),
      markOf: habit('yyyn'),
    },
    {
      member: 'Priya',
      name: 'Zoo pass',
      costAmount: 210,
      billingCycle: 'annual',
      nextBillingDate: inDays(235),
      visitDays: [inDays(-12), inDays(-47), inDays(-75)],
    },
    {
      member: 'Sam',
      name: 'Gym',
      costAmount: 34.99,
      nextBillingDate: inDays(1),
      visitDays: [-2, -6, -9, -16, -23, -37, -44, -58].map(inDays),
    },
    { member: 'Sam', name: 'TV streaming', costAmount: 10.99 },
  ].map((outline) => ({ startDate: inDays(-140), ...outline }));

  return buildFamily({ names: ['Mia', 'Leo', 'Priya', 'Sam'], outlines, now });
}
