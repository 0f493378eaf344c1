import { sendHttpRequest } from './httpRequest';

async function encodeBody(body: unknown) {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) {
    return { contentType: 'application/json', content: JSON.stringify(body) };
  }
  const encodedForm = new Response(body);
  return {
    contentType: encodedForm.headers.get('content-type'),
    content: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/** An HTTP client whose calls resolve to `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const { contentType, content } = await encodeBody(body);
    const response = await sendHttpRequest(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(contentType && { 'content-type': contentType }),
        ...headers,
      },
      body: content,
    });
    const hasJsonBody = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(response.content.toString()) : response.content,
    };
  }
  return {
    sendRequest,
    get: (path: string, headers = {}) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns the body of a 2xx response and throws otherwise, so that test setup fails loudly. */
export async function requireSuccess(pendingResponse: ReturnType<ApiClient['get']>) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Expected 2xx, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
