import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { AttachmentList } from '../files/AttachmentList';
import { RichText } from '../markup/RichText';
import { Card } from '../ui/Card';
import { DisclosureRow } from './DisclosureRow';

interface AssignmentInstructionsProps {
  post: Post;
  assignment: Assignment;
}

/** The deadline and the collapsible instructions. */
export function AssignmentInstructions({
  post: { body, attachments },
  assignment: { state, deadline, maxScore },
}: AssignmentInstructionsProps): ReactElement {
  const { t } = useTranslation(['assignments', 'posts']);
  const { formatDayAndTime } = useDateFormatters();
  return (
    <DisclosureRow
      summary={t(`strip.${state}`, { time: formatDayAndTime(deadline), count: maxScore })}
      label={t('posts:kinds.assignment.bodyLabel')}
    >
      {(body !== '' || attachments.length > 0) && (
        <Card>
          {body !== '' && <RichText selectable text={body} />}
          <AttachmentList attachments={attachments} />
        </Card>
      )}
    </DisclosureRow>
  );
}
