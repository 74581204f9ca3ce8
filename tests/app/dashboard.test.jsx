import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { ScrollView } from 'react-native';
import { aRemindedActivity, aSlot, aWeeklyActivity } from '../builders';
import {
  button,
  failNextWrite,
  hold,
  openWith,
  returnToApp,
  runAccessibilityAction,
  tap,
} from '../person';
import { renderApp, wait } from '../renderApp';

const SESSION = /^Swimming, Mia, Tuesday/;
const sessionThatIs = (status) => button(`Swimming, Mia, Tuesday 17:00, ${status}`);
const openOn = (now, prepare) => openWith({ activities: [aWeeklyActivity()] }, now, prepare);

test('a fresh install says that there is nobody yet', async () => {
  await renderApp();
  expect(screen.getByText('No family members yet')).toBeOnTheScreen();
});

test('an empty week leads to the editor', async () => {
  await openWith();
  expect(screen.getByText('Nothing scheduled this week')).toBeOnTheScreen();
  await tap('Add activity');
  expect(screen.getByRole('header', { name: 'New activity' })).toBeOnTheScreen();
});

test.each([
  ['Previous week', 'missed'],
  ['Next week', 'pending'],
])('%s shows its session as %s', async (arrow, status) => {
  await openOn('2027-01-12 17:00');
  await tap(SESSION);
  await tap(arrow);
  expect(sessionThatIs(status)).toBeOnTheScreen();
});

test('the week opens scrolled to today, on a Sunday too', async () => {
  await openWith(
    { activities: [aWeeklyActivity({ schedule: [aSlot(), aSlot({ weekday: 7 })] })] },
    '2027-01-10',
  );
  fireEvent(screen.getByText('Today'), 'layout', { nativeEvent: { layout: { y: 508 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});

describe('a check-in', () => {
  test('gives one haptic, however often it is tapped', async () => {
    await openOn('2027-01-05 17:10');
    await tap(SESSION);
    await tap(SESSION);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('works on a phone that cannot vibrate', async () => {
    await openOn('2027-01-05 17:10');
    notificationAsync.mockRejectedValueOnce(new Error('No motor'));
    await tap(SESSION);
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  test('stores one record for two quick taps', async () => {
    const { storage } = await openOn('2027-01-05 17:10');
    fireEvent.press(button(SESSION));
    await tap(SESSION);
    expect((await storage.getItem('sessions')).match(/2027-01-05","17:00","\w+/g)).toEqual([
      '2027-01-05","17:00","attended',
    ]);
  });

  test('that is too early says when it opens', async () => {
    await openOn('2027-01-05 16:29');
    await tap(SESSION);
    expect(screen.getByText('Check-in opens today at 16:30')).toBeOnTheScreen();
  });

  test('that cannot be stored is not shown as made', async () => {
    failNextWrite(await openOn('2027-01-05 17:10'));
    await tap(SESSION);
    expect(sessionThatIs('pending')).toBeOnTheScreen();
  });

  test.each([
    ['a pending session', '2027-01-05 17:10'],
    ['an automatic miss', '2027-01-07'],
  ])('of %s is undone exactly', async (_, now) => {
    const { storage } = await openOn(now);
    const before = await storage.getItem('sessions');
    await wait(1000);
    await tap(SESSION);
    await tap('Undo');
    expect(await storage.getItem('sessions')).toBe(before);
  });
});

describe('a long press', () => {
  test.each([
    ['Mark missed', 'missed'],
    ['No session', 'no session'],
    ['Clear', 'pending'],
  ])('and %s leave the session as %s', async (choice, status) => {
    await openOn('2027-01-05 17:10');
    await tap(SESSION);
    await hold(SESSION);
    await tap(choice);
    expect(sessionThatIs(status)).toBeOnTheScreen();
  });

  test('can open the activity', async () => {
    await openOn('2027-01-05');
    await hold(SESSION);
    await tap('Open activity');
    expect(screen.getByRole('header', { name: 'Swimming' })).toBeOnTheScreen();
  });

  test('has its choices as accessibility actions', async () => {
    await openOn('2027-01-05 17:10');
    await runAccessibilityAction(SESSION, 'Mark missed');
    expect(sessionThatIs('missed')).toBeOnTheScreen();
  });
});

test('a session is missed at midnight with the app left open', async () => {
  await openOn('2027-01-05 23:59');
  await wait(60_000);
  expect(sessionThatIs('missed')).toBeOnTheScreen();
});

test('returning in a later week shows that week', async () => {
  await openOn('2027-01-05');
  await returnToApp('2027-01-20');
  expect(screen.getByText('18 Jan – 24 Jan')).toBeOnTheScreen();
});

test('an automatic miss shows even when every write is rejected', async () => {
  await openOn('2027-01-06', (services) => {
    services.storage = {
      ...services.storage,
      setItem: () => Promise.reject(new Error('The disk is full')),
    };
  });
  expect(sessionThatIs('missed')).toBeOnTheScreen();
});

test('a renewal shows from its reminder time, even with notifications denied', async () => {
  await openWith({ activities: [aRemindedActivity()] }, '2027-01-18 09:05', ({ notifier }) =>
    notifier.setPermission('denied'),
  );
  expect(button('Swimming for Mia renews on 20 Jan: £40.00')).toBeOnTheScreen();
});

test('one notice shows, and opens the rest', async () => {
  await openWith({ activities: [aRemindedActivity({ schedule: [aSlot()] })] }, '2027-01-18 09:05');
  expect(screen.queryByText(/^Catch up/)).toBeNull();
  await tap('1 more');
  expect(button('Catch up on 2 unmarked sessions')).toBeOnTheScreen();
});

test.each([
  ['Went', 'attended'],
  ['Missed', 'missed'],
  ['No session', 'no session'],
])('catching up with “%s” settles a session as %s', async (answer, status) => {
  await openOn('2027-01-07');
  await tap('Catch up on 1 unmarked session');
  await tap(answer);
  await tap('Done');
  expect(sessionThatIs(status)).toBeOnTheScreen();
});
