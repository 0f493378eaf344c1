import { useEffect, useRef } from 'react';

interface Focusable {
  focus: () => void;
}

type FocusRef = (control: Focusable | null) => void;

export interface FieldStateProps {
  readOnly?: boolean;
  error?: string;
  /** Attached to the control that a failed submission focuses. */
  focusRef?: FocusRef;
}

/** Returns a ref for each invalid field's control. The first is focused after each submission. */
export function useInvalidFieldFocus(submitCount: number, isSubmitting: boolean): FocusRef {
  const firstControlRef = useRef<Focusable>(null);

  useEffect(() => {
    if (!isSubmitting) firstControlRef.current?.focus();
  }, [submitCount, isSubmitting]);

  // A new function makes React detach every field, and then attach them in tree order.
  return (control) => {
    if (control === null) firstControlRef.current = null;
    else firstControlRef.current ??= control;
  };
}
