import { canDeleteContent, canEditContent } from '@quadside/rules/posts/permissions';
import { canReport } from '@quadside/rules/safety/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles/scales';
import { useReportSheet } from '../safety/ReportSheetProvider';
import type { MenuItem } from '../ui/ActionMenu';
import { Menu } from '../ui/Menu';
import { useContentDeletion } from './useContentDeletion';

interface ContentMenuProps {
  contentType: 'post' | 'comment';
  contentId: string;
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
  contentId,
  authorId,
  isModerator,
  isReadOnly,
  moderatorItems = [],
  onShare,
  onEdit,
  onDelete,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation(['posts', 'common', 'safety']);
  const viewer = useCurrentUser();
  const confirmDeletion = useContentDeletion(contentType, onDelete);
  const openReportSheet = useReportSheet();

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
  if (!isReadOnly && canReport(viewer.id, authorId)) {
    items.push({
      label: t(`safety:report.title.${contentType}`),
      icon: 'flag-outline',
      onPress: () => openReportSheet({ type: contentType, id: contentId }),
    });
  }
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
