import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { SAMPLE_PDF } from '../../support/files';
import { selectCount } from '../../support/testSize';
import { waitUntil } from '../../support/waitUntil';
import { getEndpoint, type AccessRow } from '../access/requests';
import { ROLES } from '../access/roles';
import { accessRows } from '../access/rows';
import { createScene } from '../access/scene';
import { SNAPSHOT_SERVER_OPTIONS, takeSnapshot } from '../access/snapshot';
import { setUpTestServer } from '../setUpTestServer';
import { inputEndpoints, multipartEndpoints, pagedEndpoints } from './endpoints';
import { applyMutation, createMutationsArbitrary, listFields } from './mutations';
import { sendRawRequest, type RawRequest } from './transport';
import { abortUpload, createUploadArbitrary, encodeUpload, listStagedUploads } from './uploads';
import { FORGED_CURSORS } from './values';

// For a deeper search, set these variables and run vitest with --testTimeout=0.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.FUZZ_RUN_MULTIPLIER ?? 1);
const RUNS_PER_FIELD = selectCount({ reduced: 1, full: 3 });

/** An accepted value must not break the lists that other people load. */
const SHARED_LISTS = ['GET /forums', 'GET /forums/:id/posts', 'GET /forums/:id/members'];

const server = await setUpTestServer(SNAPSHOT_SERVER_OPTIONS);
const scene = await createScene(server);
const snapshot = await takeSnapshot(server);
const sceneIds = Object.values(scene).flatMap((resource) => resource.id ?? []);

afterEach(() => snapshot.restoreState());

function assertProperty<Values>(property: fc.IAsyncProperty<Values>, runCount: number) {
  // Bias towards small values would favour the first fields of each schema.
  return fc.assert(property, { seed: SEED, numRuns: runCount * RUN_MULTIPLIER, unbiased: true });
}

/** Returns the row's valid request as a role that may send it, or nothing if there is none. */
function buildValidRequests([title, expected, buildRequest]: AccessRow): RawRequest[] {
  const role = ROLES.findLast((candidate) => expected[candidate] === 'allowed');
  if (!role) return [];
  return [
    {
      endpointName: getEndpoint(title),
      token: scene[role].token,
      ...buildRequest(scene, scene[role]),
    },
  ];
}

function listValidRequests(endpointName: string) {
  return accessRows
    .filter(([title]) => getEndpoint(title) === endpointName)
    .flatMap(buildValidRequests);
}

/** By design, a wrong code counts as an attempt, and a refused grade as a read of the answer. */
function omitRefusalRecords({ rowsByTable, filePaths }: typeof snapshot.state) {
  const verifications = rowsByTable.verifications.map((row) => ({
    ...row,
    attempt_count: undefined,
  }));
  return {
    rowsByTable: {
      ...rowsByTable,
      verifications: new Set(verifications),
      answer_readers: undefined,
    },
    filePaths,
  };
}

async function expectNoServerError(request: RawRequest) {
  const { status, error } = await sendRawRequest(server, request);
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  return status;
}

async function expectSharedListsToLoad() {
  const responses = await Promise.all(
    SHARED_LISTS.map((name) => sendRawRequest(server, listValidRequests(name)[0])),
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
}

async function expectAtomicWrite(request: RawRequest) {
  let state;
  try {
    const status = await expectNoServerError(request);
    if (status < 400) await expectSharedListsToLoad();
    state = await snapshot.readState();
    if (status >= 400)
      deepStrictEqual(omitRefusalRecords(state), omitRefusalRecords(snapshot.state));
    return status;
  } finally {
    await snapshot.restoreState(state);
  }
}

test.each(inputEndpoints)(
  '$name gives no server error, and a refusal stores nothing',
  ({ name, schemas }) => {
    const fields = schemas.flatMap(({ location, schema }) =>
      listFields(schema.describe(), [location]),
    );
    const checkRequest = name.startsWith('GET') ? expectNoServerError : expectAtomicWrite;
    const property = fc.asyncProperty(
      fc.constantFrom(...listValidRequests(name)),
      createMutationsArbitrary(fields, sceneIds),
      async (validRequest, mutations) => {
        await checkRequest(mutations.reduce(applyMutation, validRequest));
      },
    );
    return assertProperty(property, fields.length * RUNS_PER_FIELD);
  },
);

test.each(pagedEndpoints)('$name gives no server error for a forged cursor', async ({ name }) => {
  const [validRequest] = listValidRequests(name);
  for (const value of FORGED_CURSORS) {
    await expectNoServerError(applyMutation(validRequest, { path: ['query', 'cursor'], value }));
  }
});

describe.each(multipartEndpoints)('$name', ({ name, schema }) => {
  const validRequest = { ...listValidRequests(name)[0], ...encodeUpload(SAMPLE_PDF) };
  const byteCountArbitrary = fc.integer({ min: 1, max: validRequest.body.length - 1 });

  test('a malformed upload gives no server error, and leaves no temporary file', () => {
    const uploadArbitrary = createUploadArbitrary(Object.keys(schema.describe().fields));
    const property = fc.asyncProperty(uploadArbitrary, async (upload) => {
      await expectAtomicWrite({ ...validRequest, ...encodeUpload(upload) });
      expect(await listStagedUploads(server)).toEqual([]);
    });
    return assertProperty(property, 30);
  });

  test('a multipart body that ends early is refused', () => {
    const property = fc.asyncProperty(byteCountArbitrary, async (byteCount) => {
      const body = validRequest.body.subarray(0, byteCount);
      expect(await expectAtomicWrite({ ...validRequest, body })).toBe(400);
    });
    return assertProperty(property, 15);
  });

  test('a connection that closes during an upload stores nothing', () => {
    const property = fc.asyncProperty(byteCountArbitrary, async (byteCount) => {
      await abortUpload(server, validRequest, byteCount);
      await waitUntil(
        'no upload is staged',
        async () => (await listStagedUploads(server)).length === 0,
      );
      expect(await snapshot.readState()).toEqual(snapshot.state);
    });
    return assertProperty(property, 8);
  });
});
