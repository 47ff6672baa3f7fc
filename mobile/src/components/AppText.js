import { Text } from 'react-native';
import { faces, type } from '../theme/fonts';
import { colors } from '../theme/tokens';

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
  return <Text {...props} style={[look, centered && { textAlign: 'center' }, style]} />;
}
