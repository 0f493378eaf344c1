import { invitationsApi } from '../api/invitationsApi';
import type { RealtimeHandlers } from './types';

export const rosterHandlers: RealtimeHandlers = {
  'invitation:changed': () => invitationsApi.util.invalidateTags(['Invitations']),
  'membership:changed': () => invitationsApi.util.invalidateTags(['Invitations']),
};
