import './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createDeviceConnectivity } from '../../../src/services/device/deviceConnectivity';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

function emitNetworkState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test('reports known network states until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceConnectivity().subscribe(listener);
  [false, null, true].forEach(emitNetworkState);
  unsubscribe();
  emitNetworkState(false);
  expect(listener).toHaveBeenCalledWith(false);
  expect(listener).not.toHaveBeenCalledWith(null);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('sends no reachability probe', () => {
  const unsubscribe = createDeviceConnectivity().subscribe(jest.fn());
  emitNetworkState(true);
  unsubscribe();
  expect(fetchSpy).not.toHaveBeenCalled();
});
