import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface RecordedRequest {
  /** The method and path, such as `GET /forums`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

export type ScriptedResponse =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'offline' | 'timeout';

export type Responder =
  ScriptedResponse | ((request: RecordedRequest) => ScriptedResponse | Promise<ScriptedResponse>);

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
  extra: { fields?: Record<string, string>; details?: unknown } = {},
) {
  return { status, body: { error: { code, message, ...extra } } };
}

export function createPageResponse(items: unknown[], nextCursor: string | null = null) {
  return { body: { items, nextCursor } };
}

/** An axios adapter that records requests and replays scripted responses. It holds no rules. */
export function createScriptedServer() {
  const responders = new Map<string, Responder>([['GET /health', { body: {} }]]);
  const requests: RecordedRequest[] = [];
  let isOffline = false;

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params ?? {}, body, config };
    requests.push(request);

    const responder = isOffline
      ? 'offline'
      : (responders.get(route) ?? createErrorResponse(404, 'notFound', `Unscripted: ${route}`));
    const response = typeof responder === 'function' ? await responder(request) : responder;
    if (response === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (response === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
    return {
      status: response.status ?? 200,
      statusText: '',
      headers: response.headers ?? {},
      data: response.body === undefined ? '' : JSON.stringify(response.body),
      config,
    };
  };

  return {
    adapter,
    /** Answers every later request to `route`, such as `GET /forums`, with `responder`. */
    setResponse(route: string, responder: Responder) {
      responders.set(route, responder);
    },
    /** Leaves requests to `route` pending until the returned function is called. */
    deferResponse(route: string) {
      let respond!: (response: ScriptedResponse) => void;
      const response = new Promise<ScriptedResponse>((resolve) => (respond = resolve));
      responders.set(route, () => response);
      return respond;
    },
    setOffline(value: boolean) {
      isOffline = value;
    },
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
