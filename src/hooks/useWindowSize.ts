import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The safe area frame includes a phone's system bars, but does not follow a browser's resize. */
export function useWindowSize(): { width: number; height: number } {
  const frame = useSafeAreaFrame();
  const windowDimensions = useWindowDimensions();
  return Platform.OS === 'web' ? windowDimensions : frame;
}
