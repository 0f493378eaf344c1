import type { InputSchema } from '@quadside/rules/common/validation';
import type { ClientEventName, ClientEvents } from '@quadside/rules/realtime/events';
import type { UserContext } from '../context';
import { parseInput } from '../parseInput';

interface SocketEventDefinition<Name extends ClientEventName, Input> {
  name: Name;
  /** One line for the API reference. */
  summary: string;
  input: InputSchema<Input>;
  /** Resolves to the acknowledgement. */
  handle(context: UserContext, input: Input): Promise<ClientEvents[Name]['result']>;
}

export type SocketEvent = SocketEventDefinition<ClientEventName, unknown>;

/** Defines an event that a signed-in client emits. */
export function defineSocketEvent<Name extends ClientEventName, Input>(
  definition: SocketEventDefinition<Name, Input>,
): SocketEvent {
  return {
    ...definition,
    handle: (context, input) =>
      definition.handle(context, parseInput(definition.input, input ?? {})),
  };
}
