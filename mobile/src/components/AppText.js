import { Text } from 'react-native';
import { faces, type } from '../theme/fonts';
import { colors } from '../theme/tokens';

// The largest type is large already, and a long total must still fit across a phone.
const MOST_GROWTH = { display: 1.3 };

/** All text. `variant` is a key of `type`, `color` of `colors` and `face` of `faces`. */
export default function AppText({
  variant = 'body',
  color = 'text',
  face,
  centered,
  style,
  ...props
}) {
  const look = [type[variant], { color: colors[color] }, face && { fontFamily: faces[face] }];
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...props}
      style={[look, centered && { textAlign: 'center' }, style]}
    />
  );
}
