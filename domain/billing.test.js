import { anActivity } from '../tests/builders';
import { cancelByDay, openRenewal, renewalFrom } from './billing';

const billed = (nextBillingDate, fields) => anActivity({ nextBillingDate, ...fields });

test.each([
  ['2027-01-31', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2027-03-01', '2027-03-31'],
  ['2027-04-01', '2027-04-30'],
  ['2028-02-01', '2028-02-29'],
])('monthly from 31 Jan, the renewal seen on %s is %s', (today, renewal) => {
  expect(renewalFrom(billed('2027-01-31'), today)).toBe(renewal);
});

test.each([
  ['quarterly', '2027-04-20'],
  ['semiannual', '2027-07-20'],
  ['annual', '2028-01-20'],
  ['weekly', '2027-01-27'],
  ['fourWeekly', '2027-02-17'],
  ['fourMonthly', '2027-05-20'],
])('billed %s from 20 Jan, the next renewal is %s', (billingCycle, renewal) => {
  expect(renewalFrom(billed('2027-01-20', { billingCycle }), '2027-01-21')).toBe(renewal);
});

test('nothing renews after the end date', () => {
  expect(renewalFrom(billed('2027-01-15', { endDate: '2027-03-31' }), '2027-03-16')).toBeNull();
});

test('a renewal on the end date itself stands', () => {
  expect(renewalFrom(billed('2027-01-15', { endDate: '2027-03-15' }), '2027-03-01')).toBe(
    '2027-03-15',
  );
});

test('nothing renews while paused', () => {
  expect(renewalFrom(billed('2027-01-20', { status: 'paused' }), '2027-01-10')).toBeNull();
});

test('30 days’ notice on 1 Apr means cancelling by 2 Mar', () => {
  expect(cancelByDay(anActivity({ noticeDays: 30 }), '2027-04-01')).toBe('2027-03-02');
});

test.each([
  ['2027-03-02', '2027-04-01'],
  ['2027-03-03', '2027-05-01'],
])('with 30 days’ notice, on %s there is still time to cancel %s', (today, renewal) => {
  expect(openRenewal(billed('2027-04-01', { noticeDays: 30 }), today)).toBe(renewal);
});
