import { request, type IncomingMessage } from 'node:http';

interface HttpRequestOptions {
  method: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

/** Sends a request and reads its whole response, at a fraction of the processor cost of `fetch`. */
export async function sendHttpRequest(url: string, { method, headers, body }: HttpRequestOptions) {
  // Node adds no length to a DELETE by itself.
  const lengthHeader = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, { method, headers: { ...lengthHeader, ...headers } }, resolve)
      .on('error', reject)
      .end(body),
  );
  return {
    status: Number(response.statusCode),
    headers: new Headers(response.headers as Record<string, string>),
    content: Buffer.concat(await response.toArray()),
  };
}
