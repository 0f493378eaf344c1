import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { Icon, type GlyphName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FlagProps {
  icon: GlyphName;
  label: string;
}

interface PostFlagsProps {
  post: Post;
}

function Flag({ icon, label }: FlagProps): ReactElement {
  return (
    <View style={styles.flag}>
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** Says whether a post is pinned and whether its comments are locked. */
export function PostFlags({ post }: PostFlagsProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  if (!post.pinnedAt && !post.locked) return null;
  return (
    <View style={styles.flags}>
      {post.pinnedAt ? <Flag icon="pin-outline" label={t('pinned')} /> : null}
      {post.locked && <Flag icon="lock-outline" label={t('locked')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, pointerEvents: 'none' },
  flag: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
