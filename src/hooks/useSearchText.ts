import { useState } from 'react';
import { useDebouncedText } from './useDebouncedText';

interface SearchText {
  /** The `value` and `onChangeText` of the search field. */
  fieldProps: { value: string; onChangeText: (text: string) => void };
  /** The trimmed text to search for, once typing has paused. */
  searchText: string;
}

export function useSearchText(): SearchText {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedText(typedText);
  return { fieldProps: { value: typedText, onChangeText: setTypedText }, searchText };
}
