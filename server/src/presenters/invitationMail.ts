import type { Context } from '../context';
import type { UserRecord } from '../db/models/accounts';
import { getTranslator } from '../localization/translator';
import type { Mail } from '../services/mailer';

export interface InvitationMailRow {
  email: string;
  forumName: string;
}

/** The mail holds no token or join code, so forwarding it admits nobody. */
export function presentInvitationMail(
  { settings }: Context,
  inviter: UserRecord,
  { email, forumName }: InvitationMailRow,
): Mail {
  const t = getTranslator(inviter.language);
  const values = { email, forumName, teacherName: inviter.name, url: settings.PUBLIC_URL };
  return {
    to: email,
    subject: t('roster.invitationMail.subject', values),
    text: t('roster.invitationMail.text', values),
  };
}
