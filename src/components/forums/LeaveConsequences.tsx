import type { Forum, LeavePreview } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface LeaveConsequencesProps {
  forum: Forum;
  preview: LeavePreview;
}

export function LeaveConsequences({ forum, preview }: LeaveConsequencesProps): ReactElement {
  const { t } = useTranslation('forums');
  const { isLastMember, isLastTeacher, deletedAnswerCount } = preview;

  if (isLastMember) {
    return (
      <>
        <Text>{t(`leave.lastMember.${forum.type}`)}</Text>
        {deletedAnswerCount > 0 && (
          <Banner
            variant="box"
            tone="error"
            icon="alert-outline"
            message={t('leave.deletedAnswerCount', { count: deletedAnswerCount })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Text>{t(`leave.contentStays.${forum.type}`)}</Text>
      <Text>{t(`leave.rejoin.${forum.visibility}`)}</Text>
      {isLastTeacher && (
        <Banner variant="box" icon="alert-outline" message={t('leave.lastTeacher')} />
      )}
    </>
  );
}
