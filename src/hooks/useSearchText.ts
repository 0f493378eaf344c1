import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

interface SearchText {
  /** The `value` and `onChangeText` of the search field. */
  fieldProps: { value: string; onChangeText: (text: string) => void };
  /** The trimmed text to search for, once typing has paused. */
  searchText: string;
}

export function useSearchText(): SearchText {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    const delayMs = typedText === '' ? 0 : DEBOUNCE_DELAY_MS;
    const timer = setTimeout(() => setSearchText(typedText.trim()), delayMs);
    return () => clearTimeout(timer);
  }, [typedText]);

  return { fieldProps: { value: typedText, onChangeText: setTypedText }, searchText };
}
