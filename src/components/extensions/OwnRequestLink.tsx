import type { Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useGetStudentExtensionQuery } from '../../store/api/extensionsApi';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';

interface OwnRequestLinkProps {
  postId: string;
  assignment: Assignment;
}

/** Lets a student ask for more time, and shows what became of their request. */
export function OwnRequestLink({ postId, assignment }: OwnRequestLinkProps): ReactElement | null {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  const navigation = useAppNavigation();
  const { id: userId } = useCurrentUser();
  const request = useGetStudentExtensionQuery({ postId, userId }).currentData?.request;

  function renderLink(title: string, subtitle?: string): ReactElement {
    return (
      <EmbeddedStrip
        icon="clock-plus-outline"
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('RequestExtension', { postId })}
      />
    );
  }

  if (request?.status === 'pending') {
    return renderLink(
      t('own.pending'),
      t('own.pendingDetail', { time: formatDayAndTime(request.dueAt) }),
    );
  }
  if (request?.status === 'declined') return renderLink(t('own.declined'), t('own.askAgain'));
  const isFinished = assignment.state === 'ended' && assignment.myAnswer !== null;
  return isFinished ? null : renderLink(t('request.title'));
}
