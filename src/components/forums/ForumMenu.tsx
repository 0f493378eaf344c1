import type { Forum } from '@quadside/rules/forums/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Dialog } from '../ui/Dialog';
import { Menu } from '../ui/Menu';
import { Text } from '../ui/Text';
import { formatFacts } from './formatFacts';
import { JoinCodeCard } from './JoinCodeCard';

interface ForumMenuProps {
  forum: Forum;
}

export function ForumMenu({ forum }: ForumMenuProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const [isAboutVisible, setIsAboutVisible] = useState(false);

  return (
    <>
      <Menu
        title={forum.name}
        label={t(`menu.label.${forum.type}`)}
        items={[
          {
            icon: 'information-outline',
            label: t('menu.about'),
            onPress: () => setIsAboutVisible(true),
          },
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
        {forum.description !== '' && <Text selectable>{forum.description}</Text>}
        <JoinCodeCard forum={forum} />
      </Dialog>
    </>
  );
}
