import type { BrowserTab } from '../../src/services/browserTab';
import { storageChannel } from './browserStorage';

export const browserTab: BrowserTab = {
  subscribeToStorageChanges(listener) {
    storageChannel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
  },

  warnBeforeClosing() {
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  },

  setDocumentLanguage(language) {
    document.documentElement.lang = language;
  },

  setDocumentTitle(title) {
    document.title = title;
  },

  setColorScheme(scheme) {
    document.documentElement.dataset.scheme = scheme;
  },

  restartApp: () => location.replace(import.meta.env.BASE_URL),
};
