import type { Post } from '@quadside/rules/posts/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useEndAssignmentMutation, useGetAnswerStatisticsQuery } from '../../store/api/answersApi';
import { useGetExtensionSummaryQuery } from '../../store/api/extensionsApi';
import { useGetPostQuery } from '../../store/api/postsApi';
import { ExtensionsLink } from '../extensions/ExtensionsLink';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useConfirmation } from '../ui/Confirmation';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { useSnackbar } from '../ui/Snackbar';
import { ScoreHoldControl } from './ScoreHoldControl';

interface GraderControlsProps {
  post: Post;
  isOpen: boolean;
}

export function GraderControls({ post, isOpen }: GraderControlsProps): ReactElement {
  const { t } = useTranslation(['assignments', 'extensions']);
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isOffline = useIsOffline();
  const isArchived = useIsArchived(post.forumId);
  const postId = post.id;
  const [endAssignment, { isLoading: isEnding }] = useEndAssignmentMutation();
  const { currentData: statistics, refetch } = useGetAnswerStatisticsQuery(postId);
  const extensionsQuery = useGetExtensionSummaryQuery(postId);
  const hasActiveExtensions = Boolean(extensionsQuery.currentData?.extendedStudents.length);

  // Whatever refreshes the post also refreshes its counts.
  const { requestId } = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });
  useEffect(() => void refetch(), [requestId, refetch]);

  async function confirmEnding(): Promise<void> {
    // The dialog names the students who lose their extension, so it never uses a cached list.
    const summary = await extensionsQuery.refetch();
    if (summary.error) return showError(summary.error);
    const names = summary.data?.extendedStudents.map(({ name }) => name) ?? [];
    const message = t(post.assignment?.allowLate ? 'end.messageWithLateAnswers' : 'end.message');
    const isConfirmed = await confirm({
      title: t('end.title'),
      message: t('extensions:endMessage', {
        message,
        count: names.length,
        names: names.join(', '),
      }),
      confirmLabel: t('end.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await endAssignment(postId);
    if (error) showError(error);
    else showSnackbar(t('end.done'));
  }

  return (
    <>
      <EmbeddedStrip
        icon="clipboard-check-outline"
        title={
          statistics
            ? t('answers.titleWithCount', { total: statistics.answerCount })
            : t('answers.title')
        }
        subtitle={
          statistics
            ? t('answers.toGrade', { count: statistics.answerCount - statistics.gradedCount })
            : t('answers.readAndGrade')
        }
        onPress={() => navigation.navigate('Answers', { postId })}
      />
      {post.assignment?.holdScores && !isArchived && <ScoreHoldControl postId={postId} isHeld />}
      {!post.deleted && (
        <ExtensionsLink
          postId={postId}
          summary={extensionsQuery.currentData}
          isArchived={isArchived}
        />
      )}
      {!post.deleted && !isArchived && (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('edit')}
            onPress={() => navigation.navigate('EditPost', { postId })}
          />
          {(isOpen || hasActiveExtensions) && (
            <Button
              variant="dangerOutline"
              label={t('end.action')}
              loading={isEnding}
              disabled={isOffline}
              onPress={confirmEnding}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
