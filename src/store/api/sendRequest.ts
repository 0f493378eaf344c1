import type { ApiResult, HttpRequest } from '../../services/httpClient';
import type { AppThunk } from '../appThunk';
import { connectionLost, selectIsOffline, serverResponded } from '../connectionSlice';
import { selectServerUrl } from '../preferencesSlice';
import { selectToken, sessionExpired } from '../sessionSlice';

export const HEALTH_PATH = '/health';

/** Sends a request as the current user, and updates the connection and session from its result. */
export function sendRequest<Data>(request: HttpRequest): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { services, i18n, readGate }) => {
    const getServerUrl = (): string | null =>
      selectServerUrl(getState(), services.defaultServerUrl);
    const serverUrl = getServerUrl();
    if (serverUrl === null) return { error: { kind: 'offline' } };
    const token = selectToken(getState());
    const context = { serverUrl, token, language: i18n.language };
    const { method = 'GET' } = request;
    if (method === 'GET' && readGate.isHoldingReads()) await readGate.waitForRelease();

    const wasOffline = selectIsOffline(getState());
    const { result, clockOffsetMs } = await services.httpClient.send<Data>(request, context);

    // A response to an earlier session or server must neither reach nor sign out the current one.
    if (selectToken(getState()) !== token || getServerUrl() !== serverUrl) {
      return { error: { kind: 'cancelled' } };
    }

    const { error } = result;
    if (error === undefined || error.kind === 'server') {
      // A response that was in flight when the connection was lost does not prove that it is back.
      if (!wasOffline && selectIsOffline(getState())) void dispatch(checkConnection());
      else dispatch(serverResponded({ clockOffsetMs }));
      if (error?.status === 401 && token !== null) dispatch(sessionExpired());
    } else if (error.kind === 'offline' || request.url === HEALTH_PATH) {
      dispatch(connectionLost());
    } else if (error.kind !== 'cancelled') {
      // One slow or garbled response does not prove that the server is unreachable.
      void dispatch(checkConnection());
    }
    return result;
  };
}

export function checkConnection(): AppThunk<Promise<unknown>> {
  return sendRequest({ url: HEALTH_PATH });
}
