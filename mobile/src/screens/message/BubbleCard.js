import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { colors, radius, space } from '../../theme/tokens';
import { useBubble } from './bubbleContext';

/** The round icon at the start of a card. */
export function Disc({ icon, busy }) {
  const { palette } = useBubble();
  return (
    <View style={[styles.disc, { backgroundColor: colors[palette.strong] }]}>
      {busy ? (
        <ActivityIndicator size={18} color={colors[palette.onStrong]} aria-hidden />
      ) : (
        <Icon of={icon} size={20} color={palette.onStrong} />
      )}
    </View>
  );
}

/** A file, place, person or link within a bubble. `action` says what pressing it does. */
export default function BubbleCard({ icon, title, detail, action, busy, onPress, role }) {
  const { palette, onLongPress } = useBubble();
  const Frame = onPress ? Tappable : View;
  const press = onPress && { role, onPress, onLongPress, 'aria-busy': busy };

  return (
    <Frame {...press} style={styles.card}>
      <Disc icon={icon} busy={busy} />
      <View style={styles.texts}>
        <AppText variant="name" color={palette.color} numberOfLines={3}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={palette.softColor} numberOfLines={4}>
            {detail}
          </AppText>
        ) : null}
        {action ? (
          <AppText variant="label" color={palette.strong}>
            {action}
          </AppText>
        ) : null}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    padding: space.sm,
    paddingRight: space.md,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.full,
  },
  texts: { flexShrink: 1 },
});
