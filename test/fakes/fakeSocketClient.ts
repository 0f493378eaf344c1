import type { ServerEventName, ServerEvents } from '@quadside/rules/realtime/events';
import type { ApiResult } from '../../src/services/httpClient';
import type { SocketClient, SocketListener } from '../../src/services/socketClient';

type EventInput = ReturnType<typeof JSON.parse>;
type EventResponder = (input: EventInput) => ApiResult<unknown> | Promise<ApiResult<unknown>>;

/** An in-process emitter with the server's events and scripted acknowledgements. */
export function createFakeSocketClient() {
  const responders = new Map<string, EventResponder>();
  const sentEvents: { name: string; input: EventInput }[] = [];
  let listener: SocketListener | undefined;
  let isReachable = true;

  const client: SocketClient = {
    connect(_credentials, newListener) {
      listener = newListener;
      if (isReachable) listener.onConnect();
      else listener.onConnectError();
    },
    disconnect() {
      listener = undefined;
    },
    retryConnection() {
      if (!isReachable) listener?.onConnectError();
    },
    async send(name, input) {
      if (!listener || !isReachable) return { error: { kind: 'offline' } };
      sentEvents.push({ name, input });
      const result = (await responders.get(name)?.(input)) ?? { error: { kind: 'timeout' } };
      return result as ApiResult<never>;
    },
  };

  return {
    ...client,
    /** Delivers a server event. As on a real socket, it is lost while disconnected. */
    emit<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]) {
      if (isReachable) listener?.onEvent(name, JSON.parse(JSON.stringify(payload)));
    },
    setReachable(value: boolean) {
      if (value === isReachable) return;
      isReachable = value;
      if (isReachable) listener?.onConnect();
      else listener?.onDisconnect();
    },
    refuseToken: () => listener?.onTokenRefused(),
    setResponse: (name: string, responder: EventResponder) => void responders.set(name, responder),
    getSentEvents: (name: string) =>
      sentEvents.filter((event) => event.name === name).map(({ input }) => input),
  };
}
