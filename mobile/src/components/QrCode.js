import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../theme/tokens';

const SIDE = 220;

/** Dark on light with its quiet border, since many scanners cannot read the reverse. */
export default function QrCode({ text, label }) {
  const { data, size } = encode(text, { border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2.5} fill={colors.text} />
        <Path d={squares.join('')} fill={colors.page} />
      </Svg>
    </View>
  );
}
