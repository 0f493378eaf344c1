import { extensionGrantSchema, type ExtensionGrant } from '@quadside/rules/extensions/schemas';
import type { StudentExtension } from '@quadside/rules/extensions/types';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useForm } from '../../hooks/useForm';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResetOnSavedChange } from '../../hooks/useResetOnSavedChange';
import { toApiError } from '../../services/apiError';
import {
  useDeclineExtensionRequestMutation,
  useGrantExtensionMutation,
  useWithdrawExtensionMutation,
} from '../../store/api/extensionsApi';
import { DueTimeField } from '../assignments/DueTimeField';
import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/Confirmation';
import { useSnackbar } from '../ui/Snackbar';

interface ExtensionFormProps {
  post: Post;
  studentExtension: StudentExtension;
  onDone: () => void;
}

/** A grader's controls for one student: give or change an extension, decline, or withdraw. */
export function ExtensionForm({
  post: { id: postId, forumId, assignment },
  studentExtension: { student, extension, isActive, request },
  onDone,
}: ExtensionFormProps): ReactElement | null {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isOffline = useIsOffline();
  const isArchived = useIsArchived(forumId);
  const [grantExtension] = useGrantExtensionMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineExtensionRequestMutation();
  const [withdrawExtension, { isLoading: isWithdrawing }] = useWithdrawExtensionMutation();
  const key = { postId, userId: student.id };
  const { name } = student;
  const pendingRequest = request?.status === 'pending' ? request : null;
  const activeExtension = isActive ? extension : null;
  const savedDueAt = (pendingRequest ?? activeExtension)?.dueAt ?? null;

  const form = useForm({
    initialValues: { dueAt: savedDueAt },
    schema: extensionGrantSchema,
    onSubmit: submitGrant,
  });
  useResetOnSavedChange(savedDueAt, (dueAt) => form.values.dueAt === dueAt, form.reset);
  const isSending = form.isReadOnly || isDeclining || isWithdrawing;

  function reportSuccess(message: string): void {
    showSnackbar(message);
    onDone();
  }

  async function submitGrant(grant: ExtensionGrant): Promise<void> {
    const result = await grantExtension({ ...key, ...grant });
    if (!result.error)
      return reportSuccess(t('grant.done', { name, time: formatDayAndTime(grant.dueAt) }));
    const error = toApiError(result.error);
    if (error.kind !== 'server' || error.code !== 'reopeningNotConfirmed') throw error;
    const isConfirmed = await confirm({
      title: t('grant.reopenTitle'),
      message: t('grant.reopenMessage', { name }),
      confirmLabel: t('grant.reopenConfirm'),
    });
    if (isConfirmed) await submitGrant({ ...grant, confirmReopening: true });
  }

  async function submitDecline(): Promise<void> {
    const { error } = await declineRequest(key);
    if (error) showError(error);
    else reportSuccess(t('decline.done'));
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message', { name }),
      confirmLabel: t('withdraw.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await withdrawExtension(key);
    if (error) showError(error);
    else reportSuccess(t('withdraw.done'));
  }

  if (isArchived || !assignment?.isGrader) return null;
  return (
    <>
      <DueTimeField
        label={t('dueAt')}
        value={form.values.dueAt}
        hint={t(assignment.state === 'ended' ? 'grant.classEndedAt' : 'grant.classDueAt', {
          time: formatDayAndTime(assignment.closedAt ?? assignment.dueAt),
        })}
        {...form.getFieldProps('dueAt')}
        readOnly={isSending}
        onChange={(dueAt) => form.setValue('dueAt', dueAt)}
      />
      <Button
        label={t(isActive && !pendingRequest ? 'grant.change' : 'grant.action')}
        loading={form.isSubmitting}
        disabled={isOffline || isSending}
        onPress={form.submit}
      />
      {pendingRequest && (
        <Button
          variant="outline"
          label={t('decline.action')}
          loading={isDeclining}
          disabled={isOffline || isSending}
          onPress={submitDecline}
        />
      )}
      {isActive && (
        <Button
          variant="dangerOutline"
          label={t('withdraw.action')}
          loading={isWithdrawing}
          disabled={isOffline || isSending}
          onPress={confirmWithdrawal}
        />
      )}
    </>
  );
}
