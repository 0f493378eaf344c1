import { useDeferredValue, useLayoutEffect, useState } from 'react';

/** False in a component's first frame, and true from the render that follows it. */
export function useHasPainted(): boolean {
  const isDeferredRenderDone = useDeferredValue(true, false);
  // Every store update restarts a deferred render, so costly content must not mount in that one.
  const [hasPainted, setHasPainted] = useState(false);
  useLayoutEffect(() => setHasPainted(isDeferredRenderDone), [isDeferredRenderDone]);
  return hasPainted;
}
