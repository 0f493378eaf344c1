import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS. The app contacts only its campus server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener(isConnected);
      }),
  };
}
