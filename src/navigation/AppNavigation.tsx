import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { PendingHandInsProvider } from '../components/handIns/PendingHandInsProvider';
import { usePalette } from '../contexts/AppearanceContext';
import { useAppSelector } from '../hooks/useAppStore';
import { useSessionExpiryNotice } from '../hooks/useSessionExpiryNotice';
import { useUnmetVersionPolicy } from '../hooks/useUnmetVersionPolicy';
import { UpdateRequiredScreen } from '../screens/updates/UpdateRequiredScreen';
import { selectIsSignedIn } from '../store/sessionSlice';
import type { Palette } from '../styles/palettes';
import { AppStack } from './AppStack';
import { NotificationController } from './NotificationController';
import { useLinkingOptions } from './useLinkingOptions';

function buildNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.border,
      notification: palette.accent,
    },
  };
}

export function AppNavigation(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const linking = useLinkingOptions();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const unmetVersionPolicy = useUnmetVersionPolicy();
  useSessionExpiryNotice();

  if (unmetVersionPolicy) return <UpdateRequiredScreen policy={unmetVersionPolicy} />;
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <PendingHandInsProvider>
        <AppStack />
      </PendingHandInsProvider>
      {isSignedIn && <NotificationController />}
    </NavigationContainer>
  );
}
