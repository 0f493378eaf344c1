import type { UserSummary } from '../accounts/types';
import type { Assignment } from '../assignments/types';
import type { Page } from '../common/pagination';
import type { ForumEvent } from '../events/types';
import type { Attachment } from '../files/types';
import type { Question, Reply } from '../questions/types';
import type { Survey } from '../surveys/types';

const FILTERABLE_KINDS = ['info', 'event', 'survey', 'assignment'] as const;

export const POST_KINDS = [...FILTERABLE_KINDS, 'question', 'media'] as const;
export type PostKind = (typeof POST_KINDS)[number];

/** `files` selects the posts of every kind that have attachments, which every media post does. */
export const FEED_FILTERS = [
  'all',
  ...FILTERABLE_KINDS,
  'files',
  'question',
  'unanswered',
] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

export interface Author extends Omit<UserSummary, 'id'> {
  /** Null if the author is anonymous to the viewer. */
  id: string | null;
  /** Present if only the author and the teachers are told who this is. */
  anonymous?: true;
  /** Whether the author currently teaches the class that the post belongs to. */
  teaches: boolean;
}

/** The data particular to a post's kind, under the name of that kind. */
export interface PostKindParts {
  event?: ForumEvent;
  survey?: Survey;
  assignment?: Assignment;
  question?: Question;
}

export interface Post extends PostKindParts {
  id: string;
  forumId: string;
  /** Numbers the posts of a forum from 1, in the order of their creation. */
  sequence: number;
  kind: PostKind;
  author: Author;
  body: string;
  attachments: Attachment[];
  commentCount: number;
  createdAt: string;
  editedAt: string | null;
  /** A removed post has no body, attachments or comments. */
  deleted: boolean;
  pinnedAt: string | null;
  /** While true, nobody can add or edit a comment. */
  locked: boolean;
}

export interface Comment {
  id: string;
  postId: string;
  /** Present if the post is a question. */
  reply?: Reply;
  /** Increases with each comment on the post. */
  sequence: number;
  author: Author;
  body: string;
  createdAt: string;
  editedAt: string | null;
}

/** A page of comments together with their post. */
export interface CommentPageWithPost extends Page<Comment> {
  post: Post;
}
