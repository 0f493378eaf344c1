import { canCreateForum } from '@quadside/rules/forums/permissions';
import type { Forum, ForumType } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useListForumsInfiniteQuery } from '../../store/api/forumsApi';
import { useListInvitationsQuery } from '../../store/api/invitationsApi';
import { useListOwnRequestsQuery } from '../../store/api/membershipsApi';
import { flattenPages, getItemId } from '../../store/api/pagination';
import { NextItemStrip } from '../agenda/NextItemStrip';
import { PagedList } from '../common/PagedList';
import { InvitationRow } from '../roster/InvitationRow';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusBlock } from '../ui/StatusBlock';
import { ForumRow } from './ForumRow';
import { HomeActions } from './HomeActions';
import { OwnRequestRow } from './OwnRequestRow';

function getSection({ type, archivedAt }: Forum): ForumType | 'archived' {
  return archivedAt ? 'archived' : type;
}

function NoForums(): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();

  function openFirstStep(): void {
    if (canCreateForum(role, 'class')) navigation.navigate('CreateForum', { type: 'class' });
    else navigation.navigate('JoinForum');
  }

  return (
    <StatusBlock
      status="empty"
      icon="school-outline"
      title={t('home.emptyTitle')}
      message={t(`home.emptyMessage.${role}`)}
      action={{ label: t(`home.emptyAction.${role}`), onPress: openFirstStep }}
    />
  );
}

export function OwnForumList(): ReactElement {
  const { t } = useTranslation(['forums', 'roster']);
  const query = useListForumsInfiniteQuery(undefined, { refetchOnFocus: true });
  const requestsQuery = useListOwnRequestsQuery(undefined, { refetchOnFocus: true });
  const invitationsQuery = useListInvitationsQuery(undefined, { refetchOnFocus: true });
  useRefetchOnReturn(query.refetch);
  useRefetchOnReturn(requestsQuery.refetch);
  const requests = requestsQuery.data?.items ?? [];
  const invitations = invitationsQuery.data?.items ?? [];
  const forums = flattenPages(query.data);

  function renderForum({ item: forum }: ListRenderItemInfo<Forum>): ReactElement {
    const section = getSection(forum);
    const startsSection = forums.find((other) => getSection(other) === section)?.id === forum.id;
    return (
      <>
        {startsSection && <SectionHeader title={t(`home.section.${section}`)} />}
        <ForumRow forum={forum} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={getItemId}
      renderItem={renderForum}
      onRefresh={() => Promise.all([requestsQuery.refetch(), invitationsQuery.refetch()])}
      skeleton={<SkeletonRows avatarShape="square" />}
      empty={requests.length + invitations.length === 0 ? <NoForums /> : null}
      ListHeaderComponent={
        <>
          <HomeActions />
          <NextItemStrip />
          {invitations.length > 0 && <SectionHeader title={t('roster:invitations.title')} />}
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.forumId} invitation={invitation} />
          ))}
          {requests.length > 0 && <SectionHeader title={t('home.awaitingApproval')} />}
          {requests.map((request) => (
            <OwnRequestRow key={request.forumId} request={request} />
          ))}
        </>
      }
    />
  );
}
