import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { radius, sizes } from '../../styles/scales';
import { fonts } from '../../styles/typography';
import type { ButtonAction } from './Button';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

interface SnackbarEntry {
  id: number;
  message: string;
  action?: ButtonAction;
}

type ShowSnackbar = (message: string, action?: ButtonAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

interface SnackbarProviderProps {
  /** Centres the snackbar on the page beside the sidebar instead of on the window. */
  hasSidebar?: boolean;
  children: ReactNode;
}

export function SnackbarProvider({ hasSidebar, children }: SnackbarProviderProps): ReactElement {
  const [entry, setEntry] = useState<SnackbarEntry | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setEntry((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  // Paper dismisses after an action, which may itself have shown a newer message.
  function dismissEntry(): void {
    setEntry((current) => (current?.id === entry?.id ? null : current));
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, hasSidebar && styles.besideSidebar]}
      >
        <View role="status" style={styles.region}>
          {entry && (
            <Snackbar
              key={entry.id}
              visible
              accessibilityLiveRegion="none"
              pointerEvents={entry.action ? 'auto' : 'none'}
              action={entry.action && { ...entry.action, labelStyle: styles.actionLabel }}
              duration={entry.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
              onDismiss={dismissEntry}
              wrapperStyle={styles.wrapper}
              style={styles.snackbar}
            >
              {entry.message}
            </Snackbar>
          )}
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

/** Returns a function that shows a short message, replacing the previous one. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  besideSidebar: { paddingLeft: sizes.sidebar },
  region: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  // Clears the tab bar, an entry bar or the floating button.
  wrapper: { bottom: sizes.tabBar },
  snackbar: { margin: sizes.gutter, borderRadius: radius.md },
  actionLabel: { ...fonts.bold, marginVertical: 12, textDecorationLine: 'underline' },
});
