import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { allSocketEvents } from '../../../server/src/realtime/socketEvents';
import { allRoutes } from '../../../server/src/routes';
import { removeMember } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';
import { createListeners } from './listeners';
import { getEndpoint, sendSampleRequest, type AccessRow } from './requests';
import { NON_MEMBER_ROLES, ROLES, SIGNED_IN_ROLES, type Role } from './roles';
import { accessRows } from './rows';
import { createScene } from './scene';
import { findSecrets, listSecrets } from './secrets';
import { SNAPSHOT_SERVER_OPTIONS, takeSnapshot } from './snapshot';

const server = await setUpTestServer(SNAPSHOT_SERVER_OPTIONS);
const scene = await createScene(server);
const secrets = listSecrets(scene);
const snapshot = await takeSnapshot(server);
const listeners = createListeners(server, scene);
await listeners.connectSockets();

// The scene's signed link expires after five minutes.
const sceneTime = new Date();
beforeEach(() => server.clock.freezeAt(sceneTime));

function sendAs(role: Role, [title, , buildRequest]: AccessRow) {
  return sendSampleRequest(server, scene[role], title, buildRequest(scene, scene[role]));
}

/** Returns what is stored and what was emitted, and then restores the scene. */
async function collectEffects() {
  const state = await snapshot.readState();
  const events = await listeners.takeEvents();
  await snapshot.restoreState(state);
  await listeners.connectSockets();
  return { state, events };
}

async function observeCalls(roles: Role[], row: AccessRow) {
  const responses = await Promise.all(roles.map((role) => sendAs(role, row)));
  return { responses, ...(await collectEffects()) };
}

function listEntitlements(role: Role) {
  return Object.keys(secrets).filter((name) => secrets[name][0].includes(role));
}

function findLeaks(role: Role, payload: unknown, grantedSecrets: string[] = []) {
  const entitlements = [...listEntitlements(role), ...grantedSecrets];
  return findSecrets(secrets, payload).filter((name) => !entitlements.includes(name));
}

test('every route and socket event has a row that some role is allowed', () => {
  const endpoints = [
    ...allRoutes.map(({ method, path }) => `${method.toUpperCase()} ${path}`),
    ...allSocketEvents.map(({ name }) => `SOCKET ${name}`),
  ];
  const coveredEndpoints = accessRows
    .filter(([, expected]) => Object.values(expected).includes('allowed'))
    .map(([title]) => getEndpoint(title));

  expect(new Set(coveredEndpoints)).toEqual(new Set(endpoints));
});

// A marker that matched nothing would make the leak checks below pass vacuously.
test.each(SIGNED_IN_ROLES)('%s can read exactly the secrets meant for that role', async (role) => {
  const readRows = accessRows.filter(
    ([title, expected, , ...grantedSecrets]) =>
      title.startsWith('GET') && expected[role] === 'allowed' && grantedSecrets.length === 0,
  );
  const responses = await Promise.all(readRows.map((row) => sendAs(role, row)));
  await snapshot.restoreState();

  expect(findSecrets(secrets, responses)).toEqual(listEntitlements(role));
});

test('a socket that was open before its member’s removal receives nothing after it', async () => {
  const removedClient = await connectSocket(server, scene.student);
  const memberClient = await connectSocket(server, scene.classmate);
  onTestFinished(async () => {
    removedClient.close();
    memberClient.close();
    await collectEffects();
  });
  await removeMember(scene.teacher, scene.forum, scene.student);
  const snapshotAfterRemoval = await takeSnapshot(server);

  for (const row of accessRows) {
    const [title, expected] = row;
    if (title.startsWith('GET') || expected.teacher !== 'allowed') continue;
    await sendAs('teacher', row);
    await snapshotAfterRemoval.restoreState();
  }

  expect(await memberClient.collectEvents()).not.toEqual([]);
  expect(await removedClient.collectEvents()).toMatchObject([
    { name: 'membership:changed', payload: { status: 'removed' } },
  ]);
});

for (const row of accessRows) {
  const [title, expected, , ...grantedSecrets] = row;
  const allowedRoles = ROLES.filter((role) => expected[role] === 'allowed');
  const refusedRoles = ROLES.filter((role) => expected[role] !== 'allowed');

  describe(title, () => {
    test.each(allowedRoles)('allows %s, and leaks nothing to anyone', async (caller) => {
      const {
        responses: [response],
        events,
      } = await observeCalls([caller], row);

      expect(response.status, JSON.stringify(response.body.error)).toBeLessThan(300);
      expect(findLeaks(caller, response, grantedSecrets)).toEqual([]);
      for (const { role, name, payload } of events) {
        const description = `${name} sent to ${role}`;
        const isCaller = role === caller;
        expect(findLeaks(role, payload, isCaller ? grantedSecrets : []), description).toEqual([]);
        if (!isCaller) expect(NON_MEMBER_ROLES, description).not.toContain(role);
      }
    });

    if (refusedRoles.length === 0) return;

    test(`refuses ${refusedRoles.join(', ')}, with no effect`, async () => {
      const { responses, state, events } = await observeCalls(refusedRoles, row);

      refusedRoles.forEach((role, index) => {
        expect.soft(responses[index].status, role).toBe(expected[role]);
        expect.soft(findLeaks(role, responses[index]), role).toEqual([]);
      });
      expect(state).toEqual(snapshot.state);
      expect(events).toEqual([]);
    });
  });
}
