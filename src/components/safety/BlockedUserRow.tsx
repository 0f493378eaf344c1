import type { BlockedUser } from '@quadside/rules/safety/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { spacing } from '../../styles/scales';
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
      actions={
        <View style={styles.action}>
          <UnblockButton user={user} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  // The row's own padding suits an icon button. This aligns the pill with the gutter.
  action: { marginRight: spacing.xs },
});
