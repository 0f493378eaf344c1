import type { ReactElement } from 'react';
import { AppProviders } from './components/common/AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/appServices';

interface AppProps {
  /** Create it once, outside any component: a new object creates a new store. */
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
