import { Dimensions } from 'react-native';

/** A `subscribe` function for useSyncExternalStore. */
export function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}
