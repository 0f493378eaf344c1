import type { Page } from '@quadside/rules/common/pagination';
import type { FeedFilter, Post } from '@quadside/rules/posts/types';
import { flattenPages, removePagedItem, replacePagedItem } from './pagination';

export interface FeedPage extends Page<Post> {
  /** Set on the first page while newer posts are held back. A refetch drops it with the page. */
  newestShownSequence?: number;
}

export interface Feed {
  pages: FeedPage[];
}

export function omitHeldBackPosts(feed: Feed): Feed {
  const [firstPage, ...otherPages] = feed.pages;
  const maxSequence = firstPage?.newestShownSequence;
  if (!firstPage || maxSequence === undefined) return feed;
  const items = firstPage.items.filter(({ sequence }) => sequence <= maxSequence);
  return { pages: [{ ...firstPage, items }, ...otherPages] };
}

function matchesFilter(post: Post, filter: FeedFilter): boolean {
  if (filter === 'unanswered') return post.question?.isAnswered === false;
  return filter === 'files'
    ? post.attachments.length > 0
    : filter === 'all' || filter === post.kind;
}

// The functions below mutate the Immer draft that `updateQueryData` provides.

/** Removal is final, so a response that predates it never restores a removed post. */
export function replaceFeedPost(feed: Feed, filter: FeedFilter, post: Post): void {
  const isRemoved = flattenPages(feed).some(({ id, deleted }) => id === post.id && deleted);
  if (isRemoved && !post.deleted) return;
  if (matchesFilter(post, filter)) replacePagedItem(feed, post);
  else removePagedItem(feed, ({ id }) => id === post.id);
}

/** Adds a post that the feed lacks. Unless the feed is empty it is held back, so that no row moves. */
export function addFeedPost(feed: Feed, filter: FeedFilter, post: Post): void {
  const [firstPage] = feed.pages;
  if (!firstPage || !matchesFilter(post, filter)) return;
  if (flattenPages(feed).some(({ id }) => id === post.id)) return;
  firstPage.newestShownSequence ??= firstPage.items[0]?.sequence;
  firstPage.items.push(post);
  firstPage.items.sort((first, second) => second.sequence - first.sequence);
}

export function revealHeldBackPosts({ pages: [firstPage] }: Feed): void {
  delete firstPage?.newestShownSequence;
}
