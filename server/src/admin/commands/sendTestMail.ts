import { getTranslator } from '../../localization/translator';
import type { Command } from '../command';

export const sendTestMailCommand: Command<'email'> = {
  name: 'send-test-mail',
  summary: 'Send one mail through SMTP_URL',
  parameters: ['email'],
  async run({ mailer, settings, language, printLine }, { email }) {
    const t = getTranslator(language);
    const text = t('admin.testMail.text', { publicUrl: settings.PUBLIC_URL });
    // The mail queue is bypassed, because it would hide a failure behind its retries.
    await mailer
      .sendMail({ to: email, subject: t('admin.testMail.subject'), text })
      .catch((error: Error) => {
        throw new Error(`Sending to ${email} through SMTP_URL failed: ${error.message}`, {
          cause: error,
        });
      });
    printLine(`The SMTP server accepted a mail to ${email}`);
  },
};
