import { RequestError } from '../errors';
import type { PostAccess } from './posts';

export function assertLiveQuestion(post: PostAccess['post']): void {
  if (post.deleted) throw new RequestError(409, 'postRemoved');
  if (post.kind !== 'question') throw new RequestError(409, 'notQuestion');
}
