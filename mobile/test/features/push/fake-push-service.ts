import { randomUUID } from 'node:crypto';
import { getPushData } from '@plant-safety/domain/push/push-schema';

/** A phone's notification system. The methods after `replaceReminders` simulate the provider and the user. */
export class FakePushService {
  permission = 'undetermined';
  /** The user's answer to the system's permission dialog. */
  permissionAnswer = 'granted';
  token = randomUUID();
  /** The notifications in the system's notification list, oldest first. */
  shownNotifications = [];
  reminders = [];
  private tokenListener = null;
  private pushHandler = null;
  private tapListener = null;
  private pendingTapData = null;

  async createChannels() {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.permissionAnswer;
  }

  async getToken() {
    return { provider: 'fcm', token: this.token };
  }

  async deleteToken() {
    this.token = randomUUID();
  }

  subscribeToTokens(listener) {
    this.tokenListener = listener;
    return () => void (this.tokenListener = null);
  }

  setPushHandler(handler) {
    this.pushHandler = handler;
    return () => void (this.pushHandler = null);
  }

  subscribeToTaps(listener) {
    this.tapListener = listener;
    if (this.pendingTapData) listener(this.pendingTapData);
    this.pendingTapData = null;
    return () => void (this.tapListener = null);
  }

  async showNotification(notification) {
    this.shownNotifications.push(notification);
  }

  async dismissNotifications() {
    this.shownNotifications = [];
  }

  async replaceReminders(reminders) {
    this.reminders = reminders;
  }

  rotateToken() {
    this.token = randomUUID();
    this.tokenListener?.({ provider: 'fcm', token: this.token });
  }

  /** Takes a message of the server's push sender. */
  receivePush(message) {
    const { title, body, urgent } = message;
    const data = getPushData(message);
    if (!this.pushHandler || this.pushHandler(data)) this.shownNotifications.push({ title, body, urgent, data });
  }

  tapNotification({ data } = this.shownNotifications.at(-1)) {
    if (this.tapListener) this.tapListener(data);
    else this.pendingTapData = data;
  }
}
