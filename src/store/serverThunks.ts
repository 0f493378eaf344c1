import { HEALTH_PATH } from './api/sendRequest';
import type { AppThunk } from './appThunk';
import { serverResponded } from './connectionSlice';
import { serverUrlChanged } from './preferencesSlice';

export type ConnectionFailure = 'unreachable' | 'insecure' | 'notQuadside';

/** Saves `serverUrl` and resolves to null only if a Quadside server responds there. */
export function connectToServer(
  serverUrl: string,
  signal: AbortSignal,
): AppThunk<Promise<ConnectionFailure | null>> {
  return async (dispatch, _getState, { services, i18n }) => {
    // iOS 16 would send a cleartext request to an IP address, even from a release build.
    if (serverUrl.startsWith('http:') && !services.allowsPlainHttp) return 'insecure';
    const { result, clockOffsetMs } = await services.httpClient.send<{ status?: unknown } | null>(
      { url: HEALTH_PATH, signal },
      { serverUrl, token: null, language: i18n.language },
    );
    if (result.error?.kind === 'offline' || result.error?.kind === 'timeout') return 'unreachable';
    if (result.error?.kind === 'server' && result.error.status >= 500) return 'unreachable';
    if (result.data?.status !== 'ready') return 'notQuadside';

    dispatch(serverUrlChanged(serverUrl));
    dispatch(serverResponded({ clockOffsetMs }));
    return null;
  };
}
