import { canModerate } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { setForumEntry } from '../../store/api/forumsApi';
import { FACT_SEPARATOR, formatFacts } from '../../utils/formatFacts';
import { MutedIcon } from '../moderation/MutedIcon';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface ForumRowProps {
  forum: Forum;
}

/** Those who run a class see its code while it can be joined; everyone else sees the latest post. */
function ForumSubtitle({ forum }: ForumRowProps): ReactNode {
  const { t } = useTranslation('forums');
  const isModerator = canModerate(forum.membership);
  const runsClass = isModerator && forum.type === 'class';
  if (forum.latestPostPreview && !runsClass) return forum.latestPostPreview;
  if (!isModerator || forum.archivedAt) {
    return formatFacts(forum.courseCode, t('memberCount', { count: forum.memberCount }));
  }
  return (
    <>
      {formatFacts(forum.courseCode, t(`visibility.${forum.visibility}`))}
      {FACT_SEPARATOR}
      <Trans
        t={t}
        i18nKey="home.code"
        values={{ joinCode: forum.joinCode }}
        components={{ code: <Text variant="code" tone="muted" /> }}
      />
    </>
  );
}

function ReviewPill({ forum }: ForumRowProps): ReactElement | null {
  const { t } = useTranslation('forums');
  const { requestCount, newLecturerCount } = forum;
  if (requestCount === 0 && newLecturerCount === 0) return null;
  const label =
    requestCount > 0
      ? t('home.requestCount', { count: requestCount })
      : t('home.newLecturerCount', { count: newLecturerCount });
  return <StatusPill tone="warning" label={label} />;
}

export const ForumRow = memo(function ForumRow({ forum }: ForumRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { unreadCount } = forum;

  function openForum(): void {
    // The feed can then load at once, instead of after the forum's own request.
    dispatch(setForumEntry(forum));
    navigation.navigate('Forum', { forumId: forum.id });
  }

  return (
    <ListRow
      leading={<Avatar shape="square" name={forum.name} icon="forum-outline" />}
      title={forum.name}
      titleAccessory={!forum.archivedAt && <ReviewPill forum={forum} />}
      subtitle={<ForumSubtitle forum={forum} />}
      trailing={
        forum.membership.muted ? (
          <MutedIcon />
        ) : (
          <Badge count={unreadCount} label={t('home.unreadCount', { count: unreadCount })} />
        )
      }
      onPress={openForum}
    />
  );
});
