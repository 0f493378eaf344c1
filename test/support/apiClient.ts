/** An HTTP client whose calls resolve to `{ status, headers, body }` for every status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const hasJsonBody = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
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
