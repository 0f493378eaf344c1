import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize, type Transaction } from 'sequelize';

interface TransactionScope {
  /** Cleared when the transaction ends, because work it started may outlive it. */
  transaction: Transaction | undefined;
  commitCallbacks: (() => void)[];
}

const scopeStorage = new AsyncLocalStorage<TransactionScope>();

export function getCurrentTransaction(): Transaction | undefined {
  return scopeStorage.getStore()?.transaction;
}

// Sequelize reads the current transaction from this namespace, so no query can omit it and
// deadlock the pool. runTransaction owns the scope, so only `get` has work to do.
Sequelize.useCLS({
  get: getCurrentTransaction,
  set: () => undefined,
  run: (callback: () => void) => callback(),
  bind: AsyncLocalStorage.bind,
});

export async function runTransaction<Result>(
  sequelize: Sequelize,
  work: () => Promise<Result>,
): Promise<Result> {
  if (getCurrentTransaction()) return work();

  const commitCallbacks: (() => void)[] = [];
  const result = await sequelize.transaction(async (transaction) => {
    const scope: TransactionScope = { transaction, commitCallbacks };
    try {
      return await scopeStorage.run(scope, work);
    } finally {
      scope.transaction = undefined;
    }
  });
  // Sequelize's own afterCommit hook also fires when COMMIT fails.
  for (const callback of commitCallbacks) callback();
  return result;
}

export function runAfterCommit(callback: () => void): void {
  const scope = scopeStorage.getStore();
  if (scope?.transaction) scope.commitCallbacks.push(callback);
  else callback();
}
