import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { DateTimeField } from '../common/DateTimeField';
import { FormTextField } from '../common/FormTextField';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';
import { SwitchRow } from '../ui/SwitchRow';
import { SCORE_FIELD_PROPS } from './scoreFieldProps';

export function AssignmentTitleField({ form }: ComposerFieldsProps): ReactElement {
  const { t } = useTranslation('assignments');
  return (
    <FormTextField
      form={form}
      name="assignment.title"
      label={t('fields.title')}
      maxCharacters={MAX_LENGTH.title}
    />
  );
}

export function AssignmentSettingsFields({ form, editedPost }: ComposerFieldsProps): ReactElement {
  const { t } = useTranslation('assignments');
  const now = useServerNow();
  const { dueAt, allowLate } = form.values.assignment;

  // "Due 23:59" includes the whole of that minute.
  function setDueMinute(minuteStart: Date | null): void {
    const minuteEnd = minuteStart && addDuration(minuteStart, MINUTE_MS - 1).toISOString();
    form.setValue('assignment.dueAt', minuteEnd);
  }

  return (
    <>
      <DateTimeField
        label={t('fields.dueAt')}
        placeholder={t('fields.chooseDueAt')}
        value={dueAt === null ? null : new Date(dueAt)}
        minimumDate={now}
        hint={editedPost?.assignment?.state === 'ended' ? t('fields.reopenHint') : undefined}
        error={form.getError('assignment.dueAt')}
        onChange={setDueMinute}
      />
      <FormTextField
        {...SCORE_FIELD_PROPS}
        form={form}
        name="assignment.maxScore"
        label={t('fields.maxScore')}
      />
      <SwitchRow
        label={t('fields.allowLate')}
        description={t('fields.allowLateHint')}
        value={allowLate}
        onValueChange={(isAllowed) => form.setValue('assignment.allowLate', isAllowed)}
      />
    </>
  );
}
