import type { Post, PostKindParts } from '@quadside/rules/posts/types';

export function mergeEvent(cached: Post, { event }: Post): PostKindParts {
  return event ? { event: { ...event, going: cached.event?.going ?? null } } : {};
}
