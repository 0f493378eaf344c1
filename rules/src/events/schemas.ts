import { isTimestamp } from '../common/formats';
import { MAX_LENGTH } from '../common/limits';
import {
  createBooleanSchema,
  createMessage,
  createObjectSchema,
  createTextSchema,
  createTimestampSchema,
} from '../common/schemas';

/** Passes if either time is absent or malformed, which that field's own tests report. */
function isChronological(startsAt: unknown, endsAt: unknown): boolean {
  return !isTimestamp(startsAt) || !isTimestamp(endsAt) || new Date(startsAt) < new Date(endsAt);
}

/** The `event` part of a new post. */
export const newEventSchema = createObjectSchema({
  title: createTextSchema(1, MAX_LENGTH.title),
  startsAt: createTimestampSchema(),
  endsAt: createTimestampSchema().test(
    'afterStart',
    createMessage('endNotAfterStart'),
    (endsAt, { parent }) => isChronological(parent.startsAt, endsAt),
  ),
  location: createTextSchema(0, MAX_LENGTH.eventLocation).optional(),
});

/** The `event` part of an edit. */
export const eventChangesSchema = newEventSchema.partial();

export const rsvpSchema = createObjectSchema({ going: createBooleanSchema() });
