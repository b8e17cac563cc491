import type { PushToken } from '@plant-safety/domain/accounts/account-schema';
import { getChannelId } from '@plant-safety/domain/push/push-schema';
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, PushService } from '../services/app-services';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = Notifications;
const URGENT_VIBRATION_PATTERN = [0, 800, 200, 800, 200, 800];

const reminderMutex = new Mutex();
let lastResponseKey: string | undefined;

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { provider: type === 'ios' ? 'apns' : 'fcm', token: String(data) };
}

function toContent({ title, body, urgent, data }: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data, sound: true, interruptionLevel: urgent ? 'timeSensitive' : 'active' };
}

function isRemote({ trigger }: Notifications.NotificationRequest): boolean {
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

export const nativePush: PushService = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync('urgent', {
      name: names.urgent,
      importance: AndroidImportance.MAX,
      enableVibrate: true,
      vibrationPattern: URGENT_VIBRATION_PATTERN,
    });
    await Notifications.setNotificationChannelAsync('tasks', {
      name: names.tasks,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  },

  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return 'granted';
    // Android reports the status `denied` also before the first request, and when settings override `granted`.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },
  requestPermission: () => Notifications.requestPermissionsAsync(),

  getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
  deleteToken: Notifications.unregisterForNotificationsAsync,
  subscribeToTokens(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(toPushToken(token)));
    return () => subscription.remove();
  },

  setPushHandler(handlePush) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const isShown = !isRemote(request) || handlePush(request.content.data);
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification: { request, date } }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const responseKey = `${request.identifier} ${date}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      listener(request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },

  async showNotification(notification) {
    const trigger = { channelId: getChannelId(notification) };
    await Notifications.scheduleNotificationAsync({ content: toContent(notification), trigger });
  },
  dismissNotifications: Notifications.dismissAllNotificationsAsync,

  replaceReminders: (reminders) =>
    reminderMutex.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: toContent(reminder),
          trigger: {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: Math.ceil(reminder.delayMs / 1000),
            channelId: getChannelId(reminder),
          },
        });
      }
    }),
};
