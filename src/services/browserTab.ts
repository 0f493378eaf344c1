/** The browser tab that the app runs in. Other tabs may run it too, on the same storage. */
export interface BrowserTab {
  /** Reports each storage key that another tab has written or removed. */
  subscribeToStorageChanges(listener: (storageKey: string) => void): void;
  /** Makes the browser ask before the tab is closed, until the returned function is called. */
  warnBeforeClosing(): () => void;
  /** Sets the language that screen readers pronounce the page in. */
  setDocumentLanguage(language: string): void;
  setDocumentTitle(title: string): void;
  /** Sets the scheme of the page's background, scrollbars and pickers. */
  setColorScheme: (scheme: 'light' | 'dark') => void;
  /** Loads the app again, at its first screen. */
  restartApp(): void;
}
