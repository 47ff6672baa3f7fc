import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LongList from '../../../components/list/LongList';
import { space } from '../../../theme/tokens';
import { useFollowEnd } from './useFollowEnd';

const FROM_THE_END = { startRenderingFromBottom: true };
const ROWS_ABOVE_WANTED = 2;
const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

/** The list asks once at each end, and may do so while the newest page is still on its way. */
function useAsking(more) {
  const isOwed = useRef(false);
  useEffect(() => {
    if (isOwed.current) isOwed.current = more.exists && !more.load();
  });
  return () => void (isOwed.current = !more.load());
}

/** The phones' list of a chat's rows. Its props are described in `MessageList.web.js`. */
export default function MessageList({ rows, renderRow, goal, older, newer, ...props }) {
  const goalAt = rows.findIndex(({ key }) => key === goal.rowKey);
  const [first] = useState(() => ({
    goal,
    index: goalAt < 0 ? undefined : Math.max(0, goalAt - (goal.isCentered ? ROWS_ABOVE_WANTED : 0)),
  }));
  const onSight = useRef(null);
  useLayoutEffect(() => void (onSight.current = props.onSight));

  const report = useCallback(({ isFollowing, lowest, isLastInSight, mayFollow }) => {
    onSight.current({ isAtEnd: isFollowing || (isLastInSight && mayFollow), row: lowest });
  }, []);
  const { list, frame, note, toEnd, toRow } = useFollowEnd(first.index === undefined, report);

  function onViewableItemsChanged({ viewableItems }) {
    const lowest = viewableItems.findLast(({ item }) => item?.message)?.item;
    note({ lowest, isLastInSight: lowest !== undefined && lowest.key === rows.at(-1)?.key });
  }

  const go = useEffectEvent(() => {
    if (goal === first.goal) return;
    if (goalAt < 0) toEnd();
    else toRow(goalAt, goal.isCentered ? 0.5 : 0);
  });
  useEffect(() => note({ mayFollow: !newer.exists }), [note, newer.exists]);
  useEffect(() => go(), [goal]);

  return (
    <View {...frame} style={styles.fill}>
      <LongList
        {...list}
        data={rows}
        renderItem={useCallback(({ item }) => renderRow(item), [renderRow])}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={first.index}
        maintainVisibleContentPosition={FROM_THE_END}
        ListHeaderComponent={props.header}
        ListFooterComponent={props.footer}
        onStartReached={useAsking(older)}
        onEndReached={useAsking(newer)}
        onViewableItemsChanged={onViewableItemsChanged}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, rows: { paddingBottom: space.sm } });
