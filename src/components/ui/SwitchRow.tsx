import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '../../hooks/useStyles';
import { radius } from '../../styles/scales';
import { ControlRow, type RowLabelProps } from './ControlRow';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so the track is drawn: a Switch would be a nested control. */
export function SwitchRow({ value, onValueChange, ...labelProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <ControlRow {...labelProps} role="switch" checked={value} onPress={() => onValueChange(!value)}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </ControlRow>
  );
}

const buildStyles = defineStyles((palette) => ({
  track: { width: 42, padding: 3, borderRadius: radius.pill, backgroundColor: palette.fieldBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: palette.page },
}));
