import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';
import { lightPalette } from '../../styles/palettes';

// The quiet zone that the QR standard requires, in modules.
const QUIET_ZONE_WIDTH = 4;

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
}

function buildPathData(moduleRows: boolean[][]): string {
  return moduleRows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on light in every theme, because many scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({ value, label, size }: QrCodeProps): ReactElement {
  const { data, size: moduleCount } = encode(value, { ecc: 'M', border: QUIET_ZONE_WIDTH });
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={1} fill={lightPalette.page} />
        <Path d={buildPathData(data)} fill={lightPalette.text} />
      </Svg>
    </View>
  );
});
