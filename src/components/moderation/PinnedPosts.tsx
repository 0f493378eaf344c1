import type { PinnedPost } from '@quadside/rules/moderation/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';

interface PinnedPostsProps {
  pins?: PinnedPost[];
}

export function PinnedPosts({ pins = [] }: PinnedPostsProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  if (pins.length === 0) return null;

  return (
    <View style={styles.list}>
      {pins.map(({ id, preview }) => (
        <EmbeddedStrip
          key={id}
          icon="pin-outline"
          title={preview || t('pinned')}
          aria-label={t('pinnedPost', { preview })}
          onPress={() => navigation.navigate('Post', { postId: id })}
        />
      ))}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  list: {
    ...buildBottomBorder(palette),
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
}));
