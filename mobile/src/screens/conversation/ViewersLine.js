import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { space } from '../../theme/tokens';

/** Says who else is in a chat. `viewers` comes from `useViewers`. */
export default function ViewersLine({ viewers: { text, typing } }) {
  const color = typing ? 'warning' : 'muted';
  return (
    <View style={styles.line}>
      <Icon of={typing ? PenLine : Eye} size={13} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
