import type { Forum } from '@quadside/rules/forums/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatFacts } from '../../utils/formatFacts';
import { LinkedText } from '../common/LinkedText';
import { useGradesMenuItems } from '../gradebook/useGradesMenuItems';
import { useMuteMenuItem } from '../moderation/useMuteMenuItem';
import type { MenuItem } from '../ui/ActionMenu';
import { Dialog } from '../ui/Dialog';
import { Menu } from '../ui/Menu';
import { JoinCodeCard } from './JoinCodeCard';
import { useShareInvitation } from './useShareInvitation';

interface ForumMenuProps {
  forum: Forum;
}

export function ForumMenu({ forum }: ForumMenuProps): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const navigation = useAppNavigation();
  const shareInvitation = useShareInvitation(forum);
  const gradesItems = useGradesMenuItems(forum);
  const muteItem = useMuteMenuItem(forum);
  const [isAboutVisible, setIsAboutVisible] = useState(false);
  const invitationItem: MenuItem = {
    icon: 'share-variant-outline',
    label: t('common:links.shareInvitation'),
    onPress: shareInvitation,
  };

  return (
    <>
      <Menu
        title={forum.name}
        label={t(`menu.label.${forum.type}`)}
        items={[
          ...gradesItems,
          {
            icon: 'information-outline',
            label: t('menu.about'),
            onPress: () => setIsAboutVisible(true),
          },
          ...(forum.archivedAt ? [] : [invitationItem]),
          muteItem,
          {
            icon: 'logout',
            label: t(`leave.title.${forum.type}`),
            destructive: true,
            onPress: () => navigation.navigate('LeaveForum', { forumId: forum.id }),
          },
        ]}
      />
      <Dialog
        visible={isAboutVisible}
        title={forum.name}
        message={formatFacts(
          forum.courseCode,
          t(`visibility.${forum.visibility}`),
          t('memberCount', { count: forum.memberCount }),
        )}
        onClose={() => setIsAboutVisible(false)}
      >
        {forum.description !== '' && <LinkedText selectable text={forum.description} />}
        {!forum.archivedAt && <JoinCodeCard forum={forum} hasActions={false} />}
      </Dialog>
    </>
  );
}
