import { targetResource, type AccessRow, type BuildRequest } from '../requests';
import { HIDDEN, MEMBER_ROLES, refuseSignedIn, showOnlyTo, SIGNED_IN } from '../roles';
import type { Scene } from '../scene';

const PARTICIPANT = showOnlyTo('student');
const NO_SHARED_FORUM = { ...HIDDEN, removed: 403 };

const message = { text: 'See you at the lab' };

function targetConversation(conversationName: keyof Scene, fields: object): BuildRequest {
  return (scene) => ({ body: { conversationId: scene[conversationName].id, ...fields } });
}

export const messageRows: AccessRow[] = [
  ['GET /contacts', SIGNED_IN, () => ({})],
  ['GET /conversations', SIGNED_IN, () => ({})],
  ['GET /conversations/unread', SIGNED_IN, () => ({})],
  // `removed` gets the existing conversation, which stays readable.
  [
    'POST /conversations',
    refuseSignedIn(403, ...MEMBER_ROLES, 'removed'),
    ({ classmate }) => ({ body: { userId: classmate.id } }),
  ],
  [
    'POST /conversations with an applicant',
    refuseSignedIn(403),
    ({ applicant }) => ({ body: { userId: applicant.id } }),
  ],
  [
    'POST /conversations with a former member',
    refuseSignedIn(403),
    ({ founder }) => ({ body: { userId: founder.id } }),
  ],
  ['GET /conversations/:id', PARTICIPANT, targetResource('conversation')],
  ['PUT /conversations/:id/read', PARTICIPANT, targetResource('conversation', { sequence: 1 })],
  ['GET /conversations/:id/messages', PARTICIPANT, targetResource('conversation')],
  ['POST /conversations/:id/messages', PARTICIPANT, targetResource('conversation', message)],
  [
    'GET /conversations/:id/changes',
    PARTICIPANT,
    ({ conversation }) => ({ params: { id: conversation.id }, query: { after: '0' } }),
  ],
  ['DELETE /messages/:id', PARTICIPANT, targetResource('sentMessage')],
  [
    'DELETE /messages/:id as its recipient',
    { ...HIDDEN, student: 403 },
    targetResource('receivedMessage'),
  ],
  ['SOCKET message:send', PARTICIPANT, targetConversation('conversation', message)],
  ['SOCKET conversation:read', PARTICIPANT, targetConversation('conversation', { sequence: 1 })],

  [
    'GET /conversations/:id/messages with no shared forum',
    showOnlyTo('removed'),
    targetResource('formerConversation'),
  ],
  [
    'POST /conversations/:id/messages with no shared forum',
    NO_SHARED_FORUM,
    targetResource('formerConversation', message),
  ],
  [
    'SOCKET message:send with no shared forum',
    NO_SHARED_FORUM,
    targetConversation('formerConversation', message),
  ],
];
