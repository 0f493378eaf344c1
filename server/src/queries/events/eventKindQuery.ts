import type { ForumEvent } from '@quadside/rules/events/types';
import { presentEvent } from '../../presenters/events';
import type { PostKindQuery } from '../posts/postKindQuery';

/** The row is null for a removed post. */
export const eventKindQuery: PostKindQuery<ForumEvent | null> = {
  sql: `
    SELECT json_build_object(
      'title', events.title,
      'startsAt', events.starts_at,
      'endsAt', events.ends_at,
      'location', events.location,
      'goingCount', events.going_count,
      'going', (SELECT going FROM rsvps WHERE rsvps.post_id = posts.id AND rsvps.user_id = $1))
    FROM events WHERE events.post_id = posts.id`,
  present: (_context, row) => (row ? { event: presentEvent(row) } : {}),
};
