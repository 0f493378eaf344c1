import type { UserRole } from '@quadside/rules/accounts/types';
import { canModerate, canSeeMemberEmails } from '@quadside/rules/forums/permissions';
import type {
  CurrentStatus,
  Forum,
  ForumSummary,
  Member,
  MembershipRights,
} from '@quadside/rules/forums/types';
import { isAnonymityAllowed } from '@quadside/rules/questions/permissions';
import type { Context } from '../context';
import { presentMentionsAsText } from './mentions';
import { presentUserSummary, type UserSummaryRow } from './users';

export interface ForumRow extends Omit<Forum, 'membership'>, MembershipRights {
  lastReadSequence: number;
  muted: boolean;
}

export interface MemberRow extends UserSummaryRow, MembershipRights {
  forumId: string;
  userRole: UserRole;
  email: string;
  status: CurrentStatus;
  joinedAt: Date;
}

export function presentForumSummary(row: ForumSummary): ForumSummary {
  const { id, type, name, description, courseCode, visibility, memberCount } = row;
  return { id, type, name, description, courseCode, visibility, memberCount };
}

export function presentForum(context: Context, row: ForumRow): Forum {
  const { role, teaches, lastReadSequence, muted } = row;
  const membership = { role, teaches, lastReadSequence, muted };
  return {
    ...presentForumSummary(row),
    joinCode: row.joinCode,
    ownerId: row.ownerId,
    createdAt: row.createdAt,
    archivedAt: row.archivedAt,
    allowsAnonymous: isAnonymityAllowed(row),
    membership,
    lastPostSequence: row.lastPostSequence,
    unreadCount: row.unreadCount,
    latestPostPreview:
      row.latestPostPreview && presentMentionsAsText(context, row.latestPostPreview),
    requestCount: canModerate(membership) ? row.requestCount : 0,
    reportCount: row.reportCount,
    newLecturerCount: row.newLecturerCount,
  };
}

export function presentMember(
  context: Context,
  viewerMembership: MembershipRights,
  row: MemberRow,
): Member {
  return {
    forumId: row.forumId,
    userId: row.id,
    user: presentUserSummary(context, row),
    userRole: row.userRole,
    ...(canSeeMemberEmails(viewerMembership) && { email: row.email }),
    status: row.status,
    role: row.role,
    teaches: row.teaches,
    joinedAt: row.joinedAt.toISOString(),
  };
}
