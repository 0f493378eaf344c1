import { sendHttpRequest } from '../../support/httpRequest';
import { connectSocket } from '../../support/sockets';
import type { TestServer } from '../../support/testServer';
import { serializeJson } from './values';

// Node refuses a request head above 16 KB before the application sees it.
const MAX_URL_VALUE_LENGTH = 3_000;

/** Any part may hold any value. A Buffer `body` is sent unchanged, and any other as JSON. */
export interface RawRequest {
  endpointName: string;
  token?: string;
  params?: unknown;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Leaves "%" unescaped, so that a value can hold an invalid escape sequence. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(serializeJson(value));
  return encodeURIComponent(text.toWellFormed())
    .replaceAll('%25', '%')
    .slice(0, MAX_URL_VALUE_LENGTH);
}

export function buildHttpRequest(server: TestServer, request: RawRequest) {
  const { endpointName, token, params, query, body, headers } = request;
  const [method, pattern] = endpointName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params?.[name]));
  const queryPairs = Object.entries(typeof query === 'object' ? { ...query } : { query }).flatMap(
    ([name, values]) =>
      [values].flat().map((value) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`),
  );
  return {
    url: `${server.url}${path}?${queryPairs.join('&')}`,
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: Buffer.isBuffer(body) ? body : serializeJson(body),
  };
}

async function sendRouteRequest(server: TestServer, request: RawRequest) {
  const { url, ...options } = buildHttpRequest(server, request);
  const { status, content } = await sendHttpRequest(url, options);
  return { status, error: status < 300 ? undefined : JSON.parse(content.toString()).error };
}

/** Writes the packet itself, because the client's encoder overflows the stack on deep nesting. */
async function sendSocketPacket(server: TestServer, { endpointName, token, body }: RawRequest) {
  const { socket, close } = await connectSocket(server, { token });
  const [, eventName] = endpointName.split(' ');
  const { error } = await new Promise((resolve, reject) => {
    socket.on('disconnect', (reason) => reject(new Error(`Socket disconnected: ${reason}`)));
    socket.io.on('packet', ({ id, data }) => id === 1 && resolve(data[0]));
    // Packet type 2 (EVENT), followed by acknowledgement id 1.
    socket.io.engine.write(`21${serializeJson([eventName, body])}`);
  }).finally(close);
  return { status: error?.status ?? 200, error };
}

export function sendRawRequest(server: TestServer, request: RawRequest) {
  const isSocketEvent = request.endpointName.startsWith('SOCKET');
  return isSocketEvent ? sendSocketPacket(server, request) : sendRouteRequest(server, request);
}
