import type { Attendee, ForumEvent } from '@quadside/rules/events/types';
import type { Context } from '../context';
import { normalizeTimestamp } from './timestamps';
import { presentUserSummary, type UserSummaryRow } from './users';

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

export function presentAttendee(context: Context, row: AttendeeRow): Attendee {
  return { ...presentUserSummary(context, row), respondedAt: row.respondedAt.toISOString() };
}
