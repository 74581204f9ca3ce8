import { screen } from '@testing-library/react-native';
import { aWeeklyActivity } from '../builders';
import { button, openActivity, openWith, pick, tap } from '../person';

const openOnSwimming = (daysOff) => openWith({ activities: [aWeeklyActivity()], daysOff });

async function startDaysOff() {
  await tap('Days off');
  await tap('Add days off');
}

test('a day off turns an automatic miss into no session', async () => {
  await openOnSwimming();
  await startDaysOff();
  await pick(/^First day/, '2027-01-05');
  await tap('Save');
  await tap('Back');
  expect(button('Swimming, Mia, Tuesday 17:00, no session')).toBeOnTheScreen();
});

test('days off begun from an activity are for that activity', async () => {
  await openOnSwimming();
  await openActivity();
  await startDaysOff();
  await pick(/^Last day/, '2027-01-17');
  await tap('Save');
  expect(button('10 Jan – 17 Jan, Swimming · Mia')).toBeOnTheScreen();
});

test('a last day before the first gets a message', async () => {
  await openOnSwimming();
  await startDaysOff();
  await pick(/^Last day/, '2027-01-05');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before/);
});

test('removing days off brings the miss back', async () => {
  await openOnSwimming([{ id: 'snow', from: '2027-01-04', to: '2027-01-08' }]);
  await tap('Days off');
  await tap('4 Jan – 8 Jan, Everyone');
  await tap('Remove');
  await tap('Back');
  expect(button('Swimming, Mia, Tuesday 17:00, missed')).toBeOnTheScreen();
});
