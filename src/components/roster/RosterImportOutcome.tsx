import type { RosterImportResult } from '@quadside/rules/roster/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBlock } from '../ui/StatusBlock';

const COUNT_NAMES = ['added', 'invited', 'updated', 'removed'] as const;

interface RosterImportOutcomeProps {
  result: RosterImportResult;
  onClose: () => void;
}

export function RosterImportOutcome({ result, onClose }: RosterImportOutcomeProps): ReactElement {
  const { t } = useTranslation('roster');
  const lines = COUNT_NAMES.flatMap((name) => {
    const count = result[`${name}Count`];
    return count > 0 ? [t(`result.${name}`, { count })] : [];
  });
  return (
    <StatusBlock
      status="empty"
      icon="check-circle-outline"
      title={t('result.title')}
      message={lines.length > 0 ? lines.join('\n') : t('result.unchanged')}
      action={{ label: t('result.viewRoster'), onPress: onClose }}
    />
  );
}
