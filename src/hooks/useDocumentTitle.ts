import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';

/**
 * Names the browser tab while the screen is focused. The navigator's `title` option would render
 * the whole navigator again.
 */
export function useDocumentTitle(title: string): void {
  const { browserTab } = useServices();
  useFocusEffect(useCallback(() => browserTab?.setDocumentTitle(title), [browserTab, title]));
}
