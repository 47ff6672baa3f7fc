import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** Looks like a field and opens a picker. `text` is what is chosen now. */
export default function PickerButton({ label, text, icon, onPress }) {
  return (
    <Tappable aria-label={`${label}, ${text}`} onPress={onPress} style={styles.frame}>
      <Icon of={icon} size={20} color="accent" />
      <AppText variant="message" style={styles.text}>
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  text: { flex: 1, minWidth: 0 },
});
