import { useRef, useState } from 'react';
import { createOperationQueue } from '../utils/operationQueue';
import { useErrorSnackbar } from './useErrorSnackbar';

interface OptimisticUpdateOptions<Value, Input> {
  savedValue: Value;
  /** Returns `value` as it will be once `input` is stored. */
  applyInput: (value: Value, input: Input) => Value;
  /** The trigger of a mutation that writes its response to the cache. */
  sendInput: (input: Input) => Promise<{ error?: unknown }>;
  onSaved?: () => void;
}

interface OptimisticUpdate<Value, Input> {
  value: Value;
  isPending: boolean;
  /** A failure is reported in the snackbar and rolled back. */
  submitInput: (input: Input) => Promise<void>;
}

/** The predicted value never enters the cache, so discarding it is the whole rollback. */
export function useOptimisticUpdate<Value, Input>({
  savedValue,
  applyInput,
  sendInput,
  onSaved,
}: OptimisticUpdateOptions<Value, Input>): OptimisticUpdate<Value, Input> {
  const showError = useErrorSnackbar();
  const [predictedValue, setPredictedValue] = useState<Value | null>(null);
  // Concurrent requests could reach the server out of order.
  const [enqueueRequest] = useState(createOperationQueue);
  const lastRequest = useRef<Promise<unknown>>(null);
  const value = predictedValue ?? savedValue;

  async function submitInput(input: Input): Promise<void> {
    setPredictedValue(applyInput(value, input));
    const request = enqueueRequest(() => sendInput(input));
    lastRequest.current = request;
    const { error } = await request;
    if (lastRequest.current !== request) return;

    setPredictedValue(null);
    if (error) showError(error, () => retryInput(request, input));
    else onSaved?.();
  }

  /** The snackbar can outlast a later input, which its retry must not replace. */
  function retryInput(failedRequest: Promise<unknown>, input: Input): void {
    if (lastRequest.current === failedRequest) void submitInput(input);
  }

  return { value, isPending: predictedValue !== null, submitInput };
}
