import { flattenMentions, type Mention } from '@quadside/rules/mentions/format';
import { useId, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { applyTextEdit, findMentionQuery, insertMention } from './mentionEditing';

interface MentionInput {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'> & {
    ref: RefObject<TextInput | null>;
    value: string;
    'aria-controls': string | undefined;
    onChangeText: (text: string) => void;
  };
  /** Null unless the caret follows an unfinished `@name`. */
  pickerProps: { id: string; searchText: string; onSelect: (mention: Mention) => void } | null;
}

/** Lets a text field edit `markup` while it shows each mention as `@Name`. */
export function useMentionInput(markup: string, onChange: (markup: string) => void): MentionInput {
  const ref = useRef<TextInput>(null);
  const pickerId = useId();
  const [caretIndex, setCaretIndex] = useState(0);
  // The selection is controlled only after an insertion: controlling it always disturbs typing.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const query = findMentionQuery(markup, caretIndex);

  function selectMention(mention: Mention): void {
    if (!query) return;
    const result = insertMention(markup, query, mention);
    ref.current?.focus();
    onChange(result.markup);
    setSelection({ start: result.caretIndex, end: result.caretIndex });
  }

  return {
    inputProps: {
      ref,
      selection,
      'aria-controls': query ? pickerId : undefined,
      value: flattenMentions(markup),
      onChangeText(text): void {
        setSelection(undefined);
        onChange(applyTextEdit(markup, text));
      },
      onSelectionChange({ nativeEvent }): void {
        setSelection(undefined);
        setCaretIndex(nativeEvent.selection.end);
      },
    },
    pickerProps: query && { id: pickerId, searchText: query.searchText, onSelect: selectMention },
  };
}
