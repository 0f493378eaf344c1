import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';
import { SwitchRow } from '../ui/SwitchRow';
import { DueTimeField } from './DueTimeField';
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
  const { t } = useTranslation(['assignments', 'grading']);
  const { dueAt, allowLate, holdScores } = form.values.assignment;

  return (
    <>
      <DueTimeField
        label={t('fields.dueAt')}
        value={dueAt}
        hint={editedPost?.assignment?.state === 'ended' ? t('fields.reopenHint') : undefined}
        {...form.getFieldProps('assignment.dueAt')}
        onChange={(value) => form.setValue('assignment.dueAt', value)}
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
        disabled={form.isReadOnly}
        onValueChange={(isAllowed) => form.setValue('assignment.allowLate', isAllowed)}
      />
      {!editedPost && (
        <SwitchRow
          label={t('grading:hold.field')}
          description={t('grading:hold.fieldHint')}
          value={holdScores}
          disabled={form.isReadOnly}
          onValueChange={(isHeld) => form.setValue('assignment.holdScores', isHeld)}
        />
      )}
    </>
  );
}
