import { screen } from '@testing-library/react-native';
import {
  aMember,
  anActivity,
  aRecord,
  aRemindedActivity,
  aSlot,
  aWeeklyActivity,
  leo,
} from '../builders';
import { button, openActivity, openMember, openTab, openWith, pick, tap } from '../person';
import { wait } from '../renderApp';

async function openDetail(activity, lists, now) {
  await openWith({ activities: [activity], ...lists }, now);
  await openActivity();
}

test.each([
  'Every week, Tuesday · 17:00 · 60 min',
  'Next session, Tue 19 Jan at 17:00',
  'Cost, £90.00 a quarter',
  'Monthly equivalent, £30.00, £360.00 a year',
  'Cancel by, 2 Mar, To stop the renewal on 1 Apr',
  'Reminder, Sun 28 Feb at 09:00',
  'Missed, 1',
  'Cost per session, £15.00',
  'Last 12 weeks. Week of 4 Jan: 1 of 1. Week of 11 Jan: 0 of 1',
])('it shows “%s”', async (label) => {
  const swimming = aRemindedActivity({
    schedule: [aSlot()],
    costAmount: 90,
    billingCycle: 'quarterly',
    nextBillingDate: '2027-04-01',
    noticeDays: 30,
  });
  await openDetail(swimming, { sessions: [aRecord('2027-01-05')] }, '2027-01-15');
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('the billing date moves on at midnight', async () => {
  await openDetail(aRemindedActivity(), {}, '2027-01-20 23:59');
  expect(screen.getByLabelText('Next billing date, 20 Jan')).toBeOnTheScreen();
  await wait(60_000);
  expect(screen.getByLabelText('Next billing date, 20 Feb')).toBeOnTheScreen();
});

test.each(['Tue 5 Jan', 'Tue 12 Jan'])('a plain tap can mark %s as no session', async (day) => {
  await openDetail(aWeeklyActivity());
  await tap(new RegExp(`^${day},`));
  await tap('No session');
  expect(button(`${day}, 17:00, No session`)).toBeOnTheScreen();
});

test('earlier history is a tap away', async () => {
  await openDetail(aWeeklyActivity(), {}, '2027-06-01');
  await tap('Show earlier');
  expect(button(/^Tue 5 Jan,/)).toBeOnTheScreen();
});

test.each([
  ['active', 'Pause', '£0.00'],
  ['paused', 'Resume', '£40.00'],
])('when %s, %s makes the total %s', async (status, choice, total) => {
  await openDetail(anActivity({ status }));
  await tap(choice);
  await openTab('Dashboard');
  expect(button(`Monthly total, ${total}`)).toBeOnTheScreen();
});

describe('a visit', () => {
  test('shows in the week', async () => {
    await openDetail(anActivity());
    await tap('Add a visit');
    await openTab('Dashboard');
    expect(button('Swimming, Mia, Sunday Visit, attended')).toBeOnTheScreen();
  });

  test('on an earlier day says how long ago it was, and gives no rate', async () => {
    await openDetail(anActivity());
    await pick('Earlier visit', '2027-01-07');
    expect(screen.getByLabelText('30-day rate, —, Last visit 3 days ago')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openDetail(anActivity(), { sessions: [aRecord('2027-01-05', { visit: true })] });
    await tap(/^Tue 5 Jan,/);
    await tap('Remove visit');
    expect(screen.getByLabelText('Visits, 0')).toBeOnTheScreen();
  });
});

test('a copy for another member runs in the same weeks, and has no past', async () => {
  await openDetail(aWeeklyActivity({ everyWeeks: 2 }), { members: [aMember(), leo] });
  await tap('Copy to another member');
  await tap('Leo');
  await tap('Save');
  await openMember('Leo');
  expect(button('Swimming, £40.00, Next: Tue 19 Jan at 17:00, Attendance: —')).toBeOnTheScreen();
});
