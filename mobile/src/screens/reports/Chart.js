import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import { useFigures } from './useFigures';

export const CHART_HEIGHT = 140;

/**
 * One `figure` of some `lines`, drawn by `draw` from each one's share of the highest, on a grid of
 * `columns` by `rows`. The caption reads out the highest line, or the one that was pressed.
 */
export default function Chart({ title, lines, figure, columns, nameOf, draw, side, marks }) {
  const { t } = useTexts();
  const { show } = useFigures();
  const [width, setWidth] = useState(0);
  const [pressed, setPressed] = useState(null);
  const rows = lines.length / columns;
  const values = lines.map((line) => Number(line[figure]));
  const highest = Math.max(...values);
  const isPressed = pressed?.lines === lines;
  const told = isPressed ? pressed.at : values.indexOf(highest);
  const words = { when: nameOf(told), value: show(figure, lines[told][figure]) };
  const unpressed = highest > 0 ? 'reports.highest' : 'reports.nothing';
  const caption = t(isPressed ? 'reports.reading' : unpressed, words);

  function press({ nativeEvent: event }) {
    const cell = (offset, size, count) =>
      Math.max(0, Math.min(count - 1, Math.floor((offset / size) * count)));
    const column = cell(event.locationX ?? event.offsetX, width, columns);
    const row = cell(event.locationY ?? event.offsetY, CHART_HEIGHT, rows);
    setPressed({ lines, at: row * columns + column });
  }

  return (
    <Card title={`${t(`reports.figures.${figure}`)} ${title}`} style={styles.card}>
      <AppText variant="small" color="soft">
        {caption}
      </AppText>
      <View aria-hidden style={styles.plot}>
        {side}
        <View style={styles.grow}>
          <Pressable
            tabIndex={-1}
            onPress={press}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <View style={styles.drawing}>
              <Svg width={width} height={CHART_HEIGHT}>
                {width > 0 &&
                  draw({
                    shares: values.map((value) => (highest > 0 ? value / highest : 0)),
                    step: width / columns,
                    told: (isPressed || highest > 0) && told,
                  })}
              </Svg>
            </View>
          </Pressable>
          <View style={styles.marks}>
            {marks.map((mark) => (
              <AppText key={mark} variant="tiny" color="muted">
                {mark}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  plot: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  // So that a press is measured from the chart's corner, and not from a bar's.
  drawing: { pointerEvents: 'none' },
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
});
