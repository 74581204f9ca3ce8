import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'renewals';
const NUDGE_ID = 'nudge';

function toPermission({ status, canAskAgain }) {
  // A fresh Android 13 install says "denied" before it has ever asked.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

const toTap = (response) => ({
  activityId: response.notification.request.content.data?.activityId ?? null,
});

/** The `Notifier`: local notifications only. It never asks for a push token. */
export function createNotifier({ channelName }) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  // A request replaces a pending one with the same identifier, so none can ever be doubled.
  async function scheduleAs(identifier, { fireAt, body }, data) {
    await ensureChannel();
    return Notifications.scheduleNotificationAsync({
      identifier,
      content: { body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await ensureChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status;
    },

    schedule: ({ activityId, ...reminder }) =>
      scheduleAs(`reminder-${activityId}`, reminder, { activityId }),
    scheduleNudge: (nudge) => scheduleAs(NUDGE_ID, nudge, {}),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    /** Heard only in the foreground. Elsewhere no JavaScript runs. */
    onFired(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    /** Also reports the tap that launched the app, once. */
    onOpened(listener) {
      function report(response) {
        Notifications.clearLastNotificationResponse();
        listener(toTap(response));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) report(launchedBy);
      return () => subscription.remove();
    },
  };
}
