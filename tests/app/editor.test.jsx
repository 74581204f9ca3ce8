import { screen } from '@testing-library/react-native';
import { aMember, anActivity, aWeeklyActivity, leo } from '../builders';
import {
  button,
  failNextWrite,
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

const storedActivities = async ({ storage }) => JSON.parse(await storage.getItem('activities'));

test('the name field is ready for typing, so a subscription takes three taps', async () => {
  await openWith();
  await openTab('Add');
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('a suggestion fills in the name', async () => {
  await openWith();
  await startActivity('pia');
  await tap('Piano');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
});

test('a name that the member already has gets a warning', async () => {
  await openWith({ activities: [anActivity()] });
  await startActivity('swimming');
  expect(screen.getByText(/^Mia already has Swimming/)).toBeOnTheScreen();
});

test('an unclear amount gets a message, and stays as typed', async () => {
  await openWith();
  await startActivity('Swimming', '1,200');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(screen.getByLabelText('Cost (£)')).toHaveDisplayValue('1,200');
});

test('a rejected write gets a message, and the form keeps its input', async () => {
  failNextWrite(await openWith());
  await startActivity();
  await tap('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swimming');
});

test('1200.50 with one backspace is still 1200.50', async () => {
  const services = await openWith({ activities: [anActivity({ costAmount: 1200.5 })] });
  await openEditor();
  await type('Cost (£)', screen.getByLabelText('Cost (£)').props.value.slice(0, -1));
  await tap('Save');
  expect(await storedActivities(services)).toMatchObject([
    { costAmount: 1200.5, updatedAt: new Date().toISOString() },
  ]);
});

test('one picked time applies to every chosen weekday', async () => {
  const services = await openWith();
  await startActivity();
  await tap('Tuesday', 'checkbox');
  await tap('Thursday', 'checkbox');
  await pick(/^Start time/, '2027-01-10 18:30');
  await tap('Save');
  const [{ schedule }] = await storedActivities(services);
  expect(schedule).toEqual(
    [2, 4].map((weekday) => ({ weekday, startTime: '18:30', durationMin: 60 })),
  );
});

test('every 2 weeks shows which days it means', async () => {
  await openWith({}, '2027-01-01');
  await startActivity();
  await tap('Tuesday', 'checkbox');
  await tap('Every 2 weeks');
  await pick(/^Start date/, '2026-12-22');
  expect(screen.getByText(/Tue 5 Jan, Tue 19 Jan/)).toBeOnTheScreen();
});

test('a rarer cycle can be unfolded and chosen', async () => {
  await openWith();
  await startActivity('Swimming', '12');
  await tap('More cycles');
  await tap('Weekly');
  await tap('Save');
  expect(button('Monthly total, £52.00')).toBeOnTheScreen();
});

test('a day picked just after midnight in summer is stored as that day', async () => {
  const services = await openWith();
  await startActivity();
  await pick(/^Next billing date/, '2027-07-01 00:15');
  await tap('Save');
  expect(await storedActivities(services)).toMatchObject([{ nextBillingDate: '2027-07-01' }]);
});

test('renaming in February does not lose the 31st', async () => {
  const { relaunch } = await openWith(
    { activities: [anActivity({ nextBillingDate: '2027-01-31' })] },
    '2027-02-01',
  );
  await openEditor();
  await type('Name', 'Diving');
  await tap('Save');
  await relaunch();
  await returnToApp('2027-03-01');
  await openActivity('Diving');
  expect(screen.getByLabelText('Next billing date, 31 Mar')).toBeOnTheScreen();
});

test('“Save and add another” gives a blank form for the same member', async () => {
  await openWith({ members: [aMember(), leo] });
  await startActivity();
  await tap('Leo');
  await tap('Save and add another');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(button('Leo')).toBeSelected();
});

test('a reopened editor has forgotten a discarded draft', async () => {
  await openWith();
  await startActivity();
  await tap('Back');
  await tap('Discard');
  await openTab('Add');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test.each([
  ['Count from today', '—'],
  ['Count from the start', '0% (4 misses unconfirmed)'],
])('for a start three years ago, “%s” gives a rate of %s', async (answer, rate) => {
  await openWith();
  await startActivity();
  await tap('Tuesday', 'checkbox');
  await tap(/^More options/);
  await pick(/^Start date/, '2024-01-10');
  await tap('Save');
  await tap(new RegExp(`^${answer}`));
  await openMember();
  expect(screen.getByText(`Attendance: ${rate}`)).toBeOnTheScreen();
});

test.each([
  ['From now on', 'Tue 5 Jan'],
  ['Correct it from the start', 'Wed 6 Jan'],
])('changing the weekday with “%s” leaves the miss on %s', async (answer, day) => {
  await openWith({ activities: [aWeeklyActivity()] });
  await openEditor();
  await tap('Tuesday', 'checkbox');
  await tap('Wednesday', 'checkbox');
  await tap('Save');
  await tap(new RegExp(`^${answer}`));
  expect(button(/, Missed$/)).toHaveAccessibleName(new RegExp(`^${day}`));
});

test.each([
  ['New from today', 1],
  ['A correction', 0],
])('a price that is “%s” shows %i earlier prices', async (answer, count) => {
  await openWith({ activities: [anActivity()] });
  await openEditor();
  await type('Cost (£)', '45');
  await tap(answer);
  await tap('Save');
  expect(screen.queryAllByText('Until 9 Jan: £40.00 a month')).toHaveLength(count);
});

describe('deleting', () => {
  async function askToDelete() {
    await openWith({ activities: [anActivity()] });
    await openEditor();
    await tap('Delete activity');
  }

  test('goes back past the activity’s own screen', async () => {
    await askToDelete();
    await tap('Delete');
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('offers to end it instead', async () => {
    await askToDelete();
    await tap(/^End it instead/);
    expect(screen.getByLabelText('End date, 10 Jan')).toBeOnTheScreen();
  });
});
