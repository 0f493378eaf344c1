import type { Attachment } from '@quadside/rules/files/types';
import type { Comment, Post, PostKind, PostKindParts } from '@quadside/rules/posts/types';
import type { Reply } from '@quadside/rules/questions/types';
import type { UserContext } from '../context';
import { presentAuthor, type AuthorRow } from './authors';
import { presentMentions } from './mentions';

/** The columns that posts and comments have in common. Both rows are also read as JSON. */
interface AuthoredRow extends AuthorRow {
  id: string;
  sequence: number;
  body: string;
  createdAt: string;
  editedAt: string | null;
}

export interface PostRow extends AuthoredRow {
  forumId: string;
  kind: PostKind;
  attachments: Attachment[] | null;
  commentCount: number;
  deleted: boolean;
  pinnedAt: string | null;
  locked: boolean;
  /** The result of the kind's own subquery. */
  kindRow: unknown;
}

export interface CommentRow extends AuthoredRow {
  postId: string;
  reply: Reply | null;
}

function presentAuthoredFields(context: UserContext, row: AuthoredRow): Omit<Comment, 'postId'> {
  return {
    id: row.id,
    sequence: row.sequence,
    author: presentAuthor(context, row),
    body: presentMentions(context, row.body),
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}

export function presentPost(context: UserContext, row: PostRow, parts?: PostKindParts): Post {
  return {
    ...presentAuthoredFields(context, row),
    forumId: row.forumId,
    kind: row.kind,
    attachments: row.attachments ?? [],
    commentCount: row.commentCount,
    deleted: row.deleted,
    pinnedAt: row.pinnedAt,
    locked: row.locked,
    ...parts,
  };
}

export function presentComment(context: UserContext, row: CommentRow): Comment {
  return {
    ...presentAuthoredFields(context, row),
    postId: row.postId,
    ...(row.reply && { reply: row.reply }),
  };
}
