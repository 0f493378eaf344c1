import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { defineStyles, useStyles } from '../hooks/useStyles';
import { sizes } from '../styles/scales';
import { ScreenContainer } from './ScreenContainer';
import { TabButton } from './TabButton';
import { tabs } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  const selectTab = useCallback((name: string) => navigation.navigate(name), [navigation]);
  if (useBreakpoint() === 'wide') return null;
  return (
    <View id="tab-bar" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            placement="tabBar"
            isActive={index === state.index}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenContainer variant="tab">{children}</ScreenContainer>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const buildStyles = defineStyles((palette) => ({
  tabBar: {
    alignItems: 'center',
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
    backgroundColor: palette.page,
  },
  tabList: { flexDirection: 'row', width: '100%', maxWidth: sizes.column },
}));
