import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldStateProps } from '../../hooks/useInvalidFieldFocus';
import { useServerNow } from '../../hooks/useServerNow';
import { DateTimeField } from '../common/DateTimeField';

interface DueTimeFieldProps extends FieldStateProps {
  label: string;
  value: string | null;
  hint?: string;
  onChange: (dueAt: string | null) => void;
}

/** Reports the end of the picked minute, because "due 23:59" includes the whole of that minute. */
export function DueTimeField({ value, onChange, ...fieldProps }: DueTimeFieldProps): ReactElement {
  const { t } = useTranslation('assignments');
  const now = useServerNow();
  return (
    <DateTimeField
      {...fieldProps}
      placeholder={t('fields.chooseDueAt')}
      value={value === null ? null : new Date(value)}
      minimumDate={now}
      onChange={(minuteStart) =>
        onChange(minuteStart && addDuration(minuteStart, MINUTE_MS - 1).toISOString())
      }
    />
  );
}
