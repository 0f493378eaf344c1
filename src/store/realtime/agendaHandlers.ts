import { AGENDA_KINDS } from '@quadside/rules/agenda/types';
import type { Post } from '@quadside/rules/posts/types';
import type { UnknownAction } from '@reduxjs/toolkit';
import { agendaApi } from '../api/agendaApi';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function invalidateAgenda(): UnknownAction {
  return agendaApi.util.invalidateTags(['Agenda']);
}

/** The event lacks the viewer's state and extension, so the cached item cannot be patched. */
function receivePostChange({ post }: { post: Post }): RealtimeThunk {
  return (dispatch) => {
    if (AGENDA_KINDS.some((kind) => kind === post.kind)) dispatch(invalidateAgenda());
  };
}

export const agendaHandlers: RealtimeHandlers = {
  'post:created': receivePostChange,
  'post:updated': receivePostChange,
  'post:removed': receivePostChange,
  'ownAnswer:changed': invalidateAgenda,
  'extension:decided': invalidateAgenda,
  'rsvp:changed': invalidateAgenda,
  'survey:voted': invalidateAgenda,
  'membership:changed': invalidateAgenda,
  'forum:archive': invalidateAgenda,
};
