import type { ComponentType } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

/** The caller draws the visible label and the error, and passes the theme in. */
export interface DateTimeInputProps {
  /** The accessible name. */
  label: string;
  value: Date | null;
  /** What the field shows on a phone: `value` formatted, or a prompt when it is null. */
  displayText: string;
  /**
   * Receives the start of the chosen minute in the device's time zone, or null while a browser's
   * input is empty or incomplete.
   */
  onChange: (value: Date | null) => void;
  /** Limits what the calendar offers. The caller still validates the value. */
  minimumDate?: Date;
  invalid?: boolean;
  /** The id of the hint or error under the field. */
  messagesId?: string;
  /** Receives a browser's input. A phone's picker cannot take the keyboard focus. */
  focusRef?: (input: { focus: () => void } | null) => void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** The field's box: border, background, padding and height. */
  style: StyleProp<ViewStyle>;
  textStyle: StyleProp<TextStyle>;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
