import type { ForumEvent } from '@quadside/rules/events/types';
import { patchPost } from '../api/postsApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

interface EventPatch extends Partial<ForumEvent> {
  forumId: string;
  postId: string;
}

function patchEvent({ forumId, postId, ...changes }: EventPatch): RealtimeThunk {
  return patchPost({ id: postId, forumId }, ({ event }) => {
    if (event) Object.assign(event, changes);
  });
}

export const rsvpHandlers: RealtimeHandlers = {
  'rsvp:count': patchEvent,
  'rsvp:changed': patchEvent,
};
