import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const PLAIN = { fill: colors.field, border: colors.border, text: colors.soft };

/** A chip that shows a value and opens a sheet of choices. `ending` replaces its chevron. */
export default function MenuChip({ label, leading, tone, ending = ChevronDown, style, ...press }) {
  const { fill, border, text } = tones[tone] ?? PLAIN;
  return (
    <Tappable {...press} style={[styles.target, style]}>
      <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
        {leading}
        <AppText variant="label" numberOfLines={1} style={[styles.label, { color: text }]}>
          {label}
        </AppText>
        {ending ? <Icon of={ending} size={15} color={text} /> : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 200 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
