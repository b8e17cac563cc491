import { createTransport } from 'nodemailer';
import type { MailSender } from '../server-dependencies';

export function createSmtpMailSender(smtpUrl: string, fromAddress: string): MailSender {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: fromAddress });
    },
  };
}
