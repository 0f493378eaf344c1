import type { PostKindParts } from '@quadside/rules/posts/types';
import type { UserContext } from '../../context';
import type { PostRow } from '../../presenters/posts';

/** How a kind adds its own data to the statement that reads posts. */
export interface PostKindQuery<KindRow = unknown> {
  /**
   * A SELECT of one `json` value, run only for posts of this kind, removed ones included. It may
   * refer to `posts`, to `viewer_membership`, and to the viewer's id as `$1`.
   */
  sql: string;
  present(context: UserContext, kindRow: KindRow, post: PostRow): PostKindParts;
}
