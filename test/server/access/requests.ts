import type { ApiClient } from '../../support/apiClient';
import { connectSocket } from '../../support/sockets';
import type { TestServer } from '../../support/testServer';
import type { Outcomes, Role } from './roles';
import type { Scene } from './scene';

/** A well-formed request. The input of a socket event is its `body`. */
interface SampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export type BuildRequest = (scene: Scene, caller: Scene[Role]) => SampleRequest;

export type AccessRow = [
  /** `METHOD /path` or `SOCKET event`, optionally followed by a description of the variant. */
  title: string,
  expected: Outcomes,
  buildRequest: BuildRequest,
  /** The secrets that an allowed call entitles its caller to. */
  ...grantedSecrets: string[],
];

/** Builds a request whose `:id` is that of the scene's `resourceName`. */
export function targetResource(resourceName: keyof Scene, body?: object): BuildRequest {
  return (scene) => ({ params: { id: scene[resourceName].id }, body });
}

/** Returns `title` without its variant. */
export function getEndpoint(title: string) {
  return title.split(' ', 2).join(' ');
}

async function sendSocketEvent(server: TestServer, token: unknown, name: string, input: unknown) {
  let client;
  try {
    client = await connectSocket(server, { token });
  } catch (handshakeError) {
    if (!handshakeError.data) throw handshakeError;
    return { status: handshakeError.data.status, body: { error: handshakeError.data } };
  }
  const body = await client.send(name, input).finally(client.close);
  return { status: body.error?.status ?? 200, body };
}

export function sendSampleRequest(
  server: TestServer,
  caller: ApiClient & { token?: string },
  title: string,
  { params = {}, query, body }: SampleRequest,
) {
  const [method, pattern] = title.split(' ');
  if (method === 'SOCKET') return sendSocketEvent(server, caller.token, pattern, body);
  const path = pattern.replace(/:(\w+)/g, (_match, name) => {
    if (params[name] === undefined) throw new Error(`params.${name} is missing for "${title}"`);
    return encodeURIComponent(params[name]);
  });
  return caller.sendRequest(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}
