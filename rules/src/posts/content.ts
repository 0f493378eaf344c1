import { truncateLine } from '../common/truncateLine';
import { flattenMarkup } from '../markup/syntax';
import { flattenMentions } from '../mentions/format';
import type { Post, PostKind } from './types';

const MAX_PREVIEW_LENGTH = 120;

/** An info post or a question needs text or a file. Other kinds have their own required fields. */
export function hasRequiredContent(kind: PostKind, body: string, hasAttachments: boolean): boolean {
  return (kind !== 'info' && kind !== 'question') || hasAttachments || body.trim() !== '';
}

export function hasRequiredAttachments(kind: PostKind, hasAttachments: boolean): boolean {
  return kind !== 'media' || hasAttachments;
}

export function getPostTitle(post: Post): string | undefined {
  return post.event?.title ?? post.survey?.question ?? post.assignment?.title;
}

/** Returns one line: the title, or else the start of the body, or else the first file name. */
export function getPostPreview(post: Post): string {
  const text =
    getPostTitle(post) ||
    flattenMentions(flattenMarkup(post.body)).trim() ||
    (post.attachments[0]?.fileName ?? '');
  return truncateLine(text, MAX_PREVIEW_LENGTH);
}
