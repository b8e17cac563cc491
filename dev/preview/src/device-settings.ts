import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
}

const STORAGE_KEY = 'device-settings';

export const useDeviceSettings = create(
  persist<DeviceSettings>(() => ({ isAirplaneMode: false, isCameraDenied: false, areNotificationsDenied: false }), {
    name: STORAGE_KEY,
  }),
);

// The controls and the framed app are separate documents.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useDeviceSettings.persist.rehydrate();
});

// The e2e tests call this function.
Object.assign(window, { setDeviceSettings: useDeviceSettings.setState });
