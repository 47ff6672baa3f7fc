import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme/tokens';
import AppText from './AppText';

export default function Pill({ label, tone = 'grey' }) {
  const { fill, border, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      <AppText variant="tiny" font="semibold" numberOfLines={1} style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, borderWidth: 1, borderRadius: radius.full },
});
