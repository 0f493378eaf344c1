import type { AccessRow } from '../requests';
import { EVERYONE, refuseEveryone, SIGNED_IN } from '../roles';

const FEED_ENDPOINT = 'GET /calendar-feeds/:id/:signature/agenda.ics';

function parseFeedUrl(url: string) {
  const [id, signature] = url.split('/').slice(2);
  return { id, signature };
}

export const agendaRows: AccessRow[] = [
  ['GET /agenda', SIGNED_IN, () => ({})],
  ['GET /me/calendar-feed', SIGNED_IN, () => ({})],
  ['PUT /me/calendar-feed', SIGNED_IN, () => ({})],
  ['DELETE /me/calendar-feed', SIGNED_IN, () => ({})],
  [FEED_ENDPOINT, EVERYONE, (scene) => ({ params: parseFeedUrl(scene.formerMemberFeedUrl) })],
  [
    `${FEED_ENDPOINT} of a deleted account`,
    refuseEveryone(404),
    (scene) => ({ params: parseFeedUrl(scene.deletedFeedUrl) }),
  ],
  [
    `${FEED_ENDPOINT} with another feed’s signature`,
    refuseEveryone(404),
    (scene) => ({
      params: {
        id: parseFeedUrl(scene.formerMemberFeedUrl).id,
        signature: parseFeedUrl(scene.deletedFeedUrl).signature,
      },
    }),
  ],
];
