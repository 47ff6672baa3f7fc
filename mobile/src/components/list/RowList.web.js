import {
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createRowWindow } from './rowWindow';

// What a screen's title, search and tabs leave of the window, at the most.
const SHARE_OF_WINDOW = 0.7;

// A bare element, since a `View` costs several times as much.
const CELL = { display: 'flex', flexDirection: 'column' };

const Cell = memo(function Cell({ id, item, renderItem }) {
  return (
    <div data-row={id} style={CELL}>
      {renderItem({ item })}
    </div>
  );
});

/**
 * The phone's list for a browser, which can lay rows out without their being measured first. Its
 * first frame holds a screenful of rows, going by their usual `rowHeight`, and later ones the rows
 * that are near.
 */
export default function RowList({ ref, data, idOf, keyOf, renderItem, rowHeight = 70, ...list }) {
  const frame = useRef(null);
  const body = useRef(null);
  const [rowWindow] = useState(() => createRowWindow(rowHeight));
  const [drawn, setDrawn] = useState(() => ({
    from: 0,
    to: Math.ceil((window.innerHeight * SHARE_OF_WINDOW) / rowHeight),
  }));
  const rows = data.map((item, index) => ({ id: idOf(item), key: keyOf(item, index) }));

  const follow = useEffectEvent(() => {
    const sight = rowWindow.look();
    if (!sight) return;
    if (!shallowEqual(sight.near, drawn)) setDrawn(sight.near);
    if (sight.isNearEnd) list.onEndReached?.();
  });

  useLayoutEffect(() => rowWindow.attach(frame.current, body.current, () => follow()), [rowWindow]);
  useLayoutEffect(() => rowWindow.hold(rows));
  useEffect(() => {
    const next = requestAnimationFrame(() => follow());
    return () => cancelAnimationFrame(next);
  });
  useImperativeHandle(ref, () => ({ scrollToIndex: rowWindow.goTo }), [rowWindow]);

  const undrawn = {
    paddingTop: rowWindow.heightOf(rows.slice(0, drawn.from)),
    paddingBottom: rowWindow.heightOf(rows.slice(drawn.to)),
  };

  return (
    <View ref={frame} tabIndex={-1} style={[styles.frame, list.style]}>
      <View style={list.contentContainerStyle}>
        <div ref={body} style={undrawn}>
          {data.slice(drawn.from, drawn.to).map((item) => (
            <Cell key={idOf(item)} id={idOf(item)} item={item} renderItem={renderItem} />
          ))}
        </div>
        {data.length === 0 ? list.ListEmptyComponent : null}
        {list.ListFooterComponent}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Safari has no scroll anchoring, so no browser's is used.
  frame: {
    flex: 1,
    overflowX: 'hidden',
    overflowY: 'auto',
    overflowAnchor: 'none',
    contain: 'strict',
  },
});
