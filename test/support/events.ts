import { addDuration, HOUR_MS } from '@quadside/rules/common/durations';
import { requireSuccess } from './apiClient';
import { createPost } from './posts';
import type { TestUser } from './users';

type TestPost = { id: string };

/** Returns the times of a two-hour event that starts in `hourCount` hours. */
export function buildEventTimes(hourCount: number) {
  const start = addDuration(new Date(), hourCount * HOUR_MS);
  return { startsAt: start.toISOString(), endsAt: addDuration(start, 2 * HOUR_MS).toISOString() };
}

export function buildEventInput(fields = {}) {
  const defaults = { title: 'Graphs study group', location: 'Library 3.02' };
  return { kind: 'event', event: { ...defaults, ...buildEventTimes(72), ...fields } };
}

/** Creates an event that starts in three days, and returns its post. */
export function createEvent(author: TestUser, forum: { id: string }, fields = {}) {
  const body = 'Study group before the midterm, all welcome.';
  return createPost(author, forum, { body, ...buildEventInput(fields) });
}

export async function getEvent(member: TestUser, post: TestPost) {
  const { event } = await requireSuccess(member.get(`/posts/${post.id}`));
  return event;
}

export function updateEvent(author: TestUser, post: TestPost, event: object) {
  return requireSuccess(author.patch(`/posts/${post.id}`, { event }));
}

export function setRsvp(member: TestUser, post: TestPost, going: boolean) {
  return requireSuccess(member.put(`/posts/${post.id}/rsvp`, { going }));
}
