import { expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { getEndpoint, sendSampleRequest, type AccessRow } from './requests';
import { MEMBER_ROLES, ROLES } from './roles';
import { accessRows } from './rows';
import { createScene } from './scene';
import { SNAPSHOT_SERVER_OPTIONS, takeSnapshot } from './snapshot';

// Every write that is not named here must be refused, so a new endpoint is covered by default.
const NON_CLASS_ENDPOINT_PATTERN =
  /^(POST \/forums$|SOCKET (message|conversation):|\w+ \/(auth|me|activity|unsubscribe|attachments|formulas|blocks|conversations|messages)(\/|$))/;
const ALLOWED_ENDPOINTS = [
  'PUT /forums/:id/archive',
  'DELETE /forums/:id/archive',
  'DELETE /forums/:id/members/:userId',
  'DELETE /forums/:id/invitation',
  'PUT /forums/:id/read',
  'PUT /forums/:id/mute',
  'DELETE /forums/:id/mute',
  'POST /forums/:id/gradebook.csv/link',
  'POST /forums/:id/gradebook.xlsx/link',
  'POST /forums/:id/gradebook/fill-in',
  'POST /forums/:id/gradebook/fill-in/preview',
  'POST /posts/:id/answers.zip/link',
];

const server = await setUpTestServer(SNAPSHOT_SERVER_OPTIONS);
const scene = await createScene(server);
await server.db.models.Forum.update({ archivedAt: new Date() }, { where: { type: 'class' } });
const snapshot = await takeSnapshot(server);

/** Sends the row's request as each role that may send it in a class that is not archived. */
async function sendAsAllowedRoles([title, expected, buildRequest]: AccessRow) {
  const results = [];
  for (const role of ROLES.filter((candidate) => expected[candidate] === 'allowed')) {
    const request = buildRequest(scene, scene[role]);
    const response = await sendSampleRequest(server, scene[role], title, request);
    const state = await snapshot.readState();
    await snapshot.restoreState(state);
    results.push({ role, response, state });
  }
  return results;
}

for (const row of accessRows) {
  const [title, expected] = row;
  const endpoint = getEndpoint(title);
  if (!Object.values(expected).includes('allowed')) continue;
  if (NON_CLASS_ENDPOINT_PATTERN.test(endpoint) || title.includes('public forum')) continue;

  if (endpoint.startsWith('GET') || ALLOWED_ENDPOINTS.includes(endpoint)) {
    test(`an archived class still allows ${title}`, async () => {
      for (const { role, response } of await sendAsAllowedRoles(row)) {
        expect(response.status, role).toBeLessThan(300);
      }
    });
  } else {
    test(`an archived class refuses ${title}, with no effect`, async () => {
      for (const { role, response, state } of await sendAsAllowedRoles(row)) {
        const isRepeatedJoin = endpoint === 'POST /memberships' && MEMBER_ROLES.includes(role);
        if (!isRepeatedJoin) expect(response.body.error?.code, role).toBe('classArchived');
        expect(state, role).toEqual(snapshot.state);
      }
    });
  }
}
