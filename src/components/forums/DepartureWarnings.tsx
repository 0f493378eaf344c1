import type { ForumType, LeavePreview } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface DepartureWarningsProps {
  forumType: ForumType;
  preview: LeavePreview;
}

/** What a forum loses when its last member or its last teacher goes. */
export function DepartureWarnings({ forumType, preview }: DepartureWarningsProps): ReactElement {
  const { t } = useTranslation('forums');
  const { isLastMember, isLastTeacher, deletedAnswerCount } = preview;
  return (
    <>
      {isLastMember && <Text>{t(`leave.lastMember.${forumType}`)}</Text>}
      {deletedAnswerCount > 0 && (
        <Banner
          variant="box"
          tone="error"
          icon="alert-outline"
          message={t('leave.deletedAnswerCount', { count: deletedAnswerCount })}
        />
      )}
      {isLastTeacher && !isLastMember && (
        <Banner variant="box" icon="alert-outline" message={t('leave.lastTeacher')} />
      )}
    </>
  );
}
