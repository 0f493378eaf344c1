/**
 * Network changes as the operating system reports them. They are hints for when to retry: only a
 * request shows whether the server is reachable.
 */
export interface Connectivity {
  /** Calls `listener` on each change, and returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
