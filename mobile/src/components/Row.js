import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** A row of a card or sheet. `opens` adds a chevron; children sit at its end, and `under` below its words. */
export default function Row({
  label,
  detail,
  icon,
  leading,
  danger,
  opens,
  under,
  children,
  ...press
}) {
  const Frame = press.onPress ? Tappable : View;
  return (
    <Frame {...press} style={styles.row}>
      {icon ? <Icon of={icon} size={20} color={danger ? 'danger' : 'accent'} /> : leading}
      <View style={styles.texts}>
        <AppText color={danger ? 'danger' : 'text'}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
        {under}
      </View>
      {children}
      {opens ? <Icon of={ChevronRight} size={20} color="muted" /> : null}
    </Frame>
  );
}

/** One of several choices, ticked when `chosen`. */
export function ChoiceRow({ chosen, role = 'radio', ...row }) {
  return (
    <Row {...row} role={role} aria-checked={chosen}>
      {chosen ? <Icon of={Check} size={20} color="accent" /> : null}
    </Row>
  );
}

/** The whole row is the switch, so that it is easy to hit and is announced once. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.text },
  thumbOn: { backgroundColor: colors.onAccent },
});
