import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';
import type { AppServices } from '../services/app-services';
import { createCompleteBodyFetch } from './complete-body-fetch';
import { nativeCamera } from './native-camera';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeFiles } from './native-files';
import { nativeKeyboard } from './native-keyboard';
import { subscribeToNetworkChanges } from './native-network';
import { NativePdfView } from './native-pdf-view';
import { nativePush } from './native-push';
import { nativeSecureStore } from './native-secure-store';
import { openSqliteDatabase } from './sqlite-connection';

export function createNativeServices(): AppServices {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    deviceLanguage: getLocales()[0].languageCode === 'zh' ? 'zh-CN' : 'en',
    deviceTimeZone: getCalendars()[0].timeZone ?? 'UTC',
    clock: { getTime: () => new Date().toISOString() },
    generateId: randomUUID,
    fetch: createCompleteBodyFetch(fetch),
    subscribeToNetworkChanges,
    openDatabase: openSqliteDatabase,
    openSystemSettings: () => void Linking.openSettings(),
    secureStore: nativeSecureStore,
    files: nativeFiles,
    camera: nativeCamera,
    push: nativePush,
    keyboard: nativeKeyboard,
    DateTimePicker: NativeDateTimePicker,
    PdfView: NativePdfView,
  };
}
