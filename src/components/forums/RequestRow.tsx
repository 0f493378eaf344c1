import { canBecomeTeacher } from '@quadside/rules/forums/permissions';
import type { Member } from '@quadside/rules/forums/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { MemberRow } from './MemberRow';
import { useMemberActions } from './useMemberActions';

interface RequestRowProps {
  member: Member;
  canAppoint: boolean;
}

export const RequestRow = memo(function RequestRow({
  member,
  canAppoint,
}: RequestRowProps): ReactElement {
  const { t } = useTranslation('forums');
  const { isSaving, approveRequest, appointTeacher, rejectRequest } = useMemberActions(member);
  const offersTeaching = canAppoint && canBecomeTeacher(member.userRole);
  const buttonProps = { size: 'small', disabled: isSaving } as const;

  return (
    <MemberRow member={member}>
      <View role="group" aria-label={member.user.name}>
        <ButtonRow>
          <Button
            {...buttonProps}
            label={t(offersTeaching ? 'requests.approveAsMember' : 'requests.approve')}
            onPress={approveRequest}
          />
          {offersTeaching && (
            <Button
              {...buttonProps}
              variant="outline"
              label={t('requests.approveAsCoLecturer')}
              onPress={appointTeacher}
            />
          )}
          <Button
            {...buttonProps}
            variant="dangerOutline"
            label={t('requests.reject')}
            onPress={rejectRequest}
          />
        </ButtonRow>
      </View>
    </MemberRow>
  );
});
