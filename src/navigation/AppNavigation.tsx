import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation(['common', 'ui']);
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const linking = useLinkingOptions();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const unmetVersionPolicy = useUnmetVersionPolicy();
  useSessionExpiryNotice();

  function formatDocumentTitle(options: { title?: string } | undefined): string {
    const productName = t('ui:productName');
    return options?.title ? t('documentTitle', { title: options.title, productName }) : productName;
  }

  if (unmetVersionPolicy) return <UpdateRequiredScreen policy={unmetVersionPolicy} />;
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <PendingHandInsProvider>
        <AppStack />
      </PendingHandInsProvider>
      {isSignedIn && <NotificationController />}
    </NavigationContainer>
  );
}
