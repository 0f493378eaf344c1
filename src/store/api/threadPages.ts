import type { Comment } from '@quadside/rules/posts/types';
import { getListRank } from '@quadside/rules/questions/order';
import { flattenPages, removePagedItem, type PagedData } from './pagination';

/** The server's order: endorsed replies, the accepted reply, then the rest, each oldest first. */
function compareComments(first: Comment, second: Comment): number {
  return getListRank(first.reply) - getListRank(second.reply) || first.sequence - second.sequence;
}

export function findComment(thread: PagedData<Comment>, commentId: string): Comment | undefined {
  return flattenPages(thread).find(({ id }) => id === commentId);
}

// The functions below mutate the Immer draft that `updateQueryData` provides.

/** Moves `comment` to its position, or drops it if that is on a page that has not been loaded. */
function positionComment(thread: PagedData<Comment>, comment: Comment): void {
  const page = thread.pages.find(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some((item) => compareComments(comment, item) <= 0),
  );
  removePagedItem(thread, ({ id }) => id === comment.id);
  page?.items.push(comment);
  page?.items.sort(compareComments);
}

export function addThreadComment(thread: PagedData<Comment>, comment: Comment): void {
  if (!findComment(thread, comment.id)) positionComment(thread, comment);
}

/** An approved reply is added even if it is not cached, since it may rise from a later page. */
export function replaceThreadComment(thread: PagedData<Comment>, comment: Comment): void {
  const { accepted, endorsed } = comment.reply ?? {};
  const previous = flattenPages(thread).find(({ reply }) => reply?.accepted);
  if (accepted && previous?.reply) {
    positionComment(thread, { ...previous, reply: { ...previous.reply, accepted: false } });
  }
  if (accepted || endorsed || findComment(thread, comment.id)) positionComment(thread, comment);
}
