import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { selectIsSignedIn } from '../store/sessionSlice';
import { publicScreens, signedOutScreens } from './accountScreens';
import { ScreenContainer } from './ScreenContainer';
import { SideNavigation } from './SideNavigation';
import { signedInScreens } from './signedInScreens';
import { TabNavigator } from './TabNavigator';
import type { AppStackParamList, ScreenDefinition } from './types';
import { usePendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<AppStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // A browser discards the layout of a screen under a card, and would compute it again on return.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function getActiveTabName(state: NavigationState): string {
  const topScreen = signedInScreens.find(({ name }) => name === state.routes.at(-1)?.name);
  if (topScreen?.tabName) return topScreen.tabName;
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs');
  return (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
}

/** Returns `path` with each `:param` replaced by its value. */
function fillPath(path: string, params: object = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => String(Reflect.get(params, name)));
}

function renderScreen({
  name,
  component,
  path,
  options,
  handlesParamChanges,
}: ScreenDefinition): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      options={options}
      component={component as ComponentType}
      // A link to another resource can reuse the open route. The key remounts the screen then, so
      // that its form state and draft never carry over.
      layout={({ route, children }) => (
        <ScreenContainer key={handlesParamChanges ? path : fillPath(path, route.params)}>
          {children}
        </ScreenContainer>
      )}
    />
  );
}

export function AppStack(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasSidebar = useHasSidebar();
  usePendingLink();

  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ state, navigation, children }) => (
        <View style={styles.row}>
          {hasSidebar && (
            <SideNavigation
              activeTabName={getActiveTabName(state)}
              onSelectTab={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
            />
          )}
          <View role="main" style={styles.main}>
            {children}
          </View>
        </View>
      )}
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {(isSignedIn ? signedInScreens : signedOutScreens).map(renderScreen)}
      {publicScreens.map(renderScreen)}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
