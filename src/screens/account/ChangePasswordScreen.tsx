import { changePasswordSchema } from '@quadside/rules/accounts/schemas';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { createNextInputProps } from '../../components/common/createNextInputProps';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { useSnackbar } from '../../components/ui/Snackbar';
import { Text } from '../../components/ui/Text';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useChangePasswordMutation } from '../../store/api/accountsApi';
import { ACCOUNT_TAB } from './accountTab';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const goBack = useGoBack(ACCOUNT_TAB);
  const showSnackbar = useSnackbar();
  const newPasswordRef = useRef<TextInput>(null);
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    schema: changePasswordSchema,
    async onSubmit(input) {
      await changePassword(input).unwrap();
      showSnackbar(t('code.passwordReset.done'));
      goBack();
    },
  });

  return (
    <Screen title={t('changePassword.title')} parent={ACCOUNT_TAB} scrollable>
      <Text tone="muted">{t('changePassword.message')}</Text>
      <FormTextField
        form={form}
        name="currentPassword"
        label={t('fields.currentPassword')}
        secureTextEntry
        autoComplete="current-password"
        autoFocus
        {...createNextInputProps(newPasswordRef)}
      />
      <NewPasswordField ref={newPasswordRef} form={form} label={t('fields.newPassword')} />
      <Button
        size="large"
        label={t('changePassword.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Text variant="caption" tone="muted" align="center">
        {t('changePassword.forgotten')}
      </Text>
    </Screen>
  );
}
