import { openSqliteDatabase } from '@plant-safety/mobile/src/adapters/sqlite-connection';
import type { AppServices } from '@plant-safety/mobile/src/services/app-services';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { useDeviceSettings } from './device-settings';
import { fakeCamera } from './fake-camera';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { fakeFiles } from './fake-files';
import { FakePdfView } from './fake-pdf-view';
import { fakePush } from './fake-push';

export const previewServices: AppServices = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000',
  deviceLanguage: navigator.language.startsWith('zh') ? 'zh-CN' : 'en',
  deviceTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  clock: { getTime: () => new Date().toISOString() },
  generateId: () => crypto.randomUUID(),
  async fetch(url, init) {
    if (useDeviceSettings.getState().isAirplaneMode) throw new TypeError('isAirplaneMode is true');
    return fetch(url, init);
  },
  subscribeToNetworkChanges: (listener) => useDeviceSettings.subscribe(listener),
  openDatabase: openSqliteDatabase,
  openSystemSettings: () => useDeviceSettings.setState({ isCameraDenied: false, areNotificationsDenied: false }),
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  files: fakeFiles,
  camera: fakeCamera,
  push: fakePush,
  keyboard: { Provider: Fragment, ScrollView, AvoidingView: View, StickyView: View },
  DateTimePicker: FakeDateTimePicker,
  PdfView: FakePdfView,
};
