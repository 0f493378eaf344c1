import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { DateTimeField } from '../common/DateTimeField';
import { FormTextField } from '../common/FormTextField';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';
import { SwitchRow } from '../ui/SwitchRow';
import { OptionFields } from './OptionFields';

export function SurveyFields({ form, editedPost }: ComposerFieldsProps): ReactElement {
  const { t } = useTranslation('surveys');
  const now = useServerNow();
  const { options, multiple, closesAt } = form.values.survey;
  const savedSurvey = editedPost?.survey;
  // If the first vote arrives during an edit, changed fields stay editable so they can be reverted.
  const isFrozen =
    savedSurvey?.hasVotes === true &&
    multiple === savedSurvey.multiple &&
    JSON.stringify(options) === JSON.stringify(savedSurvey.options.map(({ label }) => label));

  return (
    <>
      <FormTextField
        form={form}
        name="survey.question"
        label={t('fields.question')}
        maxCharacters={MAX_LENGTH.title}
      />
      <OptionFields form={form} isFrozen={isFrozen} />
      <View>
        <SwitchRow
          label={t('fields.multiple')}
          value={multiple}
          disabled={isFrozen || form.isReadOnly}
          onValueChange={(isMultiple) => form.setValue('survey.multiple', isMultiple)}
        />
        <SwitchRow
          label={t('fields.hasCloseTime')}
          value={closesAt !== null}
          disabled={form.isReadOnly}
          onValueChange={(hasCloseTime) =>
            form.setValue('survey.closesAt', hasCloseTime ? '' : null)
          }
        />
        {closesAt !== null && (
          <DateTimeField
            label={t('fields.closesAt')}
            placeholder={t('fields.chooseClosesAt')}
            value={closesAt === '' ? null : new Date(closesAt)}
            minimumDate={now}
            hint={savedSurvey?.closed ? t('fields.reopenHint') : undefined}
            {...form.getFieldProps('survey.closesAt')}
            onChange={(time) => form.setValue('survey.closesAt', time?.toISOString() ?? '')}
          />
        )}
      </View>
    </>
  );
}
