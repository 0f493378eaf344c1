import { countCharacters } from '@quadside/rules/common/text';
import {
  useId,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';

import { spacing } from '../../styles/scales';
import type { ButtonAction } from './Button';
import { FieldMessages } from './FieldMessages';
import type { GlyphName } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { PageFooter } from './PageFooter';

interface EntryBarProps extends Pick<TextInputProps, 'selection' | 'onSelectionChange'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  /** The id of the input's list of suggestions. */
  'aria-controls'?: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Identifies a key press that sends the text instead of editing it. */
  isSendShortcut?: (event: TextInputKeyPressEvent) => boolean;
  sendLabel?: string;
  sending?: boolean;
  /** Disables sending. The text stays editable. */
  disabled?: boolean;
  readOnly?: boolean;
  /** Allows sending without text, as when files are attached. */
  allowEmpty?: boolean;
  maxCharacters?: number;
  error?: string;
  leadingAction?: ButtonAction & { icon: GlyphName };
  ref?: Ref<TextInput>;
  /** Content above the input, such as attached files. */
  children?: ReactNode;
}

/** The comment and message input, for the `footer` of a page. */
export function EntryBar({
  label,
  placeholder = label,
  value,
  'aria-controls': suggestionsId,
  onChangeText,
  selection,
  onSelectionChange,
  onSend,
  isSendShortcut,
  sendLabel,
  sending = false,
  disabled = false,
  readOnly,
  allowEmpty = false,
  maxCharacters = Infinity,
  error,
  leadingAction,
  ref,
  children,
}: EntryBarProps): ReactElement {
  const { t } = useTranslation('ui');
  const messagesId = useId();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const characterCount = countCharacters(value);
  const isSendable = (allowEmpty || characterCount > 0) && characterCount <= maxCharacters;

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendShortcut?.(event)) return;
    event.preventDefault();
    if (isSendable && !disabled && !sending) onSend();
  }

  function handleSendPress(): void {
    // A browser has moved the focus to the button, which an empty input is about to disable.
    if (Platform.OS === 'web') inputRef.current?.focus();
    onSend();
  }

  return (
    <PageFooter style={styles.bar}>
      {children}
      <View style={styles.row}>
        {leadingAction && (
          <IconButton {...leadingAction} tone="accent" style={styles.leadingAction} />
        )}
        <InputBox
          ref={inputRef}
          multiline
          aria-label={label}
          aria-describedby={messagesId}
          aria-controls={suggestionsId}
          placeholder={placeholder}
          value={value}
          readOnly={readOnly}
          onChangeText={onChangeText}
          selection={selection}
          onSelectionChange={onSelectionChange}
          onKeyPress={handleKeyPress}
          invalid={Boolean(error)}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          filled
          icon="send"
          iconSize={20}
          label={sendLabel ?? t('send')}
          loading={sending}
          disabled={disabled || !isSendable}
          onPress={handleSendPress}
          style={styles.send}
        />
      </View>
      <FieldMessages id={messagesId} value={value} error={error} maxCharacters={maxCharacters} />
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  // When a keyboard leaves too little height, the children are cropped and the input stays in view.
  bar: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  leadingAction: { marginHorizontal: -spacing.sm },
  box: { flex: 1 },
  input: { maxHeight: 124 },
  send: { marginBottom: 2 },
});
