import { CODE_LENGTH } from '@quadside/rules/accounts/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import type { Form } from '../../hooks/useForm';
import { fonts, textVariants } from '../../styles/typography';
import { FormTextField } from '../common/FormTextField';

interface CodeFieldProps extends TextInputProps {
  form: Form<{ code: string }>;
}

/** Has no `maxLength`, which would truncate a code that is pasted with spaces. */
export function CodeField(props: CodeFieldProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      {...props}
      name="code"
      label={t('fields.code', { length: CODE_LENGTH })}
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...fonts.monospace,
    minHeight: 56,
    fontSize: textVariants.codeLarge.fontSize,
    letterSpacing: textVariants.codeLarge.letterSpacing,
    textAlign: 'center',
  },
});
