import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/texts';
import { colors, radius, space } from '../theme/tokens';

function SkeletonRows({ count = 6 }) {
  const { t } = useTexts();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} style={[styles.row, { opacity: 1 - row / (count + 1) }]}>
          <View style={[styles.block, styles.circle]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.short]} />
            <View style={styles.block} />
          </View>
        </View>
      ))}
    </View>
  );
}

export default memo(SkeletonRows);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: space.md },
  block: { height: 12, borderRadius: radius.full, backgroundColor: colors.skeleton },
  circle: { width: 52, height: 52 },
  short: { width: '45%' },
});
