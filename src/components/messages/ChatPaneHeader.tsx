import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildBottomBorder } from '../../styles/borders';
import { sizes } from '../../styles/scales';
import { Text } from '../ui/Text';

interface ChatPaneHeaderProps {
  title: string;
  subtitle?: string;
  actions: ReactNode;
}

/** The header of a chat beside the conversation list, as high as the list's own. */
export function ChatPaneHeader({ title, subtitle, actions }: ChatPaneHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="bodyBold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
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
    paddingHorizontal: sizes.gutter,
  },
  titles: { flex: 1 },
}));
