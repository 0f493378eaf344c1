import type { Comment, Post } from '../posts/types';

interface PostChange {
  post: Post;
  /** The forum's preview on Home after this change. */
  latestPostPreview: string | null;
}

/** Sent to the whole forum, so a `post` holds no member's own answer, vote or rights. */
export interface PostEvents {
  'post:created': { post: Post; forumName: string };
  'post:updated': PostChange;
  'post:removed': PostChange;
  'comment:created': {
    forumId: string;
    comment: Comment;
    commentCount: number;
  };
  'comment:updated': { comment: Comment };
  'comment:deleted': { forumId: string; postId: string; commentId: string; commentCount: number };
}
