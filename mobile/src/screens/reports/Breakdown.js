import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Tappable from '../../components/Tappable';
import { useIsWide } from '../../hooks/useIsWide';
import { useTexts } from '../../i18n/texts';
import { colors, space } from '../../theme/tokens';
import { figureNames, useFigures } from './useFigures';

/** Every figure for each agent or channel. Pressing a row narrows the report to it, or widens it again. */
export default function Breakdown({ title, rows, onChoose }) {
  const { t } = useTexts();
  const { show } = useFigures();
  const isWide = useIsWide();

  return (
    <Card title={title}>
      {rows.map(({ key, name, leading, line }, at) => (
        <Tappable
          key={key}
          onPress={() => onChoose(key)}
          style={[styles.row, isWide && styles.wideRow, at > 0 && styles.divided]}
        >
          <View style={[styles.name, isWide && styles.wideName]}>
            {leading}
            <AppText variant="name" numberOfLines={1}>
              {name}
            </AppText>
          </View>
          <View style={[styles.figures, isWide && styles.wideFigures]}>
            {figureNames.map((figure) => (
              <View key={figure} style={isWide ? styles.eighth : styles.quarter}>
                <AppText variant="tiny" color="muted">
                  {t(`reports.short.${figure}`)}
                </AppText>
                <AppText variant="small">{show(figure, line[figure])}</AppText>
              </View>
            ))}
          </View>
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wideName: { width: 160 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  wideFigures: { flex: 1 },
  // A long sum takes the room that it needs.
  quarter: { minWidth: '25%', paddingRight: space.xs },
  eighth: { minWidth: '12.5%', paddingRight: space.xs },
});
