import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const [DOUBLE_TAP_SCALE, LARGEST_SCALE] = [2.5, 6];
const SWIPE = 60;

/** Pinch or double-tap to zoom, and drag to look around. Unzoomed, a swipe calls `onSwipe(±1)`. */
export default function Zoomable({ onSwipe, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function moveTo(left, top) {
    'worklet';
    const spare = (scale.get() - 1) / 2;
    x.set(clamp(left, -spare * width, spare * width));
    y.set(clamp(top, -spare * height, spare * height));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, LARGEST_SCALE));
    moveTo(x.get() * scaleChange, y.get() * scaleChange);
  });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) moveTo(x.get() + changeX, y.get() + changeY);
      else x.set(x.get() + changeX);
    })
    .onEnd(({ translationX }, isWhole) => {
      if (scale.get() > 1) return;
      x.set(withTiming(0));
      if (isWhole && Math.abs(translationX) > SWIPE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      x.set(withTiming(0));
      y.set(withTiming(0));
    });
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    // A modal is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.frame, zoomed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
