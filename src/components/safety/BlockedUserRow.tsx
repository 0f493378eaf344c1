import type { BlockedUser } from '@quadside/rules/safety/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';
import { UnblockButton } from './UnblockButton';

interface BlockedUserRowProps {
  user: BlockedUser;
}

export const BlockedUserRow = memo(function BlockedUserRow({
  user,
}: BlockedUserRowProps): ReactElement {
  const { t } = useTranslation('safety');
  const { formatDayAndTime } = useDateFormatters();
  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={user.name}
      subtitle={t('blocks.blockedAt', { time: formatDayAndTime(user.blockedAt) })}
      actions={<UnblockButton user={user} />}
    />
  );
});
