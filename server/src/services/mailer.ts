import { SECOND_MS } from '@quadside/rules/common/durations';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      // An address object is not parsed as a list, so `to` cannot name a second recipient.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
