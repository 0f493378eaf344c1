import { isFullAnswer, type Answer, type VisibleAnswer } from '@quadside/rules/assignments/types';
import { flattenMarkup } from '@quadside/rules/markup/syntax';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { UserAvatar } from '../common/UserAvatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { Score } from './Score';

const MAX_PREVIEW_LENGTH = 200;

interface AnswerRowProps {
  answer: VisibleAnswer;
  maxScore: number;
  isGrader: boolean;
  isSelected: boolean;
  onSelect: (answer: VisibleAnswer) => void;
}

function getPreview({ text, attachments }: VisibleAnswer): string {
  const content = flattenMarkup(text) || attachments.map(({ fileName }) => fileName).join(', ');
  return content.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

export const AnswerRow = memo(function AnswerRow({
  answer,
  maxScore,
  isGrader,
  isSelected,
  onSelect,
}: AnswerRowProps): ReactElement {
  const { t } = useTranslation(['assignments', 'forums']);
  const { formatDayAndTime } = useDateFormatters();
  const { name } = answer.student;
  // A student receives only their own answer in full.
  const isOwnAnswer = !isGrader && isFullAnswer(answer);
  const rowProps = {
    title: name,
    titleSuffix: isOwnAnswer ? t('forums:members.viewer') : undefined,
    leading: <UserAvatar user={answer.student} />,
    selected: isSelected,
    onPress: (): void => onSelect(answer),
  };
  if (!isFullAnswer(answer)) return <ListRow {...rowProps} subtitle={getPreview(answer)} />;

  function renderGradeStatus({ score }: Answer): ReactElement | null {
    if (score !== null) return <Score score={score} maxScore={maxScore} />;
    return isGrader ? <StatusPill label={t('status.toGrade')} /> : null;
  }

  return (
    <ListRow
      {...rowProps}
      titleAccessory={
        <>
          {answer.late && <StatusPill tone="warning" label={t('status.late')} />}
          {answer.writtenAfterSeeingOthers && (
            <StatusPill tone="warning" label={t('status.sawOthers')} />
          )}
        </>
      }
      subtitle={t('summary', {
        time: formatDayAndTime(answer.submittedAt),
        count: answer.attachments.length,
      })}
      trailing={renderGradeStatus(answer)}
    />
  );
});
