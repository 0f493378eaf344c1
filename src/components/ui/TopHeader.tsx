import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { MAX_BAR_FONT_SCALE } from '../../styles/typography';
import { Text } from './Text';
import { Wordmark } from './Wordmark';

interface TopHeaderProps {
  /** Without a title the header shows the wordmark. */
  title?: string;
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TopHeader({ title, actions }: TopHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.header}>
      <View accessible role="heading" style={styles.title}>
        {title ? (
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        ) : (
          <Wordmark />
        )}
      </View>
      {actions}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  header: {
    ...buildBottomBorder(palette),
    minHeight: sizes.topHeader,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
}));
