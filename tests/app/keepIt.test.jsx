import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { anActivity, aRecord, aRemindedActivity, aSlot } from '../builders';
import { button, openActivity, openWith, tap } from '../person';

const LITTLE_USED = {
  activities: [aRemindedActivity({ schedule: [aSlot()], nextBillingDate: '2027-02-10' })],
  sessions: [aRecord('2027-01-05')],
};
const FACTS = [
  'Mia went to 1 of 4 in 30 days (3 misses unconfirmed)',
  '£40.00 a session · £480.00 a year',
  'Renews on 10 Feb: £40.00',
];

const openNearRenewal = () => openWith(LITTLE_USED, '2027-01-30');
const factsShown = () => FACTS.filter((fact) => screen.queryByText(fact));

test('the card gives the facts', async () => {
  await openNearRenewal();
  expect(factsShown()).toEqual(FACTS);
});

test('a tap on the reminder lands on the same facts, even after Keep', async () => {
  const { notifier } = await openNearRenewal();
  await tap('Keep');
  await act(() => notifier.open('swimming'));
  expect(factsShown()).toEqual(FACTS);
});

test('the card of an idle pass says how long ago the last visit was', async () => {
  await openWith(
    {
      activities: [anActivity({ nextBillingDate: '2027-02-20' })],
      sessions: [aRecord('2027-01-05', { visit: true })],
    },
    '2027-02-10',
  );
  expect(screen.getByText(/Last visit 36 days ago/)).toBeOnTheScreen();
});

test.each(['Keep', 'Pause', 'End'])('%s hides the card', async (choice) => {
  await openNearRenewal();
  await tap(choice);
  expect(factsShown()).toEqual([]);
});

test('End says that the club still has to be told', async () => {
  await openNearRenewal();
  await tap('End');
  expect(screen.getByText(/still have to tell the club/)).toBeOnTheScreen();
});

test('End keeps the history', async () => {
  await openNearRenewal();
  await tap('End');
  await openActivity();
  expect(button('Tue 5 Jan, 17:00, Attended')).toBeOnTheScreen();
});

test('with large text the card folds to one row, which leads to the facts', async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  await openNearRenewal();
  expect(factsShown()).toEqual([]);
  await tap('Swimming: keep it?');
  expect(factsShown()).toEqual(FACTS);
});

test('a card that turns out too tall for today’s sessions folds', async () => {
  await openNearRenewal();
  fireEvent(screen.getByText(FACTS[0]), 'layout', { nativeEvent: { layout: { height: 500 } } });
  expect(factsShown()).toEqual([]);
});
