import type { UserSummary } from '@quadside/rules/accounts/types';
import type { Forum, Member } from '@quadside/rules/forums/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { InnerHeader } from '../ui/InnerHeader';
import { Modal } from '../ui/Modal';
import { Page } from '../ui/Page';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { MemberList } from './MemberList';
import { MemberRow } from './MemberRow';

interface SuccessorFieldProps {
  forum: Pick<Forum, 'id' | 'type'>;
  value: UserSummary;
  disabled: boolean;
  onChange: (successor: UserSummary) => void;
}

/** Names the next owner, and opens the member list to choose another. */
export function SuccessorField({
  forum,
  value,
  disabled,
  onChange,
}: SuccessorFieldProps): ReactElement {
  const { t } = useTranslation('forums');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pickerTitle = t('leave.chooseSuccessor');

  function closePicker(): void {
    setIsPickerVisible(false);
  }

  function chooseSuccessor(member: Member): void {
    onChange(member.user);
    closePicker();
  }

  function renderCandidate({ item: member }: ListRenderItemInfo<Member>): ReactElement {
    return <MemberRow member={member} onPress={() => chooseSuccessor(member)} />;
  }

  return (
    <>
      <SettingsGroup title={t('leave.successor')} hint={t(`leave.successorHint.${forum.type}`)}>
        <SettingsRow
          icon="account-star-outline"
          label={value.name}
          value={t('leave.changeSuccessor')}
          disabled={disabled}
          onPress={() => setIsPickerVisible(true)}
        />
      </SettingsGroup>
      <Modal label={pickerTitle} visible={isPickerVisible} onClose={closePicker}>
        <Page header={<InnerHeader title={pickerTitle} onClose={closePicker} />}>
          <MemberList
            forumId={forum.id}
            isExcluded={({ role }) => role === 'owner'}
            renderItem={renderCandidate}
          />
        </Page>
      </Modal>
    </>
  );
}
