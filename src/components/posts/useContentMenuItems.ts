import { canDeleteContent, canEditContent } from '@quadside/rules/posts/permissions';
import { canReport } from '@quadside/rules/safety/permissions';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useReportSheet } from '../safety/ReportSheetProvider';
import type { MenuItem } from '../ui/ActionMenu';
import { useContentDeletion } from './useContentDeletion';

interface ContentMenuOptions {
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

/** Returns the actions that the viewer may take on a post or a comment. */
export function useContentMenuItems({
  contentType,
  contentId,
  authorId,
  isModerator,
  isReadOnly,
  moderatorItems = [],
  onShare,
  onEdit,
  onDelete,
}: ContentMenuOptions): MenuItem[] {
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

  return items;
}
