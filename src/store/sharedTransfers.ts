interface TransferOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

interface Transfer {
  controller: AbortController;
  subscribers: Set<TransferOptions>;
  progress: number;
  result?: Promise<unknown>;
}

/** Lets one component take over another's upload without starting it again. */
export interface SharedTransfers {
  /** Joins the transfer under `key`, or starts it. It is aborted once every caller has aborted. */
  joinTransfer<Result>(
    key: string,
    subscriber: TransferOptions,
    startTransfer: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result>;
}

export function createSharedTransfers(): SharedTransfers {
  const transfersByKey = new Map<string, Transfer>();

  function removeTransfer(key: string, transfer: Transfer): void {
    if (transfersByKey.get(key) === transfer) transfersByKey.delete(key);
  }

  function addTransfer(
    key: string,
    startTransfer: (options: TransferOptions) => Promise<unknown>,
  ): Transfer {
    const controller = new AbortController();
    const transfer: Transfer = { controller, subscribers: new Set(), progress: 0 };
    transfersByKey.set(key, transfer);
    transfer.result = startTransfer({
      signal: controller.signal,
      onProgress(progress) {
        transfer.progress = progress;
        transfer.subscribers.forEach(({ onProgress }) => onProgress(progress));
      },
    }).finally(() => removeTransfer(key, transfer));
    return transfer;
  }

  function abortUnusedTransfer(key: string, transfer: Transfer): void {
    if (transfer.subscribers.size > 0) return;
    removeTransfer(key, transfer);
    transfer.controller.abort();
  }

  return {
    joinTransfer(key, subscriber, startTransfer) {
      const transfer = transfersByKey.get(key) ?? addTransfer(key, startTransfer);
      transfer.subscribers.add(subscriber);
      subscriber.onProgress(transfer.progress);
      subscriber.signal.addEventListener('abort', () => {
        transfer.subscribers.delete(subscriber);
        // Deferred, because React runs one component's cleanup before its successor's effect.
        void Promise.resolve().then(() => abortUnusedTransfer(key, transfer));
      });
      return transfer.result as ReturnType<typeof startTransfer>;
    },
  };
}
