import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import type { Tone } from '../../styles/palettes';
import { radius, sizes, spacing } from '../../styles/scales';
import { scaleLineCount } from '../../styles/typography';
import { Icon, type GlyphName } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const PADDING = 10;

interface EmbeddedStripProps {
  icon: GlyphName;
  /** Replaces the icon, such as with a thumbnail. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  onPress?: () => void;
  'aria-label'?: string;
  /** Controls beside the pressable area. They replace the chevron. */
  actions?: ReactNode;
  /** Content under the summary, such as a progress bar. */
  children?: ReactNode;
}

/** The summary of an event, an assignment or a file. */
export function EmbeddedStrip({
  icon,
  leading,
  title,
  subtitle,
  subtitleTone = 'muted',
  onPress,
  'aria-label': label,
  actions,
  children,
}: EmbeddedStripProps): ReactElement {
  const styles = useStyles(buildStyles);
  const fontScale = useFontScale();
  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <PressableArea onPress={onPress} label={label} style={[styles.row, styles.main]}>
          {leading ?? <Icon name={icon} size={20} tone="accent" />}
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={scaleLineCount(2, fontScale)}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone={subtitleTone}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {onPress && !actions && <Icon name="chevron-right" size={18} tone="muted" />}
        </PressableArea>
        {actions}
      </View>
      {Children.toArray(children).length > 0 && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  strip: { ...buildRoundedBorder(palette, radius.sm), backgroundColor: palette.panel },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.touchTarget,
    gap: PADDING,
    paddingHorizontal: PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm - sizes.border,
  },
  texts: { flex: 1, gap: 2 },
  below: { paddingHorizontal: PADDING, paddingBottom: PADDING },
}));
