import type { OwnMembership } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGoHome } from '../../hooks/useGoHome';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { Button } from '../ui/Button';
import { StatusBlock } from '../ui/StatusBlock';

interface JoinRequestStatusProps {
  request: OwnMembership;
}

/** Follows a request that was just sent, and offers the forum once it is approved. */
export function JoinRequestStatus({ request }: JoinRequestStatusProps): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const navigation = useAppNavigation();
  const homeAction = { label: t('common:actions.goHome'), onPress: useGoHome() };
  const { forumId, forumName } = request;
  // Refused while the request is pending, and refetched when the membership changes.
  const { data: forum, isSuccess: isApproved } = useGetForumQuery(forumId);

  if (!isApproved) {
    return (
      <StatusBlock
        status="empty"
        icon="clock-outline"
        title={t('requestPending')}
        message={t('join.pendingMessage', { forumName })}
        action={homeAction}
      />
    );
  }
  return (
    <StatusBlock
      status="empty"
      icon="check-circle-outline"
      title={t('join.approvedTitle')}
      message={t('join.approvedMessage', { forumName })}
      action={{
        label: t(`join.open.${forum.type}`),
        onPress: () => navigation.replace('Forum', { forumId }),
      }}
    >
      <Button variant="text" {...homeAction} />
    </StatusBlock>
  );
}
