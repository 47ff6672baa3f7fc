import { Platform, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme/tokens';
import AppText from './AppText';
import Tappable from './Tappable';

// A column is `{title, width or share, isNumber}`. Each row is one button, read as a whole, so the
// headings are for the eye alone.

export const TABLE_ROW_HEIGHT = 52;

const sizeOf = ({ width, share = 1 }) => (width ? { width } : { flex: share, minWidth: 0 });

/** For a table's list and its headings, which keep the same room for a scrollbar and so line up. */
export const besideScrollbar = Platform.select({ web: { scrollbarGutter: 'stable' } });

export function TableHead({ columns }) {
  return (
    <View aria-hidden style={[styles.row, styles.head, besideScrollbar]}>
      {columns.map((column) => (
        <AppText
          key={column.title}
          variant="label"
          color="muted"
          numberOfLines={1}
          style={[sizeOf(column), column.isNumber && styles.number]}
        >
          {column.title}
        </AppText>
      ))}
    </View>
  );
}

/** `cells` holds a text or an element for each column. */
export function TableRow({ columns, cells, isChosen, ...press }) {
  return (
    <Tappable aria-current={isChosen} {...press} style={[styles.row, isChosen && styles.chosen]}>
      {columns.map((column, at) => (
        <View key={column.title} style={sizeOf(column)}>
          {typeof cells[at] === 'string' ? (
            <AppText
              variant="small"
              color="soft"
              numberOfLines={1}
              style={column.isNumber && styles.number}
            >
              {cells[at]}
            </AppText>
          ) : (
            cells[at]
          )}
        </View>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TABLE_ROW_HEIGHT,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderLeftWidth: space.xs,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  head: { minHeight: 40, overflow: 'hidden', borderBottomColor: colors.border },
  chosen: { borderLeftColor: colors.accent, backgroundColor: colors.wash },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
