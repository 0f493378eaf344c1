import { resetPasswordSchema } from '@quadside/rules/accounts/schemas';
import type { VerificationTicket } from '@quadside/rules/accounts/types';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { useResetPasswordMutation } from '../../store/api/accountsApi';
import { startSession } from '../../store/sessionThunks';
import { createNextInputProps } from '../common/createNextInputProps';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/Snackbar';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodePrompt } from './ResendCodePrompt';

export function ResetPasswordForm({ ticket }: VerificationTicket): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const passwordInputRef = useRef<TextInput>(null);
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: resetPasswordSchema,
    toRequest: (values) => ({ ...values, ticket }),
    async onSubmit(input) {
      await dispatch(startSession(await resetPassword(input).unwrap()));
      showSnackbar(t('code.passwordReset.done'));
    },
  });

  return (
    <>
      <CodeField form={form} {...createNextInputProps(passwordInputRef)} />
      <NewPasswordField ref={passwordInputRef} form={form} label={t('fields.newPassword')} />
      <Button
        size="large"
        label={t('code.passwordReset.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCodePrompt ticket={ticket} onResent={() => form.setValue('code', '')} />
    </>
  );
}
