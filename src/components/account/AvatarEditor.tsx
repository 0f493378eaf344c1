import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../styles/scales';
import { UserAvatar } from '../common/UserAvatar';
import { ActionMenu } from '../ui/ActionMenu';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';
import { useAvatarEditor } from './useAvatarEditor';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 36;

export function AvatarEditor(): ReactElement {
  const { t } = useTranslation('accounts');
  const styles = useStyles(buildStyles);
  const user = useCurrentUser();
  const { isSaving, choosePhoto, removePhoto } = useAvatarEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasPhoto = user.avatarUrl !== null;

  return (
    <>
      <Touchable
        aria-label={t(hasPhoto ? 'avatar.change' : 'avatar.add')}
        loading={isSaving}
        onPress={hasPhoto ? () => setIsMenuVisible(true) : choosePhoto}
        style={styles.button}
      >
        <UserAvatar user={user} size={AVATAR_SIZE} />
        <View style={styles.badge}>
          {isSaving ? (
            <Spinner tone="onAccent" />
          ) : (
            <Icon name="camera-outline" size={18} tone="onAccent" />
          )}
        </View>
      </Touchable>
      <ActionMenu
        title={t('avatar.title')}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          { icon: 'image-outline', label: t('avatar.choose'), onPress: choosePhoto },
          {
            icon: 'trash-can-outline',
            label: t('avatar.remove'),
            destructive: true,
            onPress: removePhoto,
          },
        ]}
      />
    </>
  );
}

const buildStyles = defineStyles((palette) => ({
  button: { padding: spacing.xs, borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: palette.page,
    backgroundColor: palette.accent,
  },
}));
