import { useEffectEvent, useLayoutEffect, useRef } from 'react';

/**
 * Keeps a form in step with the server's copy of what it edits. Calls `resetForm` when `saved`
 * changes, unless the form holds edits: values that match neither the old copy nor the new one.
 */
export function useResetOnSavedChange<Saved>(
  saved: Saved,
  matchesForm: (saved: Saved) => boolean,
  resetForm: () => void,
): void {
  const previousSaved = useRef(saved);
  const resetUneditedForm = useEffectEvent(() => {
    if (matchesForm(previousSaved.current) || matchesForm(saved)) resetForm();
    previousSaved.current = saved;
  });
  useLayoutEffect(() => resetUneditedForm(), [saved]);
}
