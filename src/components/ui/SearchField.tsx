import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { radius } from '../../styles/scales';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'ref'> {
  /** The placeholder and the accessible name. */
  label: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <InputBox
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      borderRadius={radius.pill}
      leading={<Icon name="magnify" size={20} tone="muted" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            tone="muted"
            label={t('clearSearch')}
            onPress={clearText}
          />
        )
      }
      {...inputProps}
    />
  );
}
