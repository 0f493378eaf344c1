import type { ForumSearchResult } from '@quadside/rules/forums/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useJoinForumMutation } from '../../store/api/membershipsApi';
import { formatFacts } from '../../utils/formatFacts';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

const STATUS_PILLS = {
  active: { tone: 'success', labelKey: 'search.joined' },
  pending: { tone: 'warning', labelKey: 'requestPending' },
} as const;

interface ForumSearchRowProps {
  forum: ForumSearchResult;
}

export const ForumSearchRow = memo(function ForumSearchRow({
  forum,
}: ForumSearchRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const showError = useErrorSnackbar();
  const [joinForum, { isLoading }] = useJoinForumMutation();
  const pill = forum.membershipStatus && STATUS_PILLS[forum.membershipStatus];

  function openForum(): void {
    navigation.navigate('Forum', { forumId: forum.id });
  }

  async function joinAndOpenForum(): Promise<void> {
    const { data: membership, error } = await joinForum({ forumId: forum.id });
    if (error) showError(error);
    else if (membership.status === 'active' && navigation.isFocused()) openForum();
  }

  const joinButton = (
    <Button
      size="small"
      label={t('join.submit')}
      aria-label={t('search.joinLabel', { forumName: forum.name })}
      loading={isLoading}
      onPress={joinAndOpenForum}
    />
  );

  return (
    <ListRow
      leading={<Avatar shape="square" name={forum.name} icon="forum-outline" />}
      title={forum.name}
      subtitle={formatFacts(
        forum.courseCode ?? t(`type.${forum.type}`),
        t('memberCount', { count: forum.memberCount }),
      )}
      trailing={pill && <StatusPill tone={pill.tone} label={t(pill.labelKey)} />}
      actions={forum.membershipStatus === null && joinButton}
      onPress={forum.membershipStatus === 'active' ? openForum : undefined}
    >
      {forum.description !== '' && <Text numberOfLines={3}>{forum.description}</Text>}
    </ListRow>
  );
});
