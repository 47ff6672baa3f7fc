import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import { colors, space } from '../../src/theme/tokens';

export default function Page({ title, subtitle, children }) {
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <View>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {subtitle}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { alignSelf: 'center', width: '100%', maxWidth: 860, gap: space.lg, padding: space.lg },
});
