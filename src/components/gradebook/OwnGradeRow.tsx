import type { OwnGrade } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { Score } from '../assignments/Score';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface OwnGradeRowProps extends OwnGrade {
  isArchived: boolean;
}

export function OwnGradeRow({
  postId,
  isRemoved,
  assignment,
  isArchived,
}: OwnGradeRowProps): ReactElement {
  const { t } = useTranslation(['gradebook', 'assignments']);
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useDateFormatters();
  const { title, myAnswer, maxScore, deadline, state } = assignment;

  function describeTime(): string {
    if (myAnswer) return t('own.handedInAt', { time: formatDayAndTime(myAnswer.submittedAt) });
    return t(state === 'open' ? 'own.dueAt' : 'own.endedAt', { time: formatDayAndTime(deadline) });
  }

  function renderStatus(): ReactElement {
    if (!myAnswer && state === 'open') {
      return isArchived ? (
        <StatusPill tone="muted" label={t('assignments:state.archived')} />
      ) : (
        <StatusPill tone="warning" label={t('assignments:status.toDo')} />
      );
    }
    if (!myAnswer) return <StatusPill tone="warning" label={t('own.missing')} />;
    if (myAnswer.score !== null) return <Score score={myAnswer.score} maxScore={maxScore} />;
    return (
      <Text variant="caption" tone="muted">
        {t('own.noScore')}
      </Text>
    );
  }

  return (
    <ListRow
      title={isRemoved ? t('assignments:removedTitle') : title}
      titleAccessory={myAnswer?.late && <StatusPill tone="warning" label={t('cell.late')} />}
      subtitle={describeTime()}
      trailing={renderStatus()}
      onPress={() => navigation.navigate(myAnswer ? 'MyAnswer' : 'Post', { postId })}
    />
  );
}
