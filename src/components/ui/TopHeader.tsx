import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes, spacing } from '../../styles/scales';
import { HeaderTitles } from './HeaderTitles';
import { Wordmark } from './Wordmark';

interface TopHeaderProps {
  /** Without a title the header shows the wordmark. */
  title?: string;
  subtitle?: string;
  /** Uses a smaller title, for the detail pane beside a list. */
  isDetail?: boolean;
  actions?: ReactNode;
}

/** The header of a tab's first screen, and of a pane beside it. */
export function TopHeader({
  title,
  subtitle,
  isDetail = false,
  actions,
}: TopHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.header}>
      {title ? (
        <HeaderTitles title={title} subtitle={subtitle} variant={isDetail ? 'bodyBold' : 'title'} />
      ) : (
        <View accessible role="heading" style={styles.wordmark}>
          <Wordmark />
        </View>
      )}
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
  wordmark: { flex: 1 },
}));
