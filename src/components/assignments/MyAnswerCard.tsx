import type { Assignment } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { selectPendingHandIn } from '../../store/handIns/pendingHandIns';
import { PendingHandInCard } from '../handIns/PendingHandInCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { useHasAnswerDraft } from './answerDraft';
import { Score } from './Score';

type AnswerAction =
  'write' | 'writeLate' | 'continueDraft' | 'resubmit' | 'viewGrade' | 'viewAnswer' | 'viewDraft';

interface MyAnswerCardProps {
  postId: string;
  assignment: Assignment;
}

function getAction(
  { myAnswer, handInRefusal, state }: Assignment,
  hasDraft: boolean,
): AnswerAction | null {
  const canHandIn = handInRefusal === null;
  if (canHandIn && hasDraft) return 'continueDraft';
  if (myAnswer && myAnswer.score !== null) return 'viewGrade';
  if (myAnswer) return canHandIn ? 'resubmit' : 'viewAnswer';
  if (canHandIn) return state === 'open' ? 'write' : 'writeLate';
  return hasDraft ? 'viewDraft' : null;
}

export function MyAnswerCard({ postId, assignment }: MyAnswerCardProps): ReactElement {
  const { t } = useTranslation(['assignments', 'grading']);
  const { formatExactTime } = useDateFormatters();
  const navigation = useAppNavigation();
  const hasDraft = useHasAnswerDraft(postId);
  const pendingHandIn = useAppSelector((state) => selectPendingHandIn(state, postId));
  const { myAnswer, maxScore, state, handInRefusal } = assignment;
  const action = getAction(assignment, hasDraft);

  function renderStatus(): ReactElement {
    if (!myAnswer) {
      const isToDo = state === 'open' && !handInRefusal && !hasDraft;
      return <StatusPill tone="warning" label={t(isToDo ? 'status.toDo' : 'status.notHandedIn')} />;
    }
    if (myAnswer.score !== null) return <Score score={myAnswer.score} maxScore={maxScore} />;
    if (myAnswer.late) return <StatusPill tone="warning" label={t('status.late')} />;
    return <StatusPill tone="success" label={t('status.handedIn')} />;
  }

  if (pendingHandIn) return <PendingHandInCard handIn={pendingHandIn} />;
  return (
    <Card title={t('myAnswer.title')} titleAccessory={renderStatus()}>
      {myAnswer && (
        <Text variant="caption" tone="muted">
          {t('received', {
            time: formatExactTime(myAnswer.submittedAt),
            count: myAnswer.attachmentCount,
          })}
        </Text>
      )}
      {myAnswer?.score === null && assignment.holdScores && (
        <Text variant="caption" tone="muted">
          {t('grading:awaitingRelease')}
        </Text>
      )}
      {!myAnswer && !hasDraft && (
        <Text variant="caption" tone="muted">
          {t(handInRefusal ? 'myAnswer.missed' : 'myAnswer.nothingYet')}
        </Text>
      )}
      {hasDraft && (
        <Text variant="caption" tone="warning">
          {t('myAnswer.unsentDraft')}
        </Text>
      )}
      {action && (
        <Button
          size="small"
          variant={myAnswer || handInRefusal ? 'outline' : 'filled'}
          label={t(`myAnswer.actions.${action}`)}
          onPress={() => navigation.navigate('MyAnswer', { postId })}
        />
      )}
    </Card>
  );
}
