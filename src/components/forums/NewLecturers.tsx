import type { Member } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListNewLecturersQuery } from '../../store/api/membershipsApi';
import { QueryContent } from '../common/QueryContent';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonRows } from '../ui/SkeletonRows';
import { MemberRow } from './MemberRow';
import { useMemberActions } from './useMemberActions';

interface NewLecturersProps {
  forumId: string;
}

function NewLecturerRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('forums');
  const { isSaving, appointTeacher, keepAsMember } = useMemberActions(member);
  const buttonProps = { size: 'small', variant: 'outline', disabled: isSaving } as const;
  return (
    <MemberRow member={member}>
      <View role="group" aria-label={member.user.name}>
        <ButtonRow>
          <Button {...buttonProps} label={t('members.appoint')} onPress={appointTeacher} />
          <Button {...buttonProps} label={t('newLecturers.keep')} onPress={keepAsMember} />
        </ButtonRow>
      </View>
    </MemberRow>
  );
}

/** The lecturers who joined a public class, until a teacher decides whether each teaches it. */
export function NewLecturers({ forumId }: NewLecturersProps): ReactElement {
  const { t } = useTranslation('forums');
  return (
    <>
      <SectionHeader title={t('newLecturers.title')} />
      <QueryContent query={useListNewLecturersQuery(forumId)} skeleton={<SkeletonRows count={1} />}>
        {({ items }) =>
          items.map((member) => <NewLecturerRow key={member.userId} member={member} />)
        }
      </QueryContent>
    </>
  );
}
