import * as fc from 'fast-check';
import { anActivity } from '../tests/builders';
import { aFormat } from '../tests/formats';
import { CYCLE_NAMES } from './cycles';
import { monthlyCents, spendOn } from './money';

const TODAY = '2027-01-10';
const { money } = aFormat();
const costing = (costAmount, billingCycle) => anActivity({ costAmount, billingCycle });

test.each([
  [40, 'monthly', '£40.00'],
  [90, 'quarterly', '£30.00'],
  [60, 'semiannual', '£10.00'],
  [120, 'annual', '£10.00'],
  [12, 'weekly', '£52.00'],
  [60, 'fourWeekly', '£65.00'],
  [120, 'fourMonthly', '£30.00'],
  [20.7, 'annual', '£1.73'],
  [100, 'quarterly', '£33.33'],
])('%d billed %s is %s a month', (amount, cycle, monthly) => {
  expect(money(monthlyCents(costing(amount, cycle)))).toBe(monthly);
});

test('a total that lands on half a cent rounds up', () => {
  const activities = [
    costing(49.99, 'annual'),
    costing(10.02, 'quarterly'),
    costing(10.07, 'annual'),
  ];
  expect(money(spendOn(activities, TODAY).monthly)).toBe('£8.35');
});

test('a total adds first and rounds last', () => {
  expect(money(spendOn(Array(3).fill(costing(100, 'quarterly')), TODAY).monthly)).toBe('£100.00');
});

test('the annualised total does not pass through a rounded month', () => {
  expect(money(spendOn([costing(100, 'annual')], TODAY).yearly)).toBe('£100.00');
});

test.each([
  ['paused', { status: 'paused' }],
  ['stored as ended', { status: 'ended' }],
  ['past its end date', { endDate: '2027-01-09' }],
])('an activity that is %s is out of the total', (_, fields) => {
  expect(spendOn([anActivity(fields)], TODAY).monthly).toBe(0);
});

test('an activity still counts on its end date', () => {
  expect(spendOn([anActivity({ endDate: TODAY })], TODAY).monthly).toBe(4000);
});

test('any total agrees with exact arithmetic', () => {
  const timesAYear = {
    monthly: 12n,
    quarterly: 4n,
    semiannual: 2n,
    annual: 1n,
    weekly: 52n,
    fourWeekly: 13n,
    fourMonthly: 3n,
  };
  const price = fc.tuple(fc.integer({ min: 0, max: 10_000_000 }), fc.constantFrom(...CYCLE_NAMES));
  fc.assert(
    fc.property(fc.array(price, { maxLength: 30 }), (prices) => {
      const yearly = prices.reduce(
        (total, [cents, cycle]) => total + BigInt(cents) * timesAYear[cycle],
        0n,
      );
      const { monthly } = spendOn(
        prices.map(([cents, cycle]) => costing(cents / 100, cycle)),
        TODAY,
      );
      expect(money(monthly).replace(/\D/g, '')).toBe(String((yearly + 6n) / 12n).padStart(3, '0'));
    }),
  );
});
