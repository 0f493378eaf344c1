import { baseApi } from '../api/baseApi';
import { checkConnection } from '../api/sendRequest';
import {
  catchUpRequested,
  selectIsOffline,
  selectIsSocketConnected,
  socketStatusChanged,
} from '../connectionSlice';
import type { AppStore } from '../createAppStore';
import { selectLanguageChoice, selectServerUrl } from '../preferencesSlice';
import { selectIsSignedIn, selectToken, sessionExpired } from '../sessionSlice';
import { subscribeToSelector } from '../subscribeToSelector';
import { allRealtimeHandlers } from './handlers';
import type { RealtimeEvents, RealtimeThunk } from './types';

function runHandlers<Name extends keyof RealtimeEvents>(
  name: Name,
  payload: RealtimeEvents[Name],
): RealtimeThunk {
  return (dispatch) => {
    for (const handlers of allRealtimeHandlers) {
      const action = handlers[name]?.(payload);
      if (action) dispatch(action);
    }
  };
}

/** Refetches the subscribed queries and runs the `useCatchUp` callbacks. */
function requestCatchUp(): RealtimeThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    // A refetch would only join a request in flight, which may be outdated or about to time out.
    dispatch(baseApi.util.getRunningQueriesThunk()).forEach(async (query) => {
      await query;
      if (selectToken(getState()) === token) await query.refetch({ refetchCachedPages: true });
    });
    dispatch(catchUpRequested());
  };
}

function handleConnection(): RealtimeThunk {
  return (dispatch, getState, { readGate }) => {
    dispatch(socketStatusChanged({ isConnected: true }));
    // If offline, the refetch follows the health check. Held reads are sent now and need none.
    if (selectIsOffline(getState())) void dispatch(checkConnection());
    else if (!readGate.isHoldingReads()) dispatch(requestCatchUp());
    readGate.releaseReads();
    dispatch(runHandlers('connected', undefined));
  };
}

function closeSocket(): RealtimeThunk {
  return (dispatch, _getState, { services, readGate }) => {
    services.socketClient.disconnect();
    readGate.releaseReads();
    dispatch(socketStatusChanged({ isConnected: false }));
  };
}

/** Replaces the connection with one for the current session, if there is a session. */
function replaceSocket({ isNewSession }: { isNewSession: boolean }): RealtimeThunk {
  return (dispatch, getState, { services, i18n, readGate }) => {
    dispatch(closeSocket());
    const token = selectToken(getState());
    const serverUrl = selectServerUrl(getState(), services.defaultServerUrl);
    if (token === null || serverUrl === null) return;

    if (isNewSession) readGate.holdReads();
    services.socketClient.connect(
      { serverUrl, token, language: i18n.language },
      {
        onConnect: () => dispatch(handleConnection()),
        onDisconnect() {
          dispatch(socketStatusChanged({ isConnected: false }));
          void dispatch(checkConnection());
        },
        onConnectError: readGate.releaseReads,
        onTokenRefused: () => dispatch(sessionExpired()),
        onEvent: (name, payload) => dispatch(runHandlers<keyof RealtimeEvents>(name, payload)),
      },
    );
  };
}

function resumeWhenOnline(): RealtimeThunk {
  return (dispatch, getState, { services, readGate }) => {
    const state = getState();
    if (selectIsOffline(state)) return;
    if (selectIsSignedIn(state) && !selectIsSocketConnected(state)) readGate.holdReads();
    dispatch(requestCatchUp());
    services.socketClient.retryConnection();
  };
}

/**
 * Keeps a socket open for as long as a user is signed in. Call it before the first query, which is
 * otherwise not repeated once the socket connects. Returns a function that stops it.
 */
export function startRealtime(store: AppStore): () => void {
  const { dispatch } = store;
  const unsubscribeFunctions = [
    subscribeToSelector(store, selectToken, () => dispatch(replaceSocket({ isNewSession: true }))),
    subscribeToSelector(store, selectLanguageChoice, () =>
      dispatch(replaceSocket({ isNewSession: false })),
    ),
    subscribeToSelector(store, selectIsOffline, () => dispatch(resumeWhenOnline())),
  ];
  dispatch(replaceSocket({ isNewSession: true }));
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    dispatch(closeSocket());
  };
}
