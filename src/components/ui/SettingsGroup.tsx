import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { buildRoundedBorder } from '../../styles/borders';
import { radius, spacing } from '../../styles/scales';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** Tells a row whether it is inside a group's panel, or directly in a form. */
export const IsGroupedContext = createContext(false);

interface SettingsGroupProps {
  title?: string;
  /** A supporting line under the panel. */
  hint?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A panel of settings, switch, radio or checkbox rows, with a rule between them. */
export function SettingsGroup({ title, hint, role, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles(buildStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionHeader flush title={title} /> : null}
      <View role={role} aria-label={role && title} style={styles.panel}>
        <IsGroupedContext value>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider bold />}
              {row}
            </Fragment>
          ))}
        </IsGroupedContext>
      </View>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const buildStyles = defineStyles((palette) => ({
  group: { gap: spacing.sm },
  panel: {
    ...buildRoundedBorder(palette, radius.lg),
    overflow: 'hidden',
    backgroundColor: palette.panel,
  },
}));
