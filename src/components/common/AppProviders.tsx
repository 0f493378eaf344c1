import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppearanceProvider } from '../../contexts/AppearanceContext';
import { ServicesContext, useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useConnectionMonitor } from '../../hooks/useConnectionMonitor';
import { useHasSidebar } from '../../hooks/useHasSidebar';
import { useRealtimeConnection } from '../../hooks/useRealtimeConnection';
import { createI18n } from '../../localization/createI18n';
import type { AppServices } from '../../services/appServices';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { selectAppearanceMode } from '../../store/preferencesSlice';
import { ReportSheetProvider } from '../safety/ReportSheetProvider';
import { FeedbackProvider } from '../ui/FeedbackProvider';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

function StoreDependentProviders({ children }: { children: ReactNode }): ReactElement {
  const { browserTab } = useServices();
  const appearanceMode = useAppSelector(selectAppearanceMode);
  const hasSidebar = useHasSidebar();
  useConnectionMonitor();
  useRealtimeConnection();
  return (
    <AppearanceProvider mode={appearanceMode} onSchemeChange={browserTab?.setColorScheme}>
      <FeedbackProvider hasSidebar={hasSidebar}>
        <ReportSheetProvider>{children}</ReportSheetProvider>
      </FeedbackProvider>
    </AppearanceProvider>
  );
}

/** Renders nothing until the store is restored, so no wrong theme or screen flashes at launch. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [i18n] = useState(createI18n);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void createAppStore(services, i18n).then(setStore);
  }, [services, i18n]);

  if (store === null) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StoreDependentProviders>{children}</StoreDependentProviders>
          </SafeAreaProvider>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
