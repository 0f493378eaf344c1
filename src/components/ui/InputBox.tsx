import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, sizes, spacing } from '../../styles/scales';
import { fonts, textVariants } from '../../styles/typography';

export interface InputBoxProps extends TextInputProps {
  value: string;
  invalid?: boolean;
  /** Suspends editing, as during a request. Use `editable` for a text that cannot be changed. */
  readOnly?: boolean;
  borderRadius?: number;
  /** Content inside the outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The outlined input that TextField, SearchField and EntryBar share. */
export function InputBox({
  invalid = false,
  borderRadius = radius.md,
  leading,
  trailing,
  boxStyle,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, readOnly, editable = true } = inputProps;

  return (
    <View style={[styles.box, boxStyle]}>
      {/* The outline is a separate layer so that a change of its width does not move the text. */}
      <View
        style={[
          styles.outline,
          { borderRadius },
          isFocused && styles.focused,
          invalid && styles.invalid,
          invalid && isFocused && styles.focusedInvalid,
        ]}
      />
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accent}
        {...inputProps}
        aria-invalid={invalid}
        // A phone's read-only input loses the focus and the keyboard, so its edits are ignored instead.
        readOnly={Platform.OS === 'web' ? readOnly : undefined}
        onChangeText={(text) => !readOnly && onChangeText?.(text)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          (readOnly || !editable) && styles.readOnly,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  box: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: sizes.border,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.panel,
  },
  focused: { borderWidth: 2, borderColor: palette.accent },
  invalid: { borderWidth: 2, borderColor: palette.error },
  focusedInvalid: { borderWidth: 3 },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  // A lineHeight misaligns the text of a single-line input on iOS.
  input: {
    ...fonts.regular,
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: palette.text,
  },
  readOnly: { color: palette.textMuted },
  multiline: {
    paddingVertical: spacing.md,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
