import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useResendCodeMutation } from '../../store/api/accountsApi';
import { spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';

interface ResendCodePromptProps {
  ticket: string;
  onResent: () => void;
}

export function ResendCodePrompt({ ticket, onResent }: ResendCodePromptProps): ReactElement {
  const { t } = useTranslation('accounts');
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [resendCode, { isLoading }] = useResendCodeMutation();

  async function requestNewCode(): Promise<void> {
    await resendCode({ ticket }).unwrap();
    showSnackbar(t('code.resent'));
    onResent();
  }

  return (
    <View style={styles.prompt}>
      <Text variant="caption" tone="muted" align="center">
        {t('code.resendHint')}
      </Text>
      <Button
        variant="text"
        label={t('code.resend')}
        loading={isLoading}
        onPress={() => requestNewCode().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', marginTop: spacing.sm },
});
