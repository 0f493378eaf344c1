import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppNavigation } from './useAppNavigation';

/**
 * Calls `goBack` for Android's back button while the screen is focused. React Navigation's own
 * handler would close the app from a screen that a deep link launched, even with unsaved changes.
 */
export function useHardwareBack(goBack: () => void, isEnabled: boolean): void {
  const navigation = useAppNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    goBack();
    return true;
  });

  useEffect(() => {
    // BackHandler logs an error in a browser.
    if (!isEnabled || Platform.OS === 'web') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
