import type { OwnMembership } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useEndOwnMembershipMutation } from '../../store/api/membershipsApi';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { ListRow } from '../ui/ListRow';

interface OwnRequestRowProps {
  request: OwnMembership;
}

export function OwnRequestRow({ request }: OwnRequestRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const user = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const showError = useErrorSnackbar();
  const [endOwnMembership, { isLoading }] = useEndOwnMembershipMutation();
  const { forumId, forumName } = request;

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('home.withdrawTitle'),
      message: t('home.withdrawMessage', { forumName }),
      confirmLabel: t('home.withdraw'),
    });
    if (!isConfirmed) return;
    await endOwnMembership({ forumId, userId: user.id, status: 'pending' })
      .unwrap()
      .catch(showError);
  }

  return (
    <ListRow
      leading={<Avatar shape="square" icon="clock-outline" />}
      title={forumName}
      subtitle={t('requestPending')}
      actions={
        <Button
          size="small"
          variant="text"
          label={t('home.withdraw')}
          aria-label={t('home.withdrawLabel', { forumName })}
          loading={isLoading}
          onPress={withdrawRequest}
        />
      }
    />
  );
}
