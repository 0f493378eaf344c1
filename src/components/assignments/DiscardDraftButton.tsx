import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';

interface DiscardDraftButtonProps {
  disabled?: boolean;
  onDiscard: () => void;
}

export function DiscardDraftButton({ disabled, onDiscard }: DiscardDraftButtonProps): ReactElement {
  const { t } = useTranslation('assignments');
  const confirm = useConfirmation();

  async function confirmDiscarding(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('draft.discardConfirm'),
      destructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Button
      variant="dangerText"
      label={t('draft.discard')}
      disabled={disabled}
      onPress={confirmDiscarding}
    />
  );
}
