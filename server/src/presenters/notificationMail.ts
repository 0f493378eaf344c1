import type { Activity } from '@quadside/rules/activity/types';
import type { Language } from '@quadside/rules/common/languages';
import type { NotificationToggles, UserNotification } from '@quadside/rules/notifications/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Mail } from '../services/mailer';

const MAX_DIGEST_ITEM_COUNT = 30;

export interface MailRecipient {
  email: string;
  language: Language;
  toggles: NotificationToggles;
  unsubscribeUrl: string;
}

/** An item of the bell, or the latest unread message of a conversation. */
type MailItem = Activity | UserNotification;

function getAppUrl({ settings }: Context, path: string): string {
  return new URL(`/app/${path}`, settings.PUBLIC_URL).href;
}

function formatHeading({ language }: MailRecipient, item: MailItem): string {
  const t = getTranslator(language);
  return 'kind' in item
    ? t('notifications.mail.subject', { forumName: item.forumName, title: item.title })
    : t('notifications.mail.messageTitle', { name: item.title });
}

function formatItem(context: Context, recipient: MailRecipient, item: MailItem): string {
  return [formatHeading(recipient, item), item.body, getAppUrl(context, item.path)].join('\n');
}

function buildMail(
  context: Context,
  { email, language, unsubscribeUrl }: MailRecipient,
  subject: string,
  paragraphs: string[],
): Mail {
  const profileUrl = getAppUrl(context, 'profile');
  const footer = getTranslator(language)('notifications.mail.footer', {
    profileUrl,
    unsubscribeUrl,
  });
  return {
    to: email,
    subject,
    text: [...paragraphs, footer].join('\n\n'),
    // RFC 8058: a mail client unsubscribes with one POST to this URL.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

export function presentImmediateMail(
  context: Context,
  recipient: MailRecipient,
  activity: Activity,
): Mail {
  const subject = formatHeading(recipient, activity);
  return buildMail(context, recipient, subject, [formatItem(context, recipient, activity)]);
}

export function presentDigestMail(
  context: Context,
  recipient: MailRecipient,
  items: MailItem[],
): Mail {
  const t = getTranslator(recipient.language);
  const paragraphs = items
    .slice(0, MAX_DIGEST_ITEM_COUNT)
    .map((item) => formatItem(context, recipient, item));
  const omittedCount = items.length - paragraphs.length;
  if (omittedCount > 0) {
    const url = getAppUrl(context, 'activity');
    paragraphs.push(t('notifications.mail.more', { count: omittedCount, url }));
  }
  const subject = t('notifications.mail.digestSubject', { count: items.length });
  return buildMail(context, recipient, subject, paragraphs);
}
