import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface LoginDomainFieldProps {
  appliedDomain: string | undefined;
  error: string | undefined;
  isLoading: boolean;
  onApply: (domain: string) => void;
}

/** Asks for the domain that turns a sheet's bare logins into addresses. */
export function LoginDomainField({
  appliedDomain,
  error,
  isLoading,
  onApply,
}: LoginDomainFieldProps): ReactElement {
  const { t } = useTranslation('roster');
  const [domain, setDomain] = useState(appliedDomain ?? '');

  function applyDomain(): void {
    if (!isLoading) onApply(domain.trim());
  }

  return (
    <>
      <TextField
        label={t('import.domainLabel')}
        hint={t('import.domainHint')}
        placeholder={t('import.domainPlaceholder')}
        error={error}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={domain}
        onChangeText={setDomain}
        onSubmitEditing={applyDomain}
      />
      {domain.trim() !== appliedDomain && (
        <Button
          variant="outline"
          label={t('import.applyDomain')}
          loading={isLoading}
          onPress={applyDomain}
        />
      )}
    </>
  );
}
