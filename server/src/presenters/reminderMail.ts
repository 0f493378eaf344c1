import {
  getStudentDeadline,
  hasDeadlinePassed,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Mail } from '../services/mailer';
import { formatLocalTime, type TimeReader } from './timestamps';

export interface ReminderRecipient extends TimeReader {
  id: string;
  email: string;
  title: string;
  forumName: string;
  participation: Participation;
}

export function presentReminderMail(
  { now, settings }: Context,
  postId: string,
  { email, language, timeZone, title, forumName, participation }: ReminderRecipient,
): Mail {
  const t = getTranslator(language);
  const state = hasDeadlinePassed(participation, now) ? 'late' : 'open';
  return {
    to: email,
    subject: t('grading.reminderMail.subject', { title }),
    text: t(`grading.reminderMail.${state}`, {
      title,
      forumName,
      deadline: formatLocalTime({ language, timeZone }, getStudentDeadline(participation)),
      url: new URL(`/app/posts/${postId}`, settings.PUBLIC_URL).href,
    }),
  };
}
