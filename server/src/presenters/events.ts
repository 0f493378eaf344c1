import type { Attendee, ForumEvent, UpcomingEvent } from '@quadside/rules/events/types';
import type { Context } from '../context';
import { normalizeTimestamp } from './timestamps';
import { presentUserSummary, type UserSummaryRow } from './users';

export interface UpcomingEventRow extends Omit<UpcomingEvent, 'startsAt' | 'endsAt'> {
  startsAt: Date;
  endsAt: Date;
}

export interface AttendeeRow extends UserSummaryRow {
  respondedAt: Date;
}

export function presentEvent(row: ForumEvent): ForumEvent {
  return {
    ...row,
    startsAt: normalizeTimestamp(row.startsAt),
    endsAt: normalizeTimestamp(row.endsAt),
  };
}

export function presentUpcomingEvent(row: UpcomingEventRow): UpcomingEvent {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

export function presentAttendee(context: Context, row: AttendeeRow): Attendee {
  return { ...presentUserSummary(context, row), respondedAt: row.respondedAt.toISOString() };
}
