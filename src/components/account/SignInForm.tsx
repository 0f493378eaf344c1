import { signInSchema, type SignInInput } from '@quadside/rules/accounts/schemas';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useForm } from '../../hooks/useForm';
import { useSignInMutation } from '../../store/api/accountsApi';
import { startSession } from '../../store/sessionThunks';
import { emailSuggested } from '../../store/verificationSlice';
import { spacing } from '../../styles/scales';
import { createNextInputProps } from '../common/createNextInputProps';
import { FormTextField } from '../common/FormTextField';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { EMAIL_INPUT_PROPS } from './inputProps';

export function SignInForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const { SignInFooter } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const passwordInputRef = useRef<TextInput>(null);
  const [requestCredentials] = useSignInMutation();

  async function signIn(input: SignInInput): Promise<void> {
    await dispatch(startSession(await requestCredentials(input).unwrap()));
  }

  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: signIn,
  });

  function openForgotPassword(): void {
    dispatch(emailSuggested(form.values.email));
    navigation.navigate('ForgotPassword');
  }

  return (
    <>
      <FormTextField
        form={form}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...createNextInputProps(passwordInputRef)}
      />
      <View>
        <FormTextField
          ref={passwordInputRef}
          form={form}
          name="password"
          label={t('fields.password')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={openForgotPassword}
          style={styles.forgotPassword}
        />
        <Button
          size="large"
          label={t('signIn.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
      <Text tone="muted" align="center">
        {t('signIn.or')}
      </Text>
      <Button
        size="large"
        variant="outline"
        label={t('signIn.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      {SignInFooter && <SignInFooter onSignIn={(input) => signIn(input).catch(showError)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the label, rather than its touch area, with the field's edge.
  forgotPassword: { alignSelf: 'flex-end', marginRight: -spacing.md, marginBottom: spacing.sm },
});
