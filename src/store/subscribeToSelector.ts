import type { Store } from '@reduxjs/toolkit';

/** Calls `onChange` whenever the result of `select` changes. Returns an unsubscribe function. */
export function subscribeToSelector<State, Value>(
  store: Store<State>,
  select: (state: NoInfer<State>) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}
