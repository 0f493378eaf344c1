import { isCompleteCode, normalizeCode } from '@quadside/rules/accounts/codes';
import { verifyCodeSchema } from '@quadside/rules/accounts/schemas';
import type { VerificationTicket } from '@quadside/rules/accounts/types';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { useConfirmSignUpMutation } from '../../store/api/accountsApi';
import { startSession } from '../../store/sessionThunks';
import { Button } from '../ui/Button';
import { CodeField } from './CodeField';
import { ResendCodePrompt } from './ResendCodePrompt';

export function ConfirmSignUpForm({ ticket }: VerificationTicket): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const [confirmSignUp] = useConfirmSignUpMutation();
  const form = useForm({
    initialValues: { code: '' },
    schema: verifyCodeSchema,
    toRequest: (values) => ({ ...values, ticket }),
    onSubmit: async (input) => dispatch(startSession(await confirmSignUp(input).unwrap())),
  });

  const code = normalizeCode(form.values.code);
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (isCompleteCode(code)) submitCode();
  }, [code]);

  return (
    <>
      <CodeField form={form} enterKeyHint="go" onSubmitEditing={form.submit} />
      <Button
        size="large"
        label={t('code.signUp.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCodePrompt ticket={ticket} onResent={form.reset} />
    </>
  );
}
