import { canModerate } from '@quadside/rules/forums/permissions';
import type { Forum, Member } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { ArchiveBanner } from '../archive/ArchiveBanner';
import { ArchivedClassSettings } from '../archive/ArchivedClassSettings';
import { PostFeed } from '../posts/PostFeed';
import { Tabs } from '../ui/Tabs';
import { ForumSettings } from './ForumSettings';
import { MemberList } from './MemberList';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';

export type ForumTab = 'posts' | 'members' | 'settings';

interface ForumTabsProps {
  forum: Forum;
  /** Posts is shown instead of a tab that the viewer does not have. */
  requestedTab: ForumTab | undefined;
  onChangeTab: (tab: ForumTab) => void;
  onRefresh: () => unknown;
}

export function ForumTabs({
  forum,
  requestedTab,
  onChangeTab,
  onRefresh,
}: ForumTabsProps): ReactElement {
  const { t } = useTranslation('forums');
  const isModerator = canModerate(forum.membership);
  const reviewCount = forum.archivedAt
    ? 0
    : forum.requestCount + forum.newLecturerCount + forum.reportCount;
  const settingsOption = {
    value: 'settings',
    label: t('tabs.settings'),
    badgeCount: reviewCount,
    badgeLabel: t('tabs.waitingCount', { count: reviewCount }),
  } as const;
  const options = [
    { value: 'posts', label: t('tabs.posts') },
    { value: 'members', label: t('tabs.members') },
    ...(isModerator ? [settingsOption] : []),
  ] as const;
  const tab = options.find(({ value }) => value === requestedTab)?.value ?? 'posts';

  function renderMember({ item: member }: ListRenderItemInfo<Member>): ReactElement {
    const menu = isModerator && <MemberMenu forum={forum} member={member} />;
    return <MemberRow member={member} actions={menu} />;
  }

  return (
    <>
      {forum.archivedAt && <ArchiveBanner />}
      <Tabs options={options} value={tab} onChange={onChangeTab} />
      {tab === 'posts' && <PostFeed forum={forum} />}
      {tab === 'members' && <MemberList forumId={forum.id} renderItem={renderMember} />}
      {tab === 'settings' &&
        (forum.archivedAt ? (
          <ArchivedClassSettings forum={forum} />
        ) : (
          <ForumSettings forum={forum} onRefresh={onRefresh} />
        ))}
    </>
  );
}
