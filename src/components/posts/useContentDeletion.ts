import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useConfirmation } from '../ui/Confirmation';

/** Returns a function that asks for confirmation, runs `onDelete` and reports its failure. */
export function useContentDeletion(
  contentType: 'post' | 'comment',
  onDelete: () => Promise<unknown>,
): () => Promise<void> {
  const { t } = useTranslation(['posts', 'common']);
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${contentType}.deleteTitle`),
      message: t(`${contentType}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await onDelete().catch(showError);
  };
}
