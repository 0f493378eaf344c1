import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/scales';
import { splitLinks } from '../../utils/splitLinks';
import { IconButton } from '../ui/IconButton';
import { Bubble } from './Bubble';
import { MessageMenu } from './MessageMenu';

interface MessageLayoutProps {
  text: string;
  isOwn: boolean;
  /** Null if the message has no attachments. */
  files: ReactNode;
  /** What the confirmation says that deleting will do. */
  deletionWarning: string;
  onDelete: () => void;
  /** A control after the bubble. */
  accessory?: ReactNode;
  /** The status line. */
  children: ReactNode;
}

/** The layout and menu that stored and unsent messages share. */
export function MessageLayout({
  text,
  isOwn,
  files,
  deletionWarning,
  onDelete,
  accessory,
  children,
}: MessageLayoutProps): ReactElement {
  const { t } = useTranslation('messages');
  // Null until the first press, so that the list does not mount a menu for every row.
  const [isMenuVisible, setIsMenuVisible] = useState<boolean | null>(null);
  const openMenu = (): void => setIsMenuVisible(true);
  // Files and links are controls themselves, so a message that has any cannot be one button.
  const hasMenuButton = isOwn && (files !== null || splitLinks(text).some(({ url }) => url));

  return (
    <View style={[styles.row, isOwn && styles.own]}>
      <View style={[styles.body, hasMenuButton && styles.bodyWithMenuButton]}>
        {hasMenuButton && (
          <IconButton
            icon="dots-horizontal"
            iconSize={20}
            tone="muted"
            label={t('chat.options')}
            aria-haspopup="menu"
            onPress={openMenu}
          />
        )}
        <View style={[styles.content, isOwn && styles.own]}>
          {files !== null && <View style={styles.files}>{files}</View>}
          <Bubble
            text={text}
            isOwn={isOwn}
            onOpenMenu={isOwn && !hasMenuButton ? openMenu : undefined}
          />
        </View>
        {accessory}
      </View>
      {children}
      {isMenuVisible !== null && (
        <MessageMenu
          text={text}
          deletionWarning={deletionWarning}
          onDelete={onDelete}
          visible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
  },
  own: { alignItems: 'flex-end' },
  body: { maxWidth: '80%', flexDirection: 'row', alignItems: 'center' },
  bodyWithMenuButton: { maxWidth: '90%' },
  content: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  files: { width: 260, maxWidth: '100%', gap: spacing.sm },
});
