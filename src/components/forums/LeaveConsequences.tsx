import type { Forum, LeavePreview } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { DepartureWarnings } from './DepartureWarnings';

interface LeaveConsequencesProps {
  forum: Forum;
  preview: LeavePreview;
}

export function LeaveConsequences({ forum, preview }: LeaveConsequencesProps): ReactElement {
  const { t } = useTranslation('forums');
  return (
    <>
      {!preview.isLastMember && (
        <>
          <Text>{t(`leave.contentStays.${forum.type}`)}</Text>
          <Text>{t(`leave.rejoin.${forum.archivedAt ? 'archived' : forum.visibility}`)}</Text>
        </>
      )}
      <DepartureWarnings forumType={forum.type} preview={preview} />
    </>
  );
}
