import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020';
import { expect, test } from 'vitest';
import { PATH_PARAMETER_PATTERN } from '../../../dev/openapi/requestSchemas';
import { sendSampleRequest } from '../access/requests';
import { ROLES } from '../access/roles';
import { accessRows } from '../access/rows';
import { createScene } from '../access/scene';
import { SNAPSHOT_SERVER_OPTIONS, takeSnapshot } from '../access/snapshot';
import { setUpTestServer } from '../setUpTestServer';

/** A JSON.parse reviver. The published schemas stay open, so that a release can add fields. */
function forbidUndeclaredFields(_key: string, value) {
  return value?.type === 'object' ? { additionalProperties: false, ...value } : value;
}

// With absolute references, Ajv compiles each component once and not for every response.
const documentText = readFileSync('docs/openapi.json', 'utf8').replaceAll('"#/', '"openapi#/');
const { paths, components } = JSON.parse(documentText, forbidUndeclaredFields);
const ajv = new Ajv2020({ allErrors: true, keywords: ['components'] });
ajv.addSchema({ components }, 'openapi');
const server = await setUpTestServer(SNAPSHOT_SERVER_OPTIONS);
const scene = await createScene(server);
const snapshot = await takeSnapshot(server);

function findSchemaErrors(responseDescription, body: unknown) {
  const schema = responseDescription.content?.['application/json']?.schema;
  return ajv.validate(schema ?? {}, body) ? [] : ajv.errors;
}

for (const [title, outcomes, buildRequest] of accessRows) {
  const [method, pathPattern] = title.split(' ');
  const role = ROLES.find((candidate) => outcomes[candidate] === 'allowed');
  if (method === 'SOCKET' || !role) continue;

  test(`${title} responds as described`, async () => {
    const caller = scene[role];
    const request = buildRequest(scene, caller);
    const { status, body } = await sendSampleRequest(server, caller, title, request);
    await snapshot.restoreState();

    const path = pathPattern.replace(PATH_PARAMETER_PATTERN, '{$1}');
    const { responses } = paths[path][method.toLowerCase()];
    expect(responses).toHaveProperty(String(status));
    expect(findSchemaErrors(responses[status], body)).toEqual([]);
  });
}

test('a refusal has the described error shape', async () => {
  const { status, body } = await server.signedOut.post('/auth/signin', {});

  expect(status).toBe(400);
  expect(findSchemaErrors(components.responses.Error, body)).toEqual([]);
});
