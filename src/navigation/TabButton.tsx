import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useAppSelector } from '../hooks/useAppStore';
import { defineStyles, useStyles } from '../hooks/useStyles';
import { radius, sizes, spacing } from '../styles/scales';
import { fonts, MAX_BAR_FONT_SCALE } from '../styles/typography';
import type { TabDefinition } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  placement: 'tabBar' | 'sidebar';
  isActive: boolean;
  onSelect: (name: TabDefinition['name']) => void;
}

export const TabButton = memo(function TabButton({
  tab,
  placement,
  isActive,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const badgeCount = useAppSelector((state) => tab.selectBadgeCount?.(state) ?? 0);
  const label = t(tab.labelKey);
  const isInSidebar = placement === 'sidebar';
  const tabBarTone = isActive ? 'accent' : 'muted';
  const tone = isInSidebar ? 'default' : tabBarTone;

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? t('tabWithUnread', { label, count: badgeCount }) : label}
      onPress={() => onSelect(tab.name)}
      style={[styles[placement], isInSidebar && isActive && styles.activeInSidebar]}
    >
      <View>
        <Icon name={isActive ? tab.activeIcon : tab.icon} tone={tone} />
        {!isInSidebar && (
          <View style={styles.badge}>
            <Badge count={badgeCount} size="small" />
          </View>
        )}
      </View>
      <Text
        variant={isInSidebar ? 'heading' : 'small'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={isInSidebar && [styles.sidebarLabel, !isActive && styles.idleSidebarLabel]}
      >
        {label}
      </Text>
      {isInSidebar && <Badge count={badgeCount} />}
    </Touchable>
  );
});

const buildStyles = defineStyles((palette) => ({
  tabBar: {
    flex: 1,
    minHeight: sizes.tabBar - sizes.border,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
  },
  activeInSidebar: { backgroundColor: palette.panel },
  sidebarLabel: { flex: 1 },
  idleSidebarLabel: fonts.regular,
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    width: sizes.touchTarget,
    alignItems: 'flex-start',
  },
}));
