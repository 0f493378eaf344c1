import type { ForumSummary } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useJoinForumMutation } from '../../store/api/membershipsApi';
import { Button } from '../ui/Button';
import { StatusBlock } from '../ui/StatusBlock';

interface JoinPromptProps {
  forum: ForumSummary;
  onJoined: () => unknown;
}

/** Replaces the content of a public forum that a non-member opened. */
export function JoinPrompt({ forum, onJoined }: JoinPromptProps): ReactElement {
  const { t } = useTranslation('forums');
  const showError = useErrorSnackbar();
  const [joinForum, { isLoading }] = useJoinForumMutation();

  return (
    <StatusBlock
      status="empty"
      icon="account-group-outline"
      title={t('join.notMemberTitle', { name: forum.name })}
      message={t('join.notMemberMessage')}
    >
      <Button
        label={t('join.submit')}
        loading={isLoading}
        onPress={() => joinForum({ forumId: forum.id }).unwrap().then(onJoined, showError)}
      />
    </StatusBlock>
  );
}
