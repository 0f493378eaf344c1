import {
  ACTIVITY_CATEGORIES,
  type Activity,
  type ActivityKind,
} from '@quadside/rules/activity/types';
import { getStudentDeadline, type Participation } from '@quadside/rules/assignments/permissions';
import type { Language } from '@quadside/rules/common/languages';
import { truncateLine } from '@quadside/rules/common/truncateLine';
import { flattenMarkup } from '@quadside/rules/markup/syntax';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import { presentAuthor, type AuthorRow } from './authors';
import { presentAssignmentTitle } from './gradebook';
import { presentMentionsAsText } from './mentions';
import { formatLocalTime, formatLocalTimeRange, type TimeReader } from './timestamps';

export interface ActivityTarget {
  id: string;
  kind: ActivityKind;
  forumId: string;
  postId: string | null;
}

export interface ActivityRow extends ActivityTarget {
  userId: string;
  language: Language;
  timeZone: string;
  seen: boolean;
  commentId: string | null;
  createdAt: Date;
  forumName: string;
  actorName: string | null;
  postPreview: string | null;
  eventTimes: [Date, Date] | null;
  participation: Participation | null;
  /** The post or comment of a reply or a mention. */
  content: (AuthorRow & { body: string }) | null;
}

export function getActivityPath({ kind, forumId, postId }: ActivityTarget): string {
  switch (kind) {
    case 'joinRequest':
    case 'lecturerJoined':
      return `forums/${forumId}?tab=settings`;
    case 'joinApproved':
      return `forums/${forumId}`;
    case 'report':
      return `forums/${forumId}/reports`;
    case 'extensionRequest':
      return `posts/${postId}/extensions`;
    default:
      return `posts/${postId}`;
  }
}

type ActivityTimes = Pick<Activity, 'dueAt' | 'eventTimes'>;

function presentActivityTimes({ kind, participation, eventTimes }: ActivityRow): ActivityTimes {
  if (ACTIVITY_CATEGORIES[kind] !== 'deadlines') return { dueAt: null, eventTimes: null };
  return {
    dueAt: participation && getStudentDeadline(participation).toISOString(),
    eventTimes: eventTimes && {
      startsAt: eventTimes[0].toISOString(),
      endsAt: eventTimes[1].toISOString(),
    },
  };
}

function formatActivityTimes(
  reader: TimeReader,
  { dueAt, eventTimes }: ActivityTimes,
): string | undefined {
  if (dueAt) return formatLocalTime(reader, new Date(dueAt));
  if (!eventTimes) return undefined;
  return formatLocalTimeRange(reader, new Date(eventTimes.startsAt), new Date(eventTimes.endsAt));
}

/** A grade's text omits the score, because it also shows on a lock screen and in mail. */
export function presentActivity(context: Context, row: ActivityRow): Activity {
  const { id, kind, forumName, seen, content } = row;
  const t = getTranslator(context.language);
  const author = content && presentAuthor({ ...context, viewer: { id: row.userId } }, content);
  const times = presentActivityTimes(row);
  const values = {
    forumName,
    name: author?.name ?? row.actorName,
    title: presentAssignmentTitle(context, presentMentionsAsText(context, row.postPreview ?? '')),
    text: content && truncateLine(presentMentionsAsText(context, flattenMarkup(content.body))),
    time: formatActivityTimes({ language: context.language, timeZone: row.timeZone }, times),
  };
  return {
    id,
    kind,
    category: ACTIVITY_CATEGORIES[kind],
    title: t(`notifications.activity.${kind}.title`, values),
    body: t(`notifications.activity.${kind}.body`, values),
    path: getActivityPath(row),
    commentId: row.commentId,
    forumName,
    ...times,
    seen,
    createdAt: row.createdAt.toISOString(),
  };
}
