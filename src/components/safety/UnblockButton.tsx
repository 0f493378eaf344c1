import type { UserSummary } from '@quadside/rules/accounts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { useBlockActions } from './useBlockActions';

interface UnblockButtonProps {
  user: UserSummary;
}

export function UnblockButton({ user }: UnblockButtonProps): ReactElement {
  const { t } = useTranslation('safety');
  const { isSaving, unblockUser } = useBlockActions(user);
  return (
    <Button
      variant="outline"
      size="small"
      label={t('blocks.unblock')}
      aria-label={t('blocks.unblockName', { name: user.name })}
      loading={isSaving}
      onPress={unblockUser}
    />
  );
}
