import { buildEventInput } from '../../../support/events';
import { targetResource, type AccessRow } from '../requests';
import { allowOnly, MEMBERS } from '../roles';

const changes = { event: { location: 'Library 1.10' } };

export const eventRows: AccessRow[] = [
  ['POST /forums/:id/posts for an event', MEMBERS, targetResource('forum', buildEventInput())],
  ['PATCH /posts/:id of an event', allowOnly('student'), targetResource('eventPost', changes)],
  ['PUT /posts/:id/rsvp', MEMBERS, targetResource('eventPost', { going: true })],
  ['GET /posts/:id/attendees', MEMBERS, targetResource('eventPost')],
];
