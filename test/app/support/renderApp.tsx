import type { User } from '@quadside/rules/accounts/types';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { App } from '../../../src/App';
import { AppProviders } from '../../../src/components/common/AppProviders';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createTestStore } from './createTestStore';

interface RenderOptions {
  /** Pass the same services to a second render to simulate a restart. */
  services?: FakeServices;
  /** Signs this user in before the launch. */
  user?: User;
}

const Stack = createNativeStackNavigator();

/** Runs pending promises and the timers due within `durationMs`, and renders their results. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchElement(element: ReactElement, services: FakeServices, user?: User) {
  if (user) await createTestStore(services, user);
  render(element);
  // The first step restores the store, and the second completes the first screen's requests.
  await advanceTime();
  await advanceTime();
  return services;
}

/** Launches the whole app, at the link `path` (such as `forums/123`) if one is given. */
export function renderApp({
  services = createFakeServices(),
  user,
  path,
}: RenderOptions & { path?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `quadside://app/${path}` : null);
  return launchElement(<App services={services} />, services, user);
}

/** Renders one component as the only screen, inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  { services = createFakeServices(), user }: RenderOptions = {},
) {
  return launchElement(
    <AppProviders services={services}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
    services,
    user,
  );
}
