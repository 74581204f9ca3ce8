import { fireEvent, screen } from '@testing-library/react-native';
import { anActivity, aWeeklyActivity } from '../builders';
import {
  button,
  failNextWrite,
  openMember,
  openTab,
  openWith,
  runAccessibilityAction,
  tap,
  type,
} from '../person';
import { renderApp } from '../renderApp';

async function startFirstMember(name) {
  const services = await renderApp();
  await openTab('Add');
  await type('Name', name);
  return services;
}

test('a member is stored with their trimmed name and chosen colour', async () => {
  const { storage } = await startFirstMember(' Mia ');
  await tap('Teal', 'radio');
  await tap('Save');
  expect(JSON.parse(await storage.getItem('members'))).toMatchObject([
    { name: 'Mia', colour: '#09847E' },
  ]);
});

test('two quick taps on Save add one member', async () => {
  const { storage } = await startFirstMember('Mia');
  fireEvent.press(button('Save'));
  await tap('Save');
  expect(JSON.parse(await storage.getItem('members'))).toHaveLength(1);
});

test('a name of only spaces gets a message', async () => {
  await startFirstMember('  ');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Name is required');
});

test('a failed save keeps the name', async () => {
  failNextWrite(await startFirstMember('Mia'));
  await tap('Save');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

test('closing a changed sheet asks first', async () => {
  await startFirstMember('Mia');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
});

test('the list counts and costs only active activities', async () => {
  await openWith({ activities: [anActivity(), anActivity({ id: 'judo', status: 'paused' })] });
  await openTab('Members');
  expect(button('Mia, 1 active activity, £40.00 a month')).toBeOnTheScreen();
});

test('a screen reader can rename a member without swiping', async () => {
  await openWith();
  await openTab('Members');
  await runAccessibilityAction(/^Mia,/, 'Edit');
  await type('Name', 'Amelia');
  await tap('Save');
  expect(button(/^Amelia,/)).toBeOnTheScreen();
});

test('cancelling a delete keeps the member', async () => {
  await openWith();
  await openTab('Members');
  await tap('Delete Mia');
  await tap('Cancel');
  expect(button(/^Mia,/)).toBeOnTheScreen();
});

test('deleting from the member’s own screen returns to the list', async () => {
  await openWith();
  await openMember();
  await tap('Delete member');
  await tap('Delete');
  expect(screen.getByRole('header', { name: 'Members' })).toBeOnTheScreen();
});

test('a member’s activity shows its monthly cost, its next session and a dash for no rate', async () => {
  await openWith(
    { activities: [aWeeklyActivity({ costAmount: 90, billingCycle: 'quarterly' })] },
    '2027-01-02',
  );
  await openMember();
  expect(button('Swimming, £30.00, Next: Tue 5 Jan at 17:00, Attendance: —')).toBeOnTheScreen();
});
