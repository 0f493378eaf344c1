import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { radius, sizes, spacing } from '../../styles/scales';

const LINE_WIDTHS = { list: ['45%', '70%'], feed: ['40%', '95%', '85%', '55%'] } as const;

interface SkeletonRowsProps {
  count?: number;
  variant?: keyof typeof LINE_WIDTHS;
  avatarShape?: 'round' | 'square' | 'none';
}

/** Placeholder rows for a list that is loading. They fade towards the bottom. */
export function SkeletonRows({
  count = 6,
  variant = 'list',
  avatarShape = 'round',
}: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles(buildStyles);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / count }]}>
          {avatarShape !== 'none' && <View style={[styles.avatar, styles[avatarShape]]} />}
          <View style={styles.lines}>
            {LINE_WIDTHS[variant].map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    ...buildBottomBorder(palette),
    flexDirection: 'row',
    gap: sizes.avatarGap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  avatar: { width: sizes.avatar, height: sizes.avatar, backgroundColor: palette.border },
  round: { borderRadius: radius.pill },
  square: { borderRadius: radius.md },
  lines: { flex: 1, gap: 10, paddingVertical: spacing.xs },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: palette.border },
}));
