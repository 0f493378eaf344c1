import type { Attendee } from '@quadside/rules/events/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';

interface AttendeeRowProps {
  attendee: Attendee;
}

export const AttendeeRow = memo(function AttendeeRow({ attendee }: AttendeeRowProps): ReactElement {
  const { t } = useTranslation(['events', 'forums']);
  const { formatDayAndTime } = useDateFormatters();
  const isViewer = useCurrentUser().id === attendee.id;
  const { name, respondedAt } = attendee;
  return (
    <ListRow
      leading={<UserAvatar user={attendee} />}
      title={name}
      titleSuffix={isViewer ? t('forums:members.viewer') : undefined}
      subtitle={t('attendees.responded', { time: formatDayAndTime(respondedAt) })}
    />
  );
});
