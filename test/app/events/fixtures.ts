import type { ForumEvent } from '@quadside/rules/events/types';
import { POST } from '../posts/support';

// These timestamps have no offset, so they are local times in any time zone.
export function toTimestamp(localTime: string) {
  return new Date(`2099-01-13T${localTime}`).toISOString();
}

export function buildEventPost(overrides: Partial<ForumEvent> = {}) {
  const event = {
    title: 'Graphs study group',
    startsAt: toTimestamp('17:00'),
    endsAt: toTimestamp('19:00'),
    location: 'Library 3.02',
    goingCount: 14,
    going: null,
    ...overrides,
  };
  return { ...POST, kind: 'event' as const, event };
}
