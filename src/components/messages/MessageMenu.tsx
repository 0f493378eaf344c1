import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { ActionMenu, type MenuItem } from '../ui/ActionMenu';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';

interface MessageMenuProps {
  text: string;
  deletionWarning: string;
  onDelete: () => void;
  visible: boolean;
  onClose: () => void;
}

/** The actions on one of the viewer's own messages. */
export function MessageMenu({
  text,
  deletionWarning,
  onDelete,
  ...visibilityProps
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { copyToClipboard } = useServices();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteTitle'),
      message: deletionWarning,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) onDelete();
  }

  const copyItem: MenuItem = {
    label: t('chat.copy'),
    icon: 'content-copy',
    onPress: () => copyToClipboard(text).then(() => showSnackbar(t('chat.copied')), showError),
  };
  const deleteItem: MenuItem = {
    label: t('chat.delete'),
    icon: 'trash-can-outline',
    destructive: true,
    onPress: confirmDeletion,
  };
  const items = text === '' ? [deleteItem] : [copyItem, deleteItem];
  return <ActionMenu {...visibilityProps} title={t('chat.options')} items={items} />;
}
