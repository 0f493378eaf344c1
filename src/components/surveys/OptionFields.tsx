import {
  MAX_LENGTH,
  MAX_SURVEY_OPTION_COUNT,
  MIN_SURVEY_OPTION_COUNT,
} from '@quadside/rules/common/limits';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../styles/scales';
import { fonts } from '../../styles/typography';
import { FormTextField } from '../common/FormTextField';
import type { ComposerFieldsProps } from '../posts/postKindDefinition';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface OptionFieldsProps extends Pick<ComposerFieldsProps, 'form'> {
  isFrozen: boolean;
}

export function OptionFields({ form, isFrozen }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation(['surveys', 'errors']);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const { options } = form.values.survey;
  const canAdd = !isFrozen && options.length < MAX_SURVEY_OPTION_COUNT;
  const canRemove = !isFrozen && options.length > MIN_SURVEY_OPTION_COUNT;

  function addOption(): void {
    setAddedIndex(options.length);
    form.setValue('survey.options', [...options, '']);
  }

  function removeOption(removedIndex: number): void {
    const remainingOptions = options.filter((_label, index) => index !== removedIndex);
    form.setValue('survey.options', remainingOptions);
  }

  return (
    <View style={styles.fields}>
      <Text variant="label" style={fonts.bold}>
        {t('fields.options')}
      </Text>
      {isFrozen && (
        <Banner variant="box" tone="muted" icon="lock-outline" message={t('errors:surveyFrozen')} />
      )}
      {options.map((_label, index) => (
        <FormTextField
          key={index}
          ref={(input) => {
            inputs.current[index] = input;
          }}
          form={form}
          name={`survey.options[${index}]`}
          label={t('fields.option', { number: index + 1 })}
          labelHidden
          autoFocus={index === addedIndex}
          editable={!isFrozen}
          maxCharacters={isFrozen ? undefined : MAX_LENGTH.surveyOption}
          enterKeyHint={index < options.length - 1 ? 'next' : 'done'}
          submitBehavior={index < options.length - 1 ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          leading={
            <Text aria-hidden tone="muted">
              {index + 1}
            </Text>
          }
          trailing={
            canRemove && (
              <IconButton
                icon="close"
                iconSize={18}
                tone="muted"
                label={t('fields.removeOption', { number: index + 1 })}
                disabled={form.isReadOnly}
                onPress={() => removeOption(index)}
              />
            )
          }
        />
      ))}
      {canAdd && (
        <Button
          variant="text"
          icon="plus"
          label={t('fields.addOption')}
          disabled={form.isReadOnly}
          onPress={addOption}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
});
