import { MAX_LENGTH, MIN_LENGTH } from '@quadside/rules/common/limits';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Form } from '../../hooks/useForm';
import { FormTextField } from '../common/FormTextField';

/** The constraints on a password that iOS generates. */
const PASSWORD_RULES = `minlength: ${MIN_LENGTH.password}; maxlength: ${MAX_LENGTH.password};`;

interface NewPasswordFieldProps {
  form: Form<{ password: string }>;
  label: string;
  ref: Ref<TextInput>;
}

/** The last field of its form, so its return key submits. */
export function NewPasswordField(props: NewPasswordFieldProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      {...props}
      name="password"
      hint={t('fields.passwordHint', { min: MIN_LENGTH.password })}
      secureTextEntry
      autoComplete="new-password"
      passwordRules={PASSWORD_RULES}
      enterKeyHint="go"
      onSubmitEditing={props.form.submit}
    />
  );
}
