import { useId, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import type { FieldStateProps } from '../../hooks/useInvalidFieldFocus';
import { spacing } from '../../styles/scales';
import { fonts, textVariants } from '../../styles/typography';
import { FieldMessages } from './FieldMessages';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

interface TextFieldProps
  extends FieldStateProps, Omit<InputBoxProps, 'invalid' | 'borderRadius' | 'boxStyle'> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  hint?: string;
  /** Shows a counter near this limit. Longer text is kept, for the form's schema to refuse. */
  maxCharacters?: number;
  /** The initial height of a `multiline` field, which then grows with its text. */
  minLines?: number;
  /** The width at the default text size, for a short value such as a score. */
  width?: number;
  /** Text after the outline, such as "/ 100". */
  suffix?: string;
}

/** A labelled input. With `secureTextEntry` it has a button that reveals the password. */
export function TextField({
  label,
  labelHidden = false,
  hint,
  error,
  focusRef,
  maxCharacters,
  minLines = 4,
  width,
  suffix,
  secureTextEntry = false,
  trailing,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const messagesId = useId();
  const fontScale = useFontScale();
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useImperativeHandle(focusRef, () => inputRef.current as TextInput, []);
  const minHeight = minLines * textVariants.body.lineHeight + 2 * spacing.md;

  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      iconSize={20}
      tone="muted"
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <InputBox
          ref={inputRef}
          aria-label={label}
          aria-describedby={messagesId}
          // iOS keeps the caret above the keyboard only when the page does the scrolling.
          scrollEnabled={!inputProps.multiline}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          trailing={secureTextEntry ? revealButton : trailing}
          boxStyle={width === undefined ? styles.fill : { width: width * fontScale }}
          style={[inputProps.multiline && { minHeight }, style]}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
      </View>
      <FieldMessages
        id={messagesId}
        value={inputProps.value}
        hint={hint}
        error={error}
        maxCharacters={maxCharacters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: fonts.bold,
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
