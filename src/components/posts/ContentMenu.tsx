import { canDeleteContent, canEditContent } from '@quadside/rules/posts/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { spacing } from '../../styles/scales';
import type { MenuItem } from '../ui/ActionMenu';
import { useConfirmation } from '../ui/Confirmation';
import { Menu } from '../ui/Menu';

interface ContentMenuProps {
  contentType: 'post' | 'comment';
  authorId: string | null;
  isModerator: boolean;
  isReadOnly: boolean;
  moderatorItems?: MenuItem[];
  onShare?: () => void;
  onEdit?: () => void;
  onDelete: () => Promise<unknown>;
}

/** The overflow menu of a post or a comment, with the actions that the viewer may take. */
export function ContentMenu({
  contentType,
  authorId,
  isModerator,
  isReadOnly,
  moderatorItems = [],
  onShare,
  onEdit,
  onDelete,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const viewer = useCurrentUser();
  const confirm = useConfirmation();
  const showError = useErrorSnackbar();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${contentType}.deleteTitle`),
      message: t(`${contentType}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await onDelete().catch(showError);
  }

  const items: MenuItem[] = [];
  if (onShare) {
    items.push({
      label: t('common:links.sharePost'),
      icon: 'share-variant-outline',
      onPress: onShare,
    });
  }
  if (!isReadOnly && onEdit && canEditContent(viewer.id, authorId)) {
    items.push({ label: t(`${contentType}.edit`), icon: 'pencil-outline', onPress: onEdit });
  }
  if (!isReadOnly && isModerator) items.push(...moderatorItems);
  if (!isReadOnly && canDeleteContent(viewer.id, authorId, isModerator)) {
    items.push({
      label: t(`${contentType}.delete`),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: confirmDeletion,
    });
  }

  return (
    <Menu
      label={t(`${contentType}.options`)}
      items={items}
      iconSize={20}
      tone="muted"
      style={styles.trigger}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the author's line taller.
  trigger: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
