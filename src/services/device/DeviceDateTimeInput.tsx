import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DateTimeInputProps } from '../dateTimeInput';

/** Opens a date dialog and then a time dialog on Android, and expands a calendar on iOS. */
export function DeviceDateTimeInput({
  label,
  value,
  displayText,
  onChange,
  minimumDate,
  colorScheme,
  accentColor,
  style,
  textStyle,
}: DateTimeInputProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isAndroid = Platform.OS === 'android';

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(startOfMinute(date));
  }

  function openDialogs(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode: 'date',
      value: value ?? getDefaultValue(minimumDate),
      minimumDate,
      onValueChange: (_event, date) =>
        DateTimePickerAndroid.open({ mode: 'time', value: date, onValueChange: handleValueChange }),
    });
  }

  function toggleCalendar(): void {
    Keyboard.dismiss();
    // The calendar always shows a selection, and emits no event when that one is tapped.
    if (!value) onChange(getDefaultValue(minimumDate));
    setIsExpanded(!value || !isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={displayText}
        aria-expanded={isAndroid ? undefined : isExpanded && value !== null}
        onPress={isAndroid ? openDialogs : toggleCalendar}
        style={({ pressed }) => [styles.field, style, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{displayText}</Text>
      </Pressable>
      {isExpanded && value && (
        <DateTimePicker
          mode="datetime"
          display="inline"
          value={value}
          minimumDate={minimumDate}
          themeVariant={colorScheme}
          accentColor={accentColor}
          onValueChange={handleValueChange}
          style={styles.calendar}
        />
      )}
    </>
  );
}

/** The next full hour that is after both now and `minimumDate`. */
function getDefaultValue(minimumDate = new Date()): Date {
  return startOfHour(addHours(max([minimumDate, new Date()]), 1));
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
  calendar: { alignSelf: 'center' },
});
