import { useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTexts } from '../../../i18n/texts';

const SCALE = 2.5;
const [DRAG, SWIPE] = [10, 60];

/** Follows a finger or the mouse sideways. `wasDragged()` tells the click that ends it from a press. */
function useSwipe(onSwipe) {
  const gesture = useRef({});
  const [pulled, setPulled] = useState(0);

  function end() {
    gesture.current.from = undefined;
    setPulled(0);
  }

  const handlers = {
    onPointerDown: ({ clientX }) => (gesture.current = { from: clientX }),
    onPointerMove({ clientX }) {
      const { from, isDrag } = gesture.current;
      if (from === undefined || (!isDrag && Math.abs(clientX - from) < DRAG)) return;
      gesture.current.isDrag = true;
      setPulled(clientX - from);
    },
    onPointerUp({ clientX }) {
      const moved = clientX - gesture.current.from;
      end();
      if (Math.abs(moved) > SWIPE) onSwipe(moved < 0 ? 1 : -1);
    },
    onPointerCancel: end,
    onPointerLeave: end,
  };
  return { handlers, pulled, wasDragged: () => gesture.current.isDrag };
}

/**
 * Press to zoom in on that spot, scroll to look around, and press again to zoom out. Unzoomed, a
 * swipe calls `onSwipe(±1)`.
 */
export default function Zoomable({ onSwipe, children }) {
  const { t } = useTexts();
  const frame = useRef();
  const [spot, setSpot] = useState(null);
  const swipe = useSwipe(onSwipe);

  useLayoutEffect(() => {
    if (spot) frame.current.scrollTo(spot.x * (SCALE - 1), spot.y * (SCALE - 1));
  }, [spot]);

  function zoomIn({ nativeEvent: { clientX, clientY } }) {
    if (clientX && swipe.wasDragged()) return;
    const { left, top, width, height } = frame.current.getBoundingClientRect();
    // A key press has no place, so it zooms in on the middle.
    setSpot(clientX ? { x: clientX - left, y: clientY - top } : { x: width / 2, y: height / 2 });
  }

  return (
    <View ref={frame} {...(!spot && swipe.handlers)} style={[styles.frame, !spot && styles.swiped]}>
      <Pressable
        role="button"
        aria-label={t(spot ? 'media.zoomOut' : 'media.zoomIn')}
        onPress={spot ? () => setSpot(null) : zoomIn}
        style={spot ? styles.zoomed : [styles.whole, { transform: [{ translateX: swipe.pulled }] }]}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFillObject, overflow: 'auto' },
  swiped: { overflow: 'hidden', touchAction: 'pinch-zoom' },
  whole: { flex: 1, cursor: 'zoom-in' },
  zoomed: { width: `${SCALE * 100}%`, height: `${SCALE * 100}%`, cursor: 'zoom-out' },
});
