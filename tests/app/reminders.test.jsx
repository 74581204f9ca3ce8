import { act, screen } from '@testing-library/react-native';
import { aRemindedActivity } from '../builders';
import { openActivity, openTab, openWith, pick, returnToApp, startActivity, tap } from '../person';

const REMINDED = { activities: [aRemindedActivity()] };
const heading = (name) => screen.getByRole('header', { name });

test('permission is asked for only the first time that a reminder is turned on', async () => {
  const { notifier } = await openWith({}, '2027-01-10', (services) =>
    services.notifier.setPermission('undetermined'),
  );
  const request = jest.spyOn(notifier, 'requestPermission');
  await startActivity();
  const counts = [request.mock.calls.length];
  for (let taps = 0; taps < 3; taps += 1) {
    await tap('Reminder', 'switch');
    counts.push(request.mock.calls.length);
  }
  expect(counts).toEqual([0, 1, 1, 1]);
});

test('saying no to the prompt shows “Notifications off” by the switch', async () => {
  await openWith({}, '2027-01-10', ({ notifier }) =>
    Object.assign(notifier, { permission: 'undetermined', promptAnswer: 'denied' }),
  );
  await startActivity();
  await tap('Reminder', 'switch');
  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
});

test('“Notifications off” leads to the system settings', async () => {
  const open = jest.fn();
  await openWith({}, '2027-01-10', (services) => {
    services.notifier.setPermission('denied');
    services.systemSettings = { open };
  });
  await openTab('Settings');
  await tap(/^Notifications off/);
  expect(open).toHaveBeenCalled();
});

test('once permission is granted there, the reminder shows on return', async () => {
  const { notifier } = await openWith(REMINDED, '2027-01-10', (services) =>
    services.notifier.setPermission('denied'),
  );
  await openActivity();
  notifier.setPermission('granted');
  await returnToApp();
  expect(screen.getByLabelText('Reminder, Mon 18 Jan at 09:00')).toBeOnTheScreen();
});

test('a reminder with no billing date is not saved', async () => {
  await openWith();
  await startActivity();
  await tap('Reminder', 'switch');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('A reminder needs a billing date');
});

test('the editor says when tomorrow’s renewal is too close for its reminder', async () => {
  await openWith();
  await startActivity();
  await pick(/^Next billing date/, '2027-01-11');
  await tap('Reminder', 'switch');
  await tap('7 days');
  expect(screen.getByText('First reminder: Thu 4 Feb at 09:00')).toBeOnTheScreen();
  expect(screen.getByText(/\(tomorrow\) is too close/)).toBeOnTheScreen();
});

test('a tap on a reminder opens its activity', async () => {
  const { notifier } = await openWith(REMINDED);
  await act(() => notifier.open('swimming'));
  expect(heading('Swimming')).toBeOnTheScreen();
});

test('a tap on a reminder opens its activity from a cold start', async () => {
  await openWith(REMINDED, '2027-01-18 09:05', ({ notifier }) => notifier.open('swimming'));
  expect(heading('Swimming')).toBeOnTheScreen();
});

test('a tap on a reminder whose activity is gone opens the Dashboard', async () => {
  const { notifier } = await openWith(REMINDED);
  await openTab('Spend');
  await act(() => notifier.open('gone'));
  expect(heading('Dashboard')).toBeOnTheScreen();
});
