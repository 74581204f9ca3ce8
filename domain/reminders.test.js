import { aRemindedActivity, at } from '../tests/builders';
import { addDays } from './days';
import { dueReminder, nextReminder, planReminders } from './reminders';

const fireTime = (fields, now) => nextReminder(aRemindedActivity(fields), at(now))?.fireAt ?? null;

test.each([
  ['2027', '2027-02-26 09:00'],
  ['2028', '2028-02-27 09:00'],
])('billed 31 Jan with a 2-day lead, on 1 Feb %s the reminder is at %s', (year, fireAt) => {
  expect(fireTime({ nextBillingDate: `${year}-01-31` }, `${year}-02-01`)).toEqual(at(fireAt));
});

test('a reminder whose time has come moves to the next cycle', () => {
  expect(fireTime({}, '2027-01-18 09:00')).toEqual(at('2027-02-18 09:00'));
});

test('a reminder with no lead comes on the billing day', () => {
  expect(fireTime({ reminderLeadDays: 0 }, '2027-01-20 08:59')).toEqual(at('2027-01-20 09:00'));
});

test('with a notice period the reminder counts back from the cancel-by day', () => {
  expect(fireTime({ nextBillingDate: '2027-04-01', noticeDays: 30 }, '2027-02-01')).toEqual(
    at('2027-02-28 09:00'),
  );
});

test('with notice longer than the cycle, the reminder is for the first renewal still in reach', () => {
  const activity = aRemindedActivity({ noticeDays: 90 });
  expect(nextReminder(activity, at('2027-01-10'))).toMatchObject({
    renewal: '2027-04-20',
    fireAt: at('2027-01-18 09:00'),
  });
});

test.each([
  ['turned off', { reminderEnabled: false }],
  ['of a paused activity', { status: 'paused' }],
  ['for a renewal after the end date', { endDate: '2027-01-19' }],
])('a reminder %s never comes', (_, fields) => {
  expect(fireTime(fields, '2027-01-10')).toBeNull();
});

describe('a renewal is due', () => {
  test.each([
    ['2027-01-18 08:59', false],
    ['2027-01-18 09:05', true],
    ['2027-01-20 23:59', true],
    ['2027-01-21 00:00', false],
  ])('from its reminder to its billing day: at %s, %s', (now, isDue) => {
    expect(dueReminder(aRemindedActivity(), at(now)) !== null).toBe(isDue);
  });

  test.each([
    ['2027-03-02 23:59', true],
    ['2027-03-03 00:00', false],
  ])('only until its cancel-by day: at %s, %s', (now, isDue) => {
    const activity = aRemindedActivity({ nextBillingDate: '2027-04-01', noticeDays: 30 });
    expect(dueReminder(activity, at(now)) !== null).toBe(isDue);
  });
});

describe('the nudge', () => {
  const nudgeFor = (...activities) => planReminders(activities, at('2027-01-10')).nudgeAt;

  test('comes a day before the first reminder would be lost', () => {
    expect(nudgeFor(aRemindedActivity({ billingCycle: 'annual' }), aRemindedActivity())).toEqual(
      at('2027-02-17 09:00'),
    );
  });

  test('is never in the past', () => {
    const dueTomorrow = Array(64).fill(aRemindedActivity({ nextBillingDate: '2027-01-13' }));
    expect(nudgeFor(...dueTomorrow)).toEqual(at('2027-02-10 09:00'));
  });

  test('is not needed with no reminders', () => {
    expect(nudgeFor(aRemindedActivity({ reminderEnabled: false }))).toBeNull();
  });

  test('is not needed when the pending reminder is the last', () => {
    expect(nudgeFor(aRemindedActivity({ endDate: '2027-01-31' }))).toBeNull();
  });
});

describe('with more reminders than iOS keeps', () => {
  const renewals = Array.from({ length: 70 }, (_, index) => addDays('2027-01-20', index));
  const latestFirst = renewals
    .map((nextBillingDate) => aRemindedActivity({ nextBillingDate, billingCycle: 'annual' }))
    .reverse();

  test('the soonest win, leaving one place for the nudge', () => {
    const { reminders } = planReminders(latestFirst, at('2027-01-10'));
    expect(reminders.map(({ renewal }) => renewal)).toEqual(renewals.slice(0, 63));
  });

  test('the nudge comes a day before the first one that was left out', () => {
    expect(planReminders(latestFirst, at('2027-01-10')).nudgeAt).toEqual(at('2027-03-21 09:00'));
  });
});
