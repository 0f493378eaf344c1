import { format, parseISO } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from '../../src/services/dateTimeInput';

// Without a maximum, Chromium's year segment takes six digits before it moves on to the hour.
const MAX_VALUE = '9999-12-31T23:59';

export function BrowserDateTimeInput({
  label,
  value,
  onChange,
  minimumDate,
  invalid,
  messagesId,
  focusRef,
  colorScheme,
  accentColor,
  style,
  textStyle,
}: DateTimeInputProps): ReactElement {
  // Null unless focused. A half-typed time can fall in a daylight saving gap, and formatting it
  // back from `value` would rewrite the segment being edited.
  const [editedText, setEditedText] = useState<string | null>(null);
  const valueText = value ? format(value, "yyyy-MM-dd'T'HH:mm") : '';
  const { color, fontFamily, fontSize } = StyleSheet.flatten([textStyle]);

  function handleChange(text: string): void {
    setEditedText(text);
    onChange(text ? parseISO(text) : null);
  }

  return (
    <View
      style={[
        styles.field,
        style,
        editedText !== null && [styles.focused, { outlineColor: accentColor }],
      ]}
    >
      <input
        ref={focusRef}
        type="datetime-local"
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={messagesId}
        value={editedText ?? valueText}
        min={minimumDate && format(minimumDate, "yyyy-MM-dd'T00:00'")}
        max={MAX_VALUE}
        onChange={(event) => handleChange(event.target.value)}
        onFocus={() => setEditedText(valueText)}
        onBlur={() => setEditedText(null)}
        style={{
          ...INPUT_STYLE,
          color: color?.toString(),
          fontFamily,
          fontSize,
          colorScheme,
          accentColor,
        }}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'transparent',
};

const styles = StyleSheet.create({
  field: { flexDirection: 'row' },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
});
