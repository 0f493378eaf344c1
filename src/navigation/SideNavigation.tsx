import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../components/ui/Wordmark';
import { defineStyles, useStyles } from '../hooks/useStyles';
import { sizes, spacing } from '../styles/scales';
import { TabButton } from './TabButton';
import { tabs } from './tabs';
import type { TabParamList } from './types';

interface SideNavigationProps {
  activeTabName: string;
  onSelectTab: (name: keyof TabParamList) => void;
}

export function SideNavigation({ activeTabName, onSelectTab }: SideNavigationProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top }]}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <View role="tablist">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            placement="sidebar"
            isActive={tab.name === activeTabName}
            onSelect={onSelectTab}
          />
        ))}
      </View>
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  sidebar: {
    width: sizes.sidebar,
    paddingHorizontal: sizes.gutter,
    borderRightWidth: sizes.border,
    borderRightColor: palette.border,
  },
  wordmark: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
}));
