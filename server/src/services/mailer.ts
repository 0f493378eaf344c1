import { SECOND_MS } from '@quadside/rules/common/durations';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const SMTP_AUTHENTICATION_REQUIRED = 530;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Whether `error`, thrown by `sendMail`, means that retrying this mail can never succeed. */
export function isPermanentRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  // A refused login or sender is a settings fault, and mail waits until the operator fixes it.
  const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  return isAboutThisMail && responseCode >= 500 && responseCode !== SMTP_AUTHENTICATION_REQUIRED;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    // RFC 3834: the header keeps out-of-office replies away from the sender.
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async sendMail({ to, ...content }) {
      // An address object is not parsed as a list, so `to` cannot name a second recipient.
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
