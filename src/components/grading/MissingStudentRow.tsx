import type { MissingStudent } from '@quadside/rules/assignments/grading';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

interface MissingStudentRowProps {
  student: MissingStudent;
  onSelect: ((studentId: string) => void) | undefined;
}

export const MissingStudentRow = memo(function MissingStudentRow({
  student,
  onSelect,
}: MissingStudentRowProps): ReactElement {
  const { t } = useTranslation('grading', { keyPrefix: 'missing' });
  const { formatDayAndTime } = useDateFormatters();
  const { extendedUntil, remindedAt } = student;

  function getSubtitle(): string {
    if (extendedUntil) return t('extended', { time: formatDayAndTime(extendedUntil) });
    if (remindedAt) return t('reminded', { time: formatDayAndTime(remindedAt) });
    return t('nothingHandedIn');
  }

  return (
    <ListRow
      title={student.name}
      subtitle={getSubtitle()}
      leading={<UserAvatar user={student} />}
      trailing={<StatusPill tone="warning" label={t('status')} />}
      onPress={onSelect && (() => onSelect(student.id))}
    />
  );
});
