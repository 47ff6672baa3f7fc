import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { space } from '../../theme/tokens';
import { useBubble } from './bubbleContext';

/** A line of the app's own within a bubble, set apart from what a person wrote. */
export default function Remark({ icon, text, isAboveText, role }) {
  const { palette } = useBubble();
  return (
    <View style={[styles.line, isAboveText && styles.aboveText]}>
      <Icon of={icon} size={14} color={palette.softColor} />
      <AppText role={role} variant="small" color={palette.softColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
  aboveText: { marginBottom: -10 },
  text: { flexShrink: 1 },
});
