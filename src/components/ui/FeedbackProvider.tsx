import type { ReactElement, ReactNode } from 'react';

import { ConfirmationProvider } from './Confirmation';
import { SnackbarProvider } from './Snackbar';

interface FeedbackProviderProps {
  children: ReactNode;
}

/** Provides `useSnackbar` and `useConfirmation`. */
export function FeedbackProvider({ children }: FeedbackProviderProps): ReactElement {
  return (
    <SnackbarProvider>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </SnackbarProvider>
  );
}
