import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { space, tones } from '../../theme/tokens';

/** A row's first label and how many more it has, in whatever room is left. */
export default function RowLabels({ labels: [first, ...more] }) {
  if (!first) return null;
  const color = tones[first.tone].text;
  return (
    <View style={styles.labels}>
      <Icon of={Tag} size={12} color={color} />
      <AppText variant="caption" numberOfLines={1} style={[styles.name, { color }]}>
        {more.length > 0 ? `${first.name} +${more.length}` : first.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    overflow: 'hidden',
  },
  name: { flexShrink: 1 },
});
