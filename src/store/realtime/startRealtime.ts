import { checkConnection } from '../api/sendRequest';
import { selectIsOffline, socketStatusChanged } from '../connectionSlice';
import type { AppStore } from '../createAppStore';
import { selectLanguageChoice, selectServerUrl } from '../preferencesSlice';
import { selectToken, sessionExpired } from '../sessionSlice';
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

function closeSocket(): RealtimeThunk {
  return (dispatch, _getState, { services }) => {
    services.socketClient.disconnect();
    dispatch(socketStatusChanged({ isConnected: false }));
  };
}

/** Replaces the connection with one for the current session, if there is a session. */
function replaceSocket(): RealtimeThunk {
  return (dispatch, getState, { services, i18n }) => {
    dispatch(closeSocket());
    const token = selectToken(getState());
    const serverUrl = selectServerUrl(getState(), services.defaultServerUrl);
    if (token === null || serverUrl === null) return;

    services.socketClient.connect(
      { serverUrl, token, language: i18n.language },
      {
        onConnect() {
          dispatch(socketStatusChanged({ isConnected: true }));
          if (selectIsOffline(getState())) void dispatch(checkConnection());
          dispatch(runHandlers('connected', undefined));
        },
        onDisconnect() {
          dispatch(socketStatusChanged({ isConnected: false }));
          void dispatch(checkConnection());
        },
        onTokenRefused: () => dispatch(sessionExpired()),
        onEvent: (name, payload) => dispatch(runHandlers<keyof RealtimeEvents>(name, payload)),
      },
    );
  };
}

function retryWhenOnline(): RealtimeThunk {
  return (_dispatch, getState, { services }) => {
    if (!selectIsOffline(getState())) services.socketClient.retryConnection();
  };
}

/** Keeps a socket open for as long as a user is signed in. Returns a function that stops it. */
export function startRealtime(store: AppStore): () => void {
  const unsubscribeFunctions = [
    subscribeToSelector(store, selectToken, () => store.dispatch(replaceSocket())),
    subscribeToSelector(store, selectLanguageChoice, () => store.dispatch(replaceSocket())),
    subscribeToSelector(store, selectIsOffline, () => store.dispatch(retryWhenOnline())),
  ];
  store.dispatch(replaceSocket());
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    store.dispatch(closeSocket());
  };
}
