import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme/tokens';
import { BubbleContext, useBubble } from '../bubbleContext';
import Picture, { LoadingTile, PICTURE_WIDTH } from './Picture';

const GAP = 2;

/** Rows of three, led by as many rows of two as leave none over. Three photos are one over two. */
function inRows(photos) {
  if (photos.length === 3) return [photos.slice(0, 1), photos.slice(1)];
  const pairs = (3 - (photos.length % 3)) % 3;
  const rows = [];
  for (let at = 0; at < photos.length; at += rows.at(-1).length)
    rows.push(photos.slice(at, at + (rows.length < pairs ? 2 : 3)));
  return rows;
}

/** Two or more photos as one block. A long press on a tile acts on that photo's own message. */
export default function PhotoGrid({ photos, onActOn }) {
  const { palette } = useBubble();
  return (
    <View style={styles.grid}>
      {inRows(photos).map((row) => (
        <View
          key={row[0].key}
          style={[styles.row, { height: PICTURE_WIDTH / Math.max(row.length, 1.6) }]}
        >
          {row.map(({ key, message, attachment }) => {
            const Tile = attachment.state === 'copying' ? LoadingTile : Picture;
            const onLongPress = onActOn && (() => onActOn(message));
            return (
              <BubbleContext key={key} value={{ message, palette, onLongPress }}>
                <Tile attachment={attachment} fileKey={key} frame={styles.tile} />
              </BubbleContext>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: PICTURE_WIDTH,
    maxWidth: '100%',
    gap: GAP,
    overflow: 'hidden',
    borderRadius: radius.search,
  },
  row: { flexDirection: 'row', gap: GAP },
  tile: { flex: 1, overflow: 'hidden' },
});
