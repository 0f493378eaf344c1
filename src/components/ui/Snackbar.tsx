import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, sizes, spacing } from '../../styles/scales';
import { fonts } from '../../styles/typography';
import type { ButtonAction } from './Button';
import { Text } from './Text';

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
  const styles = useStyles(buildStyles);
  // Clears the tab bar, an entry bar or the floating button.
  const paddingBottom = useSafeAreaInsets().bottom + sizes.tabBar;
  const [entry, setEntry] = useState<SnackbarEntry | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setEntry((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (entry === null) return undefined;
    const durationMs = entry.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setEntry(null), durationMs);
    return () => clearTimeout(timer);
  }, [entry]);

  function runAction(): void {
    setEntry(null);
    entry?.action?.onPress();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, hasSidebar && styles.besideSidebar]}
      >
        <View role="status" style={[styles.region, { paddingBottom }]}>
          {entry && (
            <View key={entry.id} style={[styles.snackbar, !entry.action && styles.withoutAction]}>
              <Text variant="label" style={styles.message}>
                {entry.message}
              </Text>
              {entry.action && (
                <Button labelStyle={styles.actionLabel} onPress={runAction}>
                  {entry.action.label}
                </Button>
              )}
            </View>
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

const buildStyles = defineStyles((palette) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  besideSidebar: { paddingLeft: sizes.sidebar },
  region: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: sizes.gutter,
    borderRadius: radius.md,
    backgroundColor: palette.text,
    boxShadow: palette.shadow,
  },
  withoutAction: { pointerEvents: 'none' },
  message: {
    ...fonts.medium,
    flexGrow: 1,
    flexBasis: '50%',
    minWidth: 0,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 14,
    color: palette.page,
  },
  actionLabel: {
    ...fonts.bold,
    marginVertical: spacing.md,
    color: palette.page,
    textDecorationLine: 'underline',
  },
}));
