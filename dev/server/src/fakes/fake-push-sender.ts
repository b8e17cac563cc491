import type { PushMessage, PushResult } from '@plant-safety/domain/push/push-schema';
import type { PushSender } from '@plant-safety/server/src/server-dependencies';

export class FakePushSender implements PushSender {
  readonly pushes: { token: string; message: PushMessage }[] = [];
  /** The results of the next calls. When it is empty, a push is sent. */
  readonly nextResults: PushResult[] = [];

  async sendPush(token: string, message: PushMessage): Promise<PushResult> {
    const result = this.nextResults.shift() ?? 'sent';
    if (result === 'sent') this.pushes.push({ token, message });
    return result;
  }

  listMessages(token: string): PushMessage[] {
    return this.pushes.filter((push) => push.token === token).map((push) => push.message);
  }

  async close(): Promise<void> {}
}
