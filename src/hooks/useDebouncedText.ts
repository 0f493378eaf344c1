import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed `typedText` once typing has paused, or as soon as it is cleared. */
export function useDebouncedText(typedText: string): string {
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const delayMs = typedText === '' ? 0 : DEBOUNCE_DELAY_MS;
    const timer = setTimeout(() => setDebouncedText(typedText.trim()), delayMs);
    return () => clearTimeout(timer);
  }, [typedText]);

  return debouncedText;
}
