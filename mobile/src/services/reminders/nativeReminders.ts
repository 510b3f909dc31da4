import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission, Reminders } from './Reminders.ts';

const CHANNEL_ID = 'doseReminders';
const CATEGORY_ID = 'doseReminder';
const LOG_DOSE_ACTION_ID = 'logDose';

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Dose reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: LOG_DOSE_ACTION_ID,
      buttonTitle: 'Log dose',
      // iOS opens the app only for an explicit true, although that is the documented default.
      options: { opensAppToForeground: true },
    },
  ]);
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<ReminderPermission['status']> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'blocked' : 'granted';
  // Android reports `denied` before the first prompt, and with `granted` when notifications are off.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** An iOS calendar trigger follows a change of time zone. Android has only absolute triggers. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function cancelReminder(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function cancelAllReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

const addResponseListener: Reminders['addResponseListener'] = (listener) => {
  function reportResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener({
      reminderId: response.notification.request.identifier,
      action: response.actionIdentifier === LOG_DOSE_ACTION_ID ? 'logDose' : 'open',
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  // On a cold start, the system emits the response before JavaScript subscribes.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
};

export function createNativeReminders(): Reminders {
  let isRegistered = false;

  async function ensureRegistration(): Promise<void> {
    if (!isRegistered) await registerChannelAndCategory();
    isRegistered = true;
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => ({
      status: await getPermissionStatus(),
      allowsExactAlarms: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    }),
    async requestPermission() {
      // Android 13 shows the prompt only when a channel exists.
      await ensureRegistration();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    async scheduleReminder({ id, title, body, fireAt }) {
      await ensureRegistration();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID },
        trigger: createTrigger(new Date(fireAt)),
      });
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async listDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    async cancelReminders(ids) {
      await (ids ? Promise.all(ids.map(cancelReminder)) : cancelAllReminders());
    },
    addResponseListener,
  };
}
