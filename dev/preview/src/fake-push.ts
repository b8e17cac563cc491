import { getPushData, type PushMessage } from '@plant-safety/domain/push/push-schema';
import type { LocalNotification, PushService } from '@plant-safety/mobile/src/services/app-services';
import { ACCOUNT_STORAGE_KEY } from '@plant-safety/mobile/src/session/account-store';
import { create } from 'zustand';
import { useDeviceSettings } from './device-settings';

const PERMISSION_STORAGE_KEY = 'notification-permission';
const POLL_INTERVAL_MS = 1000;

export const useBanner = create<{ notification: LocalNotification | null }>(() => ({ notification: null }));

let token: string | null = null;
let tapListener: ((data: unknown) => void) | null = null;
let reminderTimers: number[] = [];

export function hideBanner(): void {
  useBanner.setState({ notification: null });
}

export function tapBanner({ data }: LocalNotification): void {
  hideBanner();
  tapListener?.(data);
}

function showBanner(notification: LocalNotification): void {
  if (!useDeviceSettings.getState().areNotificationsDenied) useBanner.setState({ notification });
}

/** Reads what the development server's fake push sender has accepted for this phone since the last call. */
async function fetchPushes(): Promise<PushMessage[]> {
  if (!token || useDeviceSettings.getState().isAirplaneMode) return [];
  const { serverUrl } = JSON.parse(localStorage.getItem(ACCOUNT_STORAGE_KEY) ?? '{}');
  const response = await fetch(`${serverUrl}/push-inbox/${token}`, { method: 'POST' });
  return response.ok ? response.json() : [];
}

export const fakePush: PushService = {
  createChannels: async () => undefined,
  async getPermission() {
    if (useDeviceSettings.getState().areNotificationsDenied) return 'denied';
    return localStorage.getItem(PERMISSION_STORAGE_KEY) ? 'granted' : 'undetermined';
  },
  requestPermission: async () => localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted'),
  async getToken() {
    token ??= crypto.randomUUID();
    return { provider: 'fcm', token };
  },
  async deleteToken() {
    token = null;
  },
  subscribeToTokens: () => () => undefined,
  setPushHandler(handlePush) {
    const timer = window.setInterval(async () => {
      for (const message of await fetchPushes().catch(() => [])) {
        const data = getPushData(message);
        if (handlePush(data)) showBanner({ ...message, data });
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  subscribeToTaps(listener) {
    tapListener = listener;
    return () => {
      tapListener = null;
    };
  },
  showNotification: async (notification) => showBanner(notification),
  dismissNotifications: async () => hideBanner(),
  async replaceReminders(reminders) {
    for (const timer of reminderTimers) clearTimeout(timer);
    reminderTimers = reminders.map((reminder) => window.setTimeout(() => showBanner(reminder), reminder.delayMs));
  },
};
