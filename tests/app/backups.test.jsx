import { screen } from '@testing-library/react-native';
import { aRemindedActivity, completeLists, leo, someMembers } from '../builders';
import { button, openTab, openWith, tap } from '../person';
import { renderApp } from '../renderApp';

const judo = aRemindedActivity({ id: 'judo', memberId: 'leo', costAmount: 25 });
const fileOf = (lists) =>
  JSON.stringify({
    schemaVersion: 1,
    ...completeLists({ members: [leo], activities: [judo], ...lists }),
  });

async function pickInSettings(text) {
  const services = await openWith({ activities: [aRemindedActivity()] });
  await openTab('Settings');
  services.files.nextPick = text;
  await tap('Restore from backup');
  return services;
}

describe('backing up', () => {
  beforeEach(async () => {
    await openWith();
    await openTab('Settings');
    await tap('Back up, No backup yet');
  });

  test('says that the copy is theirs and outlives the app', () => {
    expect(
      screen.getByText(/wewent-backup-2027-01-10.json. This copy is yours, and stays/),
    ).toBeOnTheScreen();
  });

  test('shows when the last one was made', () => {
    expect(button('Back up, Last backup: 10 Jan')).toBeOnTheScreen();
  });
});

test('a restore first shows what the file holds and what it will replace', async () => {
  await pickInSettings(fileOf());
  expect(
    screen.getByLabelText('In the backup, 1 member · Leo, 1 activity · 0 sessions'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('On this phone now, 1 member · Mia, 1 activity · 0 sessions'),
  ).toBeOnTheScreen();
});

test.each([
  ['Replace', 'judo'],
  ['Cancel', 'swimming'],
])('after %s, the pending reminder is for %s', async (answer, activityId) => {
  const { notifier } = await pickInSettings(fileOf());
  await tap(answer);
  expect([...notifier.pending.keys()]).toEqual([activityId]);
});

test.each([
  ['five members', { members: someMembers(5) }, 'Maximum of 4 members'],
  [
    'an impossible date',
    { activities: [{ ...judo, startDate: '2027-02-31' }] },
    'That backup has an impossible date: "2027-02-31" at activities.0.startDate. Dates are written like 2027-01-31.',
  ],
])('a file with %s gets a message that names the cause', async (_, lists, message) => {
  await pickInSettings(fileOf(lists));
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['first launch', () => renderApp()],
  [
    'the corrupt-data screen',
    () => openWith({}, '2027-01-10', ({ storage }) => storage.setItem('members', '{')),
  ],
])('a backup can be restored on %s', async (_, open) => {
  const { files } = await open();
  files.nextPick = fileOf();
  await tap('Restore from backup');
  await tap('Replace');
  expect(button('Monthly total, £25.00')).toBeOnTheScreen();
});
