import type { BulkApprovalResult } from '@quadside/rules/roster/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useApproveStudentRequestsMutation } from '../../store/api/membershipsApi';
import { sizes, spacing } from '../../styles/scales';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';

interface ApproveAllButtonProps {
  forumId: string;
}

export function ApproveAllButton({ forumId }: ApproveAllButtonProps): ReactElement {
  const { t } = useTranslation('roster');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [approveStudentRequests, { isLoading }] = useApproveStudentRequestsMutation();

  function showResult({ approvedCount: count }: BulkApprovalResult): void {
    showSnackbar(count > 0 ? t('approveAll.approved', { count }) : t('approveAll.noneApproved'));
  }

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('approveAll.title'),
      message: t('approveAll.message'),
      confirmLabel: t('approveAll.label'),
    });
    if (isConfirmed) await approveStudentRequests(forumId).unwrap().then(showResult, showError);
  }

  return (
    <View style={styles.container}>
      <Button
        variant="outline"
        icon="check-all"
        label={t('approveAll.label')}
        loading={isLoading}
        onPress={confirmApproval}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
