import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

const SCALE = 2.5;

/** Press to zoom in on that spot, scroll to look around, and press again to zoom out. */
export default function Zoomable({ children }) {
  const { t } = useTranslation();
  const frame = useRef();
  const [spot, setSpot] = useState(null);

  useLayoutEffect(() => {
    if (spot) frame.current.scrollTo(spot.x * (SCALE - 1), spot.y * (SCALE - 1));
  }, [spot]);

  function zoomIn({ nativeEvent: { clientX, clientY } }) {
    const { left, top, width, height } = frame.current.getBoundingClientRect();
    // A key press has no place, so it zooms in on the middle.
    setSpot(clientX ? { x: clientX - left, y: clientY - top } : { x: width / 2, y: height / 2 });
  }

  return (
    <View ref={frame} style={styles.frame}>
      <Pressable
        role="button"
        aria-label={t(spot ? 'media.zoomOut' : 'media.zoomIn')}
        onPress={spot ? () => setSpot(null) : zoomIn}
        style={spot ? styles.zoomed : styles.whole}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFillObject, overflow: 'auto' },
  whole: { flex: 1, cursor: 'zoom-in' },
  zoomed: { width: `${SCALE * 100}%`, height: `${SCALE * 100}%`, cursor: 'zoom-out' },
});
