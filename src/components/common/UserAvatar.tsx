import type { UserSummary } from '@quadside/rules/accounts/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { ServerImage } from './ServerImage';

interface UserAvatarProps {
  user: Pick<UserSummary, 'name' | 'avatarUrl'>;
  size?: number;
}

/** A person's photo, or their initials while there is none to show. */
export function UserAvatar({ user: { name, avatarUrl }, size }: UserAvatarProps): ReactElement {
  const picture = avatarUrl && (
    <ServerImage path={avatarUrl} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
  );
  return <Avatar name={name} size={size} picture={picture} />;
}
