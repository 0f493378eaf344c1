import './fonts';
import './styles.css';
import { createRoot } from 'react-dom/client';
import { version } from '../package.json';
import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import { createHttpClient } from '../src/services/httpClient';
import { createSocketClient } from '../src/services/socketClient';
import { enableKeyboardNavigation } from './keyboardNavigation';
import { createBrowserServices } from './services/browserServices';

export function mountApp(extraServices: Pick<AppServices, 'SignInFooter'> = {}): void {
  const container = document.getElementById('root');
  if (container === null) throw new Error('index.html has no element with the id "root"');

  const services: AppServices = {
    ...createBrowserServices(),
    httpClient: createHttpClient(),
    socketClient: createSocketClient(),
    // The API is served from the same origin as this page.
    defaultServerUrl: location.origin,
    canChangeServer: false,
    appVersion: version,
    ...extraServices,
  };
  enableKeyboardNavigation();
  createRoot(container).render(<App services={services} />);
}
