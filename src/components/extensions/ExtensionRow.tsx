import type { StudentExtension } from '@quadside/rules/extensions/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

const STATUS_TONES = {
  pending: 'warning',
  active: 'success',
  ended: 'muted',
  declined: 'muted',
} as const;

interface ExtensionRowProps {
  studentExtension: StudentExtension;
  onPress?: () => void;
}

function getStatus({
  extension,
  isActive,
  request,
}: StudentExtension): keyof typeof STATUS_TONES | null {
  if (request?.status === 'pending') return 'pending';
  if (isActive) return 'active';
  if (request?.status === 'declined') return 'declined';
  return extension && 'ended';
}

export function ExtensionRow({ studentExtension, onPress }: ExtensionRowProps): ReactElement {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  const { student, extension, request } = studentExtension;
  const status = getStatus(studentExtension);

  function getSubtitle(): string {
    if (request && request.status === status)
      return t('askedUntil', { time: formatDayAndTime(request.dueAt) });
    if (!extension) return t('noExtension');
    return t('until', { time: formatDayAndTime(extension.closedAt ?? extension.dueAt) });
  }

  return (
    <ListRow
      title={student.name}
      subtitle={getSubtitle()}
      leading={<UserAvatar user={student} />}
      trailing={status && <StatusPill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      onPress={onPress}
    />
  );
}
