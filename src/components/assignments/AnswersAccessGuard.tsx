import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, type QueryResult } from '../common/QueryContent';
import type { ButtonAction } from '../ui/Button';
import { StatusBlock } from '../ui/StatusBlock';
import { getLockReason } from './getLockReason';
import { useAssignment } from './useAssignment';

interface AnswersAccessGuardProps {
  postQuery: QueryResult<Post>;
  skeleton?: ReactNode;
  refusalAction?: ButtonAction;
  children: (assignment: Assignment) => ReactNode;
}

/** Renders `children` if the viewer may read the assignment's answers, and otherwise says why not. */
export function AnswersAccessGuard({
  postQuery,
  skeleton,
  refusalAction,
  children,
}: AnswersAccessGuardProps): ReactElement {
  const { t } = useTranslation(['assignments', 'errors']);
  const assignment = useAssignment(postQuery.currentData);

  function renderContent(): ReactNode {
    if (assignment?.answersRefusal === null) return children(assignment);
    const refusal = assignment?.answersRefusal ?? 'assignmentRemoved';
    const explanation = assignment && t(`classmates.lockReasons.${getLockReason(assignment)}`);
    return (
      <StatusBlock
        status="empty"
        icon="lock-outline"
        title={t(`errors:${refusal}`)}
        message={refusal === 'availableAfterDeadline' ? explanation : undefined}
        action={refusalAction}
      />
    );
  }

  return (
    <QueryContent query={postQuery} skeleton={skeleton}>
      {renderContent}
    </QueryContent>
  );
}
