import { SECOND_MS } from '@quadside/rules/common/durations';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const SMTP_AUTHENTICATION_REQUIRED = 530;
// RFC 3463's codes for a bad sender and for a policy, which a relay may report as late as DATA.
const SENDER_OR_POLICY_STATUS_PATTERN = /^\d{3}[ -]5\.(1\.[78]|7\.\d+)\b/;

interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/**
 * Classifies an error of `sendMail`. A `settings` failure, such as a refused login, sender or relay,
 * lasts until an operator acts. After a `permanent` one, no retry of this mail can succeed.
 */
export function classifyMailFailure(error: unknown): 'temporary' | 'settings' | 'permanent' {
  const { command, response = '', responseCode = 0 } = error as SmtpError;
  if (responseCode < 500) return 'temporary';
  const isAboutThisMail =
    (command === 'RCPT TO' || command === 'DATA') &&
    responseCode !== SMTP_AUTHENTICATION_REQUIRED &&
    !SENDER_OR_POLICY_STATUS_PATTERN.test(response);
  return isAboutThisMail ? 'permanent' : 'settings';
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
