import type { NewPost, PostChanges } from '@quadside/rules/posts/schemas';
import type { PostAccess } from '../../access/posts';
import type { UserContext } from '../../context';

/** How a kind stores its own data. Each write runs in the post's transaction, with its row locked. */
export interface PostKindActions {
  insert(context: UserContext, access: PostAccess, input: NewPost): Promise<void>;
  /** Called only when `changes` has the part that is named after this kind. */
  update(context: UserContext, access: PostAccess, changes: PostChanges): Promise<void>;
  /** Erases what a removed post must no longer hold. */
  remove(context: UserContext, access: PostAccess): Promise<void>;
  /** Whether a member other than the author may change the kind's part. By default none may. */
  canManage?(access: PostAccess): boolean;
}
