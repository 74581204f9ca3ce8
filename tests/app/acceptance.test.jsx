import { screen } from '@testing-library/react-native';
import {
  aMember,
  anActivity,
  aRecord,
  aRemindedActivity,
  aSlot,
  at,
  aWeeklyActivity,
  leo,
} from '../builders';
import {
  button,
  openActivity,
  openEditor,
  openMember,
  openTab,
  openWith,
  pick,
  returnToApp,
  startActivity,
  tap,
  type,
} from '../person';
import { renderApp } from '../renderApp';

async function addMember(name) {
  await tap('Add member');
  await type('Name', name);
  await tap('Save');
}

async function saveWithReminder(billingDay) {
  await startActivity();
  await pick(/^Next billing date/, billingDay);
  await tap('Reminder', 'switch');
  await tap('Save');
}

test('Member limit', async () => {
  await renderApp();
  await openTab('Members');
  for (const name of ['Mia', 'Leo', 'Priya', 'Sam']) await addMember(name);

  expect(button('Add member')).toBeDisabled();
  expect(screen.getByText('Maximum of 4 members')).toBeOnTheScreen();
});

test('Quarterly normalisation', async () => {
  await openWith();
  await startActivity('Swimming', '90');
  await tap('Quarterly');
  await tap('Save');

  expect(button('Monthly total, £30.00')).toBeOnTheScreen();
  await openMember();
  expect(button(/^Swimming, £30.00/)).toBeOnTheScreen();
});

test('Mixed totals', async () => {
  await openWith({
    members: [aMember(), leo],
    activities: [anActivity({ costAmount: 90, billingCycle: 'quarterly' })],
  });
  await startActivity('Zoo pass', '120');
  await tap('Leo');
  await tap('Annual');
  await tap('Save');
  await openTab('Spend');

  expect(screen.getByLabelText('Monthly total, £40.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leo, £10.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Annualised total, £480.00')).toBeOnTheScreen();
});

test('Week view', async () => {
  await openWith({ activities: [aWeeklyActivity()] }, '2027-01-04');
  expect(button('Swimming, Mia, Tuesday 17:00, pending')).toBeOnTheScreen();
});

test('One-tap check-in', async () => {
  await openWith(
    { activities: [aWeeklyActivity()], sessions: [aRecord('2027-01-05')] },
    '2027-01-12 17:10',
  );
  await tap('Swimming, Mia, Tuesday 17:00, pending');

  expect(button('Swimming, Mia, Tuesday 17:00, attended')).toBeOnTheScreen();
  await openActivity();
  expect(screen.getByLabelText('Attended, 2')).toBeOnTheScreen();
});

test('Auto-missed', async () => {
  await openWith(
    { activities: [aWeeklyActivity()], sessions: [aRecord('2027-01-05')] },
    '2027-01-13',
  );

  expect(button('Swimming, Mia, Tuesday 17:00, missed')).toBeOnTheScreen();
  await openMember();
  expect(screen.getByText('Attendance: 50% (1 miss unconfirmed)')).toBeOnTheScreen();
});

test('Low use', async () => {
  await openWith(
    { activities: [aWeeklyActivity()], sessions: [aRecord('2027-01-05')] },
    '2027-01-30',
  );
  await openTab('Spend');

  expect(screen.getByRole('header', { name: 'Low use' })).toBeOnTheScreen();
  expect(button(/^Swimming, 25%, Mia went to 1 of 4/)).toBeOnTheScreen();
});

test.each([
  ['2027', '26', '28'],
  ['2028', '27', '29'],
])('Reminder timing, in %s', async (year, reminderDay, billingDay) => {
  const { notifier } = await openWith({}, `${year}-01-10`);
  await saveWithReminder(`${year}-01-31`);
  await returnToApp(`${year}-02-01`);

  expect([...notifier.pending.values()]).toMatchObject([
    { fireAt: at(`${year}-02-${reminderDay} 09:00`) },
  ]);
  await openActivity();
  expect(screen.getByLabelText(`Next billing date, ${billingDay} Feb`)).toBeOnTheScreen();
});

test('Permission denied', async () => {
  await openWith({}, '2027-01-10', ({ notifier }) => notifier.setPermission('denied'));
  await saveWithReminder('2027-01-31');
  await openActivity();

  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
});

test('Cascade delete', async () => {
  const swimming = aRemindedActivity({ schedule: [aSlot()] });
  const chess = anActivity({ id: 'chess', memberId: 'leo', costAmount: 5 });
  const { notifier, storage } = await openWith({
    members: [aMember(), leo],
    activities: [swimming, { ...swimming, id: 'judo' }, chess],
  });
  await openTab('Members');
  await tap('Delete Mia');
  await tap('Delete');
  await openTab('Dashboard');

  expect(JSON.parse(await storage.getItem('activities'))).toEqual([chess]);
  expect(await storage.getItem('sessions')).toBe('[]');
  expect(notifier.pending.size).toBe(0);
  expect(button('Monthly total, £5.00')).toBeOnTheScreen();
});

test('Offline', async () => {
  const network = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(global, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  await renderApp({ now: at('2027-01-05 17:10') });
  await addMember('Mia');
  await startActivity();
  await tap('Tuesday', 'checkbox');
  await tap('Save');
  await tap('Swimming, Mia, Tuesday 17:00, pending');
  await openEditor();
  await type('Name', 'Diving');
  await tap('Save');
  await openTab('Dashboard');

  expect(button('Diving, Mia, Tuesday 17:00, attended')).toBeOnTheScreen();
  expect(network).not.toHaveBeenCalled();
});
