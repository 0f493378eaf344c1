import type { Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { Text } from '../ui/Text';

interface ExtensionNoteProps {
  assignment: Assignment;
}

/** Explains why the viewer's deadline differs from their classmates'. */
export function ExtensionNote({
  assignment: { extension, dueAt, closedAt },
}: ExtensionNoteProps): ReactElement | null {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  if (!extension) return null;
  return (
    <Text variant="caption" tone="muted">
      {t('own.extended', { time: formatDayAndTime(closedAt ?? dueAt) })}
    </Text>
  );
}
