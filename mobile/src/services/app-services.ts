import type { PushToken } from '@plant-safety/domain/accounts/account-schema';
import type { ChannelId, PushData } from '@plant-safety/domain/push/push-schema';
import type { Clock, Instant } from '@plant-safety/domain/time/instant';
import type { Language } from '@plant-safety/domain/users/user-schema';
import type { ComponentType, PropsWithChildren, Ref, RefCallback } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

export type FetchResponse = Pick<Response, 'status' | 'ok' | 'body' | 'text' | 'arrayBuffer'> & {
  headers: Pick<Headers, 'get'>;
};

export type FetchFunction = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string | FormData; signal: AbortSignal },
) => Promise<FetchResponse>;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements without parameters. */
  executeScript(statements: string): Promise<void>;
  runStatement(statement: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(statement: string): Promise<Row[]>;
  close(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
}

/** Files are addressed by a name relative to the document directory, whose path changes with each iOS update. */
export interface FileService {
  /** Resizes a captured photo and moves it out of temporary storage. */
  storePhoto(sourceUri: string, fileName: string): Promise<void>;
  /** Copies the document that the user picks to `fileName`. Returns null when the user cancels. */
  pickDocument(contentTypes: string[], fileName: string): Promise<PickedDocument | null>;
  writeFile(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  findUri(fileName: string): string | null;
  findContent(fileName: string): Blob | null;
  deleteFile(fileName: string): void;
  /** Opens the share sheet. */
  shareContent(displayName: string, contentType: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
}

export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PhotoViewHandle {
  /** Returns the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  isTorchOn: boolean;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code. */
  onScan(text: string): void;
}

/** The views run the camera while they are mounted. */
export interface CameraService {
  usePermission(): { status: PermissionStatus; requestPermission(): Promise<unknown> };
  PhotoView: ComponentType<PhotoViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}

/** The picker is visible while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Instant;
  timeZone: string;
  onConfirm(value: Instant): void;
  onCancel(): void;
}

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  onError(): void;
}

export interface KeyboardService {
  Provider: ComponentType<PropsWithChildren>;
  /** Scrolls the focused field above the keyboard. */
  ScrollView: ComponentType<ScrollViewProps & { ref?: RefCallback<ScrollView> }>;
  /** Shrinks by the keyboard's height. */
  AvoidingView: ComponentType<ViewProps>;
  /** Moves up by the keyboard's height. */
  StickyView: ComponentType<ViewProps>;
}

export interface LocalNotification {
  title: string;
  body: string;
  urgent: boolean;
  data: PushData;
}

export interface Reminder extends LocalNotification {
  /** Positive. A delay, unlike a time, is independent of the error of the phone's clock. */
  delayMs: number;
}

export interface PushService {
  /** Creates or renames the Android channels. Android asks for the permission only when a channel exists. */
  createChannels(names: Record<ChannelId, string>): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<unknown>;
  /** Rejects without Google services, and may never settle without internet. */
  getToken(): Promise<PushToken>;
  deleteToken(): Promise<void>;
  /** Reports a rotated token, and may repeat the current one. */
  subscribeToTokens(listener: (token: PushToken) => void): () => void;
  /** `handlePush` receives the data of a remote push in the foreground, and returns whether the system shows it. */
  setPushHandler(handlePush: (data: unknown) => boolean): () => void;
  /** First reports the last tap that had no listener, such as the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Empties the app's part of the system's notification list. */
  dismissNotifications(): Promise<void>;
  /** The system shows a reminder also when the app is closed or offline. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and tests. */
export interface AppServices {
  defaultServerUrl: string;
  deviceLanguage: Language;
  deviceTimeZone: string;
  clock: Clock;
  generateId(): string;
  fetch: FetchFunction;
  subscribeToNetworkChanges(listener: () => void): () => void;
  openDatabase(fileName: string): Promise<SqlConnection>;
  openSystemSettings(): void;
  secureStore: SecureStore;
  files: FileService;
  camera: CameraService;
  push: PushService;
  keyboard: KeyboardService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
