import { CODE_LIFETIME_MINUTES } from '@quadside/rules/accounts/codes';
import type { VerificationPurpose } from '@quadside/rules/accounts/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Mail } from '../services/mailer';

// Anyone can have these mails sent to any address, so they include none of the requester's text.

type MailContent = Omit<Mail, 'to'>;

export function presentCodeMail(
  { language }: Context,
  purpose: VerificationPurpose,
  code: string,
): MailContent {
  const t = getTranslator(language);
  return {
    subject: t(`accounts.codeMail.${purpose}.subject`, { code }),
    text: t(`accounts.codeMail.${purpose}.text`, { code, minutes: CODE_LIFETIME_MINUTES }),
  };
}

/** Tells the owner of an address why no code was sent. */
export function presentNoticeMail(
  { language, settings }: Context,
  purpose: VerificationPurpose,
): MailContent {
  const t = getTranslator(language);
  return {
    subject: t(`accounts.noticeMail.${purpose}.subject`),
    text: t(`accounts.noticeMail.${purpose}.text`, { url: settings.PUBLIC_URL }),
  };
}
