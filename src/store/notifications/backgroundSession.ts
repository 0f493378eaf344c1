import type { i18n as I18n, TFunction } from 'i18next';
import { getStoredState } from 'redux-persist';
import { applyLanguage, resolveLanguage } from '../../localization/applyLanguage';
import type { AppServices } from '../../services/appServices';
import type { PreferencesState } from '../preferencesSlice';
import type { SessionState } from '../sessionSlice';

export interface BackgroundSession {
  userId: string;
  t: TFunction<'notifications'>;
  /** Rejects if the request fails, or if the session ends before the response arrives. */
  fetchData<Data>(url: string, params?: Record<string, string | number>): Promise<Data>;
  /** Server time minus device time, as of the latest response. */
  getClockOffsetMs(): number;
}

/**
 * Reads the stored session without creating a store. A second store would write over the running
 * app's state, and would sign the user out whenever the keychain is locked.
 */
export async function openBackgroundSession(
  { storage, tokenVault, httpClient, notifier, defaultServerUrl, getPreferredLocales }: AppServices,
  i18n: I18n,
): Promise<BackgroundSession | null> {
  const session: Partial<SessionState> = (await getStoredState({ key: 'session', storage })) ?? {};
  const preferences: Partial<PreferencesState> =
    (await getStoredState({ key: 'preferences', storage })) ?? {};
  const serverUrl = preferences.customServerUrl ?? defaultServerUrl;
  const token = await tokenVault.readToken();
  if (!session.user || token === null || serverUrl === null) return null;

  const { languageChoice = 'system' } = preferences;
  await applyLanguage(i18n, resolveLanguage(languageChoice, getPreferredLocales()));

  let clockOffsetMs = 0;
  return {
    userId: session.user.id,
    t: i18n.getFixedT(null, 'notifications'),
    getClockOffsetMs: () => clockOffsetMs,
    async fetchData<Data>(url: string, params?: Record<string, string | number>): Promise<Data> {
      const outcome = await httpClient.send<Data>(
        { url, params },
        { serverUrl, token, language: i18n.language },
      );
      if ((await tokenVault.readToken()) !== token) throw new Error(`Signed out during GET ${url}`);
      const { data, error } = outcome.result;
      if (error?.kind === 'server' && error.status === 401) await notifier.unregisterDevice();
      if (error) throw new Error(`GET ${url} failed with an error of kind "${error.kind}"`);
      clockOffsetMs = outcome.clockOffsetMs ?? clockOffsetMs;
      return data;
    },
  };
}
