import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../contexts/AppearanceContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import type { FieldStateProps } from '../../hooks/useInvalidFieldFocus';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { DateTimeInputProps } from '../../services/dateTimeInput';
import { radius, sizes, spacing } from '../../styles/scales';
import { fonts, textVariants } from '../../styles/typography';
import { FieldMessages } from '../ui/FieldMessages';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface DateTimeFieldProps
  extends
    FieldStateProps,
    Pick<DateTimeInputProps, 'label' | 'value' | 'onChange' | 'minimumDate'> {
  placeholder: string;
  hint?: string;
}

/** The platform's date and time picker, drawn like a TextField. */
export function DateTimeField({
  placeholder,
  hint,
  error,
  readOnly,
  ...inputProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimeInput } = useServices();
  const { formatDayAndTime } = useDateFormatters();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const messagesId = useId();
  const { label, value } = inputProps;
  const displayText = value ? formatDayAndTime(value) : placeholder;
  const isInvalid = Boolean(error);

  if (readOnly) {
    return <TextField editable={false} label={label} value={displayText} hint={hint} />;
  }
  return (
    <View style={styles.field}>
      <Text variant="label" style={fonts.bold}>
        {label}
      </Text>
      <DateTimeInput
        {...inputProps}
        displayText={displayText}
        invalid={isInvalid}
        messagesId={messagesId}
        colorScheme={palette.scheme}
        accentColor={palette.accent}
        style={[styles.box, isInvalid && styles.invalid]}
        textStyle={[styles.text, !value && styles.placeholder]}
      />
      <FieldMessages id={messagesId} value={displayText} hint={hint} error={error} />
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radius.md,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.panel,
  },
  invalid: { borderWidth: 2, borderColor: palette.error },
  text: { ...textVariants.body, color: palette.text },
  placeholder: { color: palette.textMuted },
}));
