import { REMINDER_INTERVAL_HOURS, type ReminderResult } from '@quadside/rules/assignments/grading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useRemindMissingStudentsMutation } from '../../store/api/gradingApi';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';
import { StatusWithAction } from './StatusWithAction';

interface ReminderControlProps {
  postId: string;
  missingCount: number;
}

export function ReminderControl({ postId, missingCount }: ReminderControlProps): ReactElement {
  const { t } = useTranslation('grading');
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [remindMissingStudents, { isLoading }] = useRemindMissingStudentsMutation();
  const hours = REMINDER_INTERVAL_HOURS;

  function describeResult({ sentCount, recentlyRemindedCount }: ReminderResult): string {
    if (sentCount > 0) return t('remind.sent', { count: sentCount });
    if (recentlyRemindedCount > 0) return t('remind.alreadyReminded', { hours });
    return t('remind.nobodyCanHandIn');
  }

  async function confirmReminders(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remind.title'),
      message: t('remind.message', { hours }),
      confirmLabel: t('remind.confirm'),
    });
    if (!isConfirmed) return;
    const { data: result, error } = await remindMissingStudents(postId);
    if (result) showSnackbar(describeResult(result));
    else showError(error);
  }

  return (
    <StatusWithAction
      status={t('missing.count', { count: missingCount })}
      label={t('remind.action')}
      variant="outline"
      loading={isLoading}
      onPress={confirmReminders}
    />
  );
}
