import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { subscribeToDimensions } from '../utils/subscribeToDimensions';

function getFontScale(): number {
  return Dimensions.get('window').fontScale;
}

/** Returns the system's text size factor. Unlike `useWindowDimensions`, ignores a resize. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, getFontScale);
}
