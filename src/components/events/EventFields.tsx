import { addDuration, HOUR_MS } from '@quadside/rules/common/durations';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { DateTimeField } from '../common/DateTimeField';
import { FormTextField } from '../common/FormTextField';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';

const DEFAULT_DURATION_MS = HOUR_MS;

export function EventFields({ form }: ComposerFieldsProps): ReactElement {
  const { t } = useTranslation('events');
  const now = useServerNow();
  const { startsAt, endsAt } = form.values.event;
  const start = startsAt === null ? null : new Date(startsAt);
  const end = endsAt === null ? null : new Date(endsAt);
  // Outlives a null start, which a browser reports while the date is being retyped.
  const durationMs = useRef<number | null>(null);
  // Outlives the first start, because a picker reports several values on the way to the chosen one.
  const wasEndChosenFirst = useRef(false);

  /** Moves the end with the start, so that the event keeps its duration. */
  function moveEvent(newStart: Date | null): void {
    if (!start && end && durationMs.current === null) wasEndChosenFirst.current = true;
    if (!wasEndChosenFirst.current && start && end && start < end) {
      durationMs.current = end.getTime() - start.getTime();
    }
    form.setValue('event.startsAt', newStart?.toISOString() ?? null);
    if (!newStart || (wasEndChosenFirst.current && end && newStart < end)) return;
    wasEndChosenFirst.current = false;
    setEnd(addDuration(newStart, durationMs.current ?? DEFAULT_DURATION_MS));
  }

  function setEnd(newEnd: Date | null): void {
    form.setValue('event.endsAt', newEnd?.toISOString() ?? null);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="event.title"
        label={t('fields.title')}
        maxCharacters={MAX_LENGTH.title}
      />
      <DateTimeField
        label={t('fields.startsAt')}
        placeholder={t('fields.chooseStartsAt')}
        value={start}
        minimumDate={now}
        {...form.getFieldProps('event.startsAt')}
        onChange={moveEvent}
      />
      <DateTimeField
        label={t('fields.endsAt')}
        placeholder={t('fields.chooseEndsAt')}
        value={end}
        minimumDate={start ?? now}
        {...form.getFieldProps('event.endsAt')}
        onChange={setEnd}
      />
      <FormTextField
        form={form}
        name="event.location"
        label={t('fields.location')}
        maxCharacters={MAX_LENGTH.eventLocation}
      />
    </>
  );
}
