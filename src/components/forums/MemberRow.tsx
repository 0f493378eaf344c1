import type { Member } from '@quadside/rules/forums/types';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

interface MemberRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'actions' | 'children' | 'onPress'
> {
  member: Member;
}

export function getMemberId(member: Member): string {
  return member.userId;
}

/** A member, or someone who asks to become one. */
export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const { formatDayAndTime } = useDateFormatters();
  const isViewer = useCurrentUser().id === member.userId;
  const { name } = member.user;
  const timeKey = member.status === 'pending' ? 'requests.asked' : 'members.joined';

  return (
    <ListRow
      {...rowProps}
      leading={<UserAvatar user={member.user} />}
      title={name}
      titleSuffix={isViewer ? t('members.viewer') : undefined}
      titleAccessory={
        <>
          {member.teaches && <StatusPill label={t('members.lecturer')} />}
          {member.role === 'owner' && <StatusPill tone="success" label={t('members.owner')} />}
        </>
      }
      subtitle={member.email ?? t(timeKey, { time: formatDayAndTime(member.joinedAt) })}
    />
  );
}
