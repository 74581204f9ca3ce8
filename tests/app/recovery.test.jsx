import { screen } from '@testing-library/react-native';
import * as charges from '../../domain/charges';
import { anActivity } from '../builders';
import { button, openTab, openWith, tap, type } from '../person';

async function relaunchAfter(damage) {
  const { storage, relaunch } = await openWith({ activities: [anActivity()] });
  await damage(storage);
  await relaunch();
}

const corrupt = (storage) => storage.setItem('members', '{');

test('corrupt data can be erased', async () => {
  await relaunchAfter(corrupt);
  await tap('Erase all data');
  await type('Type ERASE to confirm', 'ERASE');
  await tap('Erase');
  expect(screen.getByText('No family members yet')).toBeOnTheScreen();
});

test.each([
  ['corrupt', corrupt],
  ['silently empty', (storage) => storage.clear()],
])('when storage is %s, the dated safety copy brings the household back', async (_, damage) => {
  await relaunchAfter(damage);
  await tap(/^Restore the safety copy, Saved on 10 Jan at 12:00/);
  expect(button('Monthly total, £40.00')).toBeOnTheScreen();
});

test('after a read that failed, Try again opens the household', async () => {
  await relaunchAfter((storage) => storage.multiGet.mockRejectedValueOnce(new Error('Busy')));
  await tap('Try again');
  expect(button('Monthly total, £40.00')).toBeOnTheScreen();
});

test('data from a newer version asks for an update, and offers no way to change it', async () => {
  await relaunchAfter((storage) => storage.setItem('schemaVersion', '2'));
  expect(screen.getByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('a render error shows a way back', async () => {
  await openWith({ activities: [anActivity()] });
  const reports = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(charges, 'chargesSoon').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await openTab('Spend');
  reports.mockRestore();
  await tap('Back to Dashboard');
  fault.mockRestore();
  expect(button('Monthly total, £40.00')).toBeOnTheScreen();
});
