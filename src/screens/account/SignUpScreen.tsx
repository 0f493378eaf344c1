import { signUpSchema } from '@quadside/rules/accounts/schemas';
import type { UserRole } from '@quadside/rules/accounts/types';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../../components/account/inputProps';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { RoleField } from '../../components/account/RoleField';
import { createNextInputProps } from '../../components/common/createNextInputProps';
import { FormTextField } from '../../components/common/FormTextField';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { useSignUpMutation } from '../../store/api/accountsApi';
import { verificationStarted } from '../../store/verificationSlice';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const emailInputRef = useRef<TextInput>(null);
  const passwordInputRef = useRef<TextInput>(null);
  const [signUp] = useSignUpMutation();
  const form = useForm({
    // The role has no default, because its owner cannot change it later.
    initialValues: { role: null as UserRole | null, name: '', email: '', password: '' },
    schema: signUpSchema,
    async onSubmit(input) {
      const { ticket } = await signUp(input).unwrap();
      if (!navigation.isFocused()) return;
      dispatch(verificationStarted({ purpose: 'signUp', email: input.email, ticket }));
      navigation.navigate('Code');
    },
  });

  return (
    <Screen title={t('signUp.title')} scrollable>
      <RoleField
        value={form.values.role}
        {...form.getFieldProps('role')}
        onChange={(role) => form.setValue('role', role)}
      />
      <FormTextField
        form={form}
        name="name"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        {...NAME_INPUT_PROPS}
        {...createNextInputProps(emailInputRef)}
      />
      <FormTextField
        ref={emailInputRef}
        form={form}
        name="email"
        label={t('fields.email')}
        hint={t('signUp.emailHint')}
        {...EMAIL_INPUT_PROPS}
        {...createNextInputProps(passwordInputRef)}
      />
      <NewPasswordField ref={passwordInputRef} form={form} label={t('fields.password')} />
      <Button
        size="large"
        label={t('signUp.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant="mutedText"
        size="small"
        label={t('signUp.privacy')}
        disabled={form.isReadOnly}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
