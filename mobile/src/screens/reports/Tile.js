import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Figure from '../../components/Figure';
import Tappable from '../../components/Tappable';
import { colors, radius, space } from '../../theme/tokens';

/** One figure. `width` is the least that it takes of a row of `Tiles`. */
export function Tile({ label, value, note, color, noteColor = 'muted', chosen, width, ...press }) {
  return (
    <Tappable {...press} style={[styles.tile, { flexBasis: width }, chosen && styles.chosen]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <Figure variant="title" color={color}>
        {value}
      </Figure>
      {note ? (
        <AppText variant="caption" color={noteColor}>
          {note}
        </AppText>
      ) : null}
    </Tappable>
  );
}

export const Tiles = (props) => <View {...props} style={styles.tiles} />;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.wash },
});
