import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPainted } from '../../../hooks/useHasPainted';
import { space } from '../../../theme/tokens';
import { createScroller } from './scroller';

const SCREENFUL = 16;
const STEP = 40;

// A bare element, since a chat has many and a `View` costs several times as much.
const ROW = { position: 'relative', display: 'flex', flexDirection: 'column' };

const Row = memo(function Row({ row, renderRow }) {
  return (
    <div data-row={row.key} style={ROW}>
      {renderRow(row)}
    </div>
  );
});

/**
 * A chat's rows in a plain scroller that hangs from its bottom, so that older rows move nothing.
 * It draws a screenful first and the rest as they come near. A new `goal` takes it to that row, or
 * with none to its end. `onSight` gets `{isAtEnd, row}`, the lowest row in sight.
 */
export default function MessageList({ rows, renderRow, goal, older, newer, ...list }) {
  const frame = useRef(null);
  const [scroller] = useState(createScroller);
  const hasPainted = useHasPainted();
  const indexOf = (key) => rows.findIndex((row) => row.key === key);

  // The highest row that is drawn. Once all are, all stay so: an older page comes in a single step.
  const [drawn, setDrawn] = useState({});
  const drawFrom = (at) => setDrawn({ goal, firstKey: rows[Math.max(0, at)]?.key, isAll: at <= 0 });
  const firstAt = indexOf(drawn.firstKey);
  const from = drawn.isAll ? 0 : Math.max(0, firstAt);
  if (drawn.goal !== goal) {
    const start = (goal.rowKey ? indexOf(goal.rowKey) : rows.length) - SCREENFUL;
    drawFrom(firstAt < 0 ? start : Math.min(from, start));
  }

  const report = useEffectEvent(() => {
    const sight = scroller.look();
    if (!sight) return;
    const row = rows.slice(0, indexOf(sight.lowestKey) + 1).findLast(({ message }) => message);
    list.onSight({ isAtEnd: sight.isAtEnd && !newer.exists, row });
    if (sight.isNearEnd && !newer.error) newer.load();
    if (!sight.isNearStart || !(hasPainted || sight.hasRoom)) return;
    if (from > 0) drawFrom(from - STEP);
    else if (!older.error) older.load();
  });

  useLayoutEffect(() => scroller.attach(frame.current, () => report()), [scroller]);
  useLayoutEffect(() => scroller.goTo(goal), [scroller, goal]);
  useLayoutEffect(() => scroller.hold({ mayFollow: !newer.exists }));
  useEffect(() => {
    const next = requestAnimationFrame(() => report());
    return () => cancelAnimationFrame(next);
  });

  return (
    <View ref={frame} style={styles.frame}>
      <View style={styles.content}>
        {from === 0 ? list.header : null}
        {rows.slice(from).map((row) => (
          <Row key={row.key} row={row} renderRow={renderRow} />
        ))}
        {list.footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Safari has no scroll anchoring, so no browser's is used.
  frame: {
    flex: 1,
    flexDirection: 'column-reverse',
    overflowX: 'hidden',
    overflowY: 'auto',
    overflowAnchor: 'none',
    contain: 'strict',
  },
  content: { display: 'block', paddingBottom: space.sm },
});
