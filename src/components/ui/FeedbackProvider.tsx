import type { ReactElement, ReactNode } from 'react';

import { ConfirmationProvider } from './Confirmation';
import { SnackbarProvider } from './Snackbar';

interface FeedbackProviderProps {
  hasSidebar?: boolean;
  children: ReactNode;
}

/** Provides `useSnackbar` and `useConfirmation`. */
export function FeedbackProvider({ hasSidebar, children }: FeedbackProviderProps): ReactElement {
  return (
    <SnackbarProvider hasSidebar={hasSidebar}>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </SnackbarProvider>
  );
}
