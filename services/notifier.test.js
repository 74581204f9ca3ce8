import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  activityId: 'swimming',
  fireAt: new Date('2027-01-18T09:00:00Z'),
  body: 'Swimming renews',
};
const responseWith = (data) => ({ notification: { request: { content: { data } } } });
const firstArgumentOf = (mock) => mock.mock.lastCall[0];
let notifier;

beforeEach(() => {
  notifier = createNotifier({ channelName: 'Renewal reminders' });
});

test.each([
  ['a fresh iPhone', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['a fresh Android 13 install', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['a final no', { status: 'denied', canAskAgain: false }, 'denied'],
  [
    'notifications switched off on Android',
    { status: 'denied', granted: true, canAskAgain: false },
    'denied',
  ],
  ['a yes', { status: 'granted', canAskAgain: true }, 'granted'],
])('%s answers %j, which is %s', async (_, answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.getPermission()).toBe(permission);
});

test('a no to the prompt is denied, even where Android would ask again', async () => {
  expect(await notifier.requestPermission()).toBe('denied');
});

test('on Android, and only there, a channel for banners exists before the prompt', async () => {
  let channels;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channels = [...Notifications.setNotificationChannelAsync.mock.calls];
    return { status: 'granted' };
  });
  await notifier.requestPermission();
  expect(channels).toEqual(
    Platform.select({
      android: [['renewals', { name: 'Renewal reminders', importance: 6 }]],
      ios: [],
    }),
  );
});

test('a reminder has a typed date trigger, which carries the channel', async () => {
  await notifier.schedule(REMINDER);
  expect(firstArgumentOf(Notifications.scheduleNotificationAsync)).toMatchObject({
    content: { body: REMINDER.body, data: { activityId: 'swimming' } },
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'renewals' },
  });
});

test('each activity keeps one identifier, and the nudge another', async () => {
  const ids = [
    await notifier.schedule(REMINDER),
    await notifier.schedule(REMINDER),
    await notifier.schedule({ ...REMINDER, activityId: 'judo' }),
    await notifier.scheduleNudge(REMINDER),
  ];
  expect(ids).toEqual(['reminder-swimming', 'reminder-swimming', 'reminder-judo', 'nudge']);
});

test('a reminder is cancelled by the id it was given', async () => {
  await notifier.cancel(await notifier.schedule(REMINDER));
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-swimming');
});

test('in the foreground a reminder shows as a banner, with the sound that Android needs for one', async () => {
  const { handleNotification } = firstArgumentOf(Notifications.setNotificationHandler);
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('a reminder that fires is heard', () => {
  const listener = jest.fn();
  notifier.onFired(listener);
  firstArgumentOf(Notifications.addNotificationReceivedListener)({});
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ activityId: 'swimming' }, 'swimming'],
  [null, null],
])('a tap with the data %j reports the activity %s', (data, activityId) => {
  const listener = jest.fn();
  notifier.onOpened(listener);
  firstArgumentOf(Notifications.addNotificationResponseReceivedListener)(responseWith(data));
  expect(listener.mock.calls).toEqual([[{ activityId }]]);
});

test('the tap that launched the app is reported once', () => {
  let lastResponse = responseWith({ activityId: 'swimming' });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();
  notifier.onOpened(listener);
  notifier.onOpened(listener);
  expect(listener.mock.calls).toEqual([[{ activityId: 'swimming' }]]);
});
