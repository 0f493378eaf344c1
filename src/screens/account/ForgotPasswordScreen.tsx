import { forgotPasswordSchema } from '@quadside/rules/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { EMAIL_INPUT_PROPS } from '../../components/account/inputProps';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useStartPasswordResetMutation } from '../../store/api/accountsApi';
import { selectSuggestedEmail, verificationStarted } from '../../store/verificationSlice';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const suggestedEmail = useAppSelector(selectSuggestedEmail);
  const [startPasswordReset] = useStartPasswordResetMutation();
  const form = useForm({
    initialValues: { email: suggestedEmail },
    schema: forgotPasswordSchema,
    async onSubmit({ email }) {
      const { ticket } = await startPasswordReset({ email }).unwrap();
      if (!navigation.isFocused()) return;
      dispatch(verificationStarted({ purpose: 'passwordReset', email, ticket }));
      navigation.navigate('Code');
    },
  });

  return (
    <Screen title={t('forgotPassword.title')} scrollable>
      <FormIntroduction
        icon="lock-reset"
        heading={t('forgotPassword.heading')}
        message={t('forgotPassword.message')}
      />
      <FormTextField
        form={form}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        size="large"
        label={t('forgotPassword.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </Screen>
  );
}
