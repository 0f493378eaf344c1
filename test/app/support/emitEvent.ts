import type { ServerEventName, ServerEvents } from '@quadside/rules/realtime/events';
import { act } from '@testing-library/react-native';
import type { FakeServices } from '../../fakes/fakeServices';
import { advanceTime } from './renderApp';

/** Delivers a server event, and renders its result. */
export async function emitEvent<Name extends ServerEventName>(
  { socketClient }: Pick<FakeServices, 'socketClient'>,
  name: Name,
  payload: ServerEvents[Name],
) {
  act(() => socketClient.emit(name, payload));
  await advanceTime();
}
