import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Dialog } from './Dialog';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);
const ClearConfirmationsContext = createContext<(() => void) | null>(null);

interface ConfirmationProviderProps {
  children: ReactNode;
}

export function ConfirmationProvider({ children }: ConfirmationProviderProps): ReactElement {
  const [queue, setQueue] = useState<ConfirmationRequest[]>([]);
  // Set while the dialog closes. Its request resolves afterwards, when iOS can present again.
  const [result, setResult] = useState<boolean | null>(null);
  const [request] = queue;

  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => setQueue((requests) => [...requests, { ...options, resolve }])),
    [],
  );

  const clearConfirmations = useCallback(() => {
    setResult(null);
    setQueue([]);
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setResult((earlierResult) => earlierResult ?? isConfirmed);
  }

  function resolveRequest(): void {
    request?.resolve(result === true);
    setResult(null);
    setQueue((requests) => requests.slice(1));
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <ClearConfirmationsContext value={clearConfirmations}>{children}</ClearConfirmationsContext>
      {request && (
        <Dialog
          visible={result === null}
          title={request.title}
          message={request.message}
          cancelLabel={request.cancelLabel}
          action={{
            label: request.confirmLabel,
            destructive: request.destructive,
            onPress: () => closeDialog(true),
          }}
          onClose={() => closeDialog(false)}
          onHidden={resolveRequest}
        />
      )}
    </ConfirmationContext>
  );
}

/**
 * Returns a function that opens a dialog and resolves to whether the user confirmed. iOS presents
 * one modal at a time, so from a Dialog or a Sheet call it in `onHidden`.
 */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

/** Returns a function that removes every open or queued confirmation without resolving it. */
export function useClearConfirmations(): () => void {
  return useRequiredContext(ClearConfirmationsContext, 'ConfirmationProvider');
}
