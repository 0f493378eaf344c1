import {
  canAppointTeachers,
  canBecomeTeacher,
  canRemoveMember,
  canRevokeTeaching,
} from '@quadside/rules/forums/permissions';
import type { Forum, Member } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../ui/ActionMenu';
import { Menu } from '../ui/Menu';
import { useMemberActions } from './useMemberActions';

interface MemberMenuProps {
  forum: Forum;
  member: Member;
}

export function MemberMenu({ forum, member }: MemberMenuProps): ReactElement {
  const { t } = useTranslation('forums');
  const { appointTeacher, revokeTeaching, removeFromForum } = useMemberActions(member);
  const { membership, archivedAt } = forum;
  const { name } = member.user;

  const items: MenuItem[] = [];
  const canAppoint = canAppointTeachers(membership) && canBecomeTeacher(member.userRole);
  if (!archivedAt && !member.teaches && canAppoint) {
    items.push({ icon: 'school-outline', label: t('members.appoint'), onPress: appointTeacher });
  }
  if (!archivedAt && member.teaches && canRevokeTeaching(membership, member)) {
    items.push({ icon: 'account-outline', label: t('members.revoke'), onPress: revokeTeaching });
  }
  if (canRemoveMember(membership, member)) {
    items.push({
      icon: 'account-remove-outline',
      label: t(`members.remove.${forum.type}`),
      destructive: true,
      onPress: () => removeFromForum(forum.type),
    });
  }

  return <Menu title={name} label={t('members.options', { name })} tone="muted" items={items} />;
}
