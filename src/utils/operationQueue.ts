type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in call order. A rejection does not stop the later ones. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
