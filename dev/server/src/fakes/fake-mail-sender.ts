import type { MailMessage, MailSender } from '@plant-safety/server/src/server-dependencies';

export class FakeMailSender implements MailSender {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
  }
}
