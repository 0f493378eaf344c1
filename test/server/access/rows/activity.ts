import type { AccessRow, BuildRequest } from '../requests';
import { EVERYONE, refuseEveryone, SIGNED_IN } from '../roles';

function buildUnsubscribeRequest(userName: 'founder' | 'student'): BuildRequest {
  return (scene) => ({
    params: { id: scene[userName].id },
    query: Object.fromEntries(new URL(scene.founderUnsubscribeUrl).searchParams),
  });
}

export const activityRows: AccessRow[] = [
  ['GET /activity', SIGNED_IN, () => ({})],
  ['GET /activity/unseen', SIGNED_IN, () => ({})],
  [
    'PUT /activity/seen',
    SIGNED_IN,
    ({ post }) => ({ body: { ids: [post.id], until: post.createdAt } }),
  ],
  ['GET /notifications', SIGNED_IN, () => ({ query: { after: '2020-01-01T00:00:00Z' } })],
  ['PUT /me/time-zone', SIGNED_IN, () => ({ body: { timeZone: 'Europe/Berlin' } })],
  ['PUT /me/language', SIGNED_IN, () => ({ body: { language: 'en' } })],
  ['GET /unsubscribe/:id', EVERYONE, buildUnsubscribeRequest('founder')],
  ['POST /unsubscribe/:id', EVERYONE, buildUnsubscribeRequest('founder')],
  [
    'POST /unsubscribe/:id with another account’s signature',
    refuseEveryone(403),
    buildUnsubscribeRequest('student'),
  ],
];
