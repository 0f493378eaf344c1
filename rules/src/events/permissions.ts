import type { ForumEvent } from './types';

type EventTimes = Pick<ForumEvent, 'startsAt' | 'endsAt'>;

export function getEventState(event: EventTimes, now: Date): 'upcoming' | 'ongoing' | 'ended' {
  if (now < new Date(event.startsAt)) return 'upcoming';
  return now < new Date(event.endsAt) ? 'ongoing' : 'ended';
}

export function canRespondToEvent(event: EventTimes, now: Date): boolean {
  return getEventState(event, now) !== 'ended';
}
