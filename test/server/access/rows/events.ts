import { buildEventInput } from '../../../support/events';
import { target, type AccessRow } from '../requests';
import { allowOnly, MEMBERS } from '../roles';

const changes = { event: { location: 'Library 1.10' } };

export const eventRows: AccessRow[] = [
  ['POST /forums/:id/posts for an event', MEMBERS, target('forum', buildEventInput())],
  ['PATCH /posts/:id of an event', allowOnly('student'), target('eventPost', changes)],
  ['PUT /posts/:id/rsvp', MEMBERS, target('eventPost', { going: true })],
  ['GET /posts/:id/attendees', MEMBERS, target('eventPost')],
];
