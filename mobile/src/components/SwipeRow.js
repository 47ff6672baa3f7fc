import { useState } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const [STARTS_AT, ACTS_AT] = [16, 110];

const isSideways = ({ nativeEvent }, { dx, dy }) =>
  !nativeEvent.type?.startsWith('mouse') && Math.abs(dx) > Math.max(STARTS_AT, 2 * Math.abs(dy));

function createSwipe(setSide) {
  const shift = new Animated.Value(0);
  let [latest, atStart] = [{}, {}];
  const actionFor = (dx) => (dx > 0 ? atStart.right : atStart.left);
  const settle = () =>
    Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
      setSide(null),
    );

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (event, gesture) =>
      Boolean(latest.left ?? latest.right) && isSideways(event, gesture),
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => (atStart = latest),
    onPanResponderMove(_event, { dx }) {
      shift.setValue(actionFor(dx) ? dx : 0);
      setSide(dx > 0 ? 'right' : 'left');
    },
    onPanResponderRelease(_event, { dx }) {
      // A list gives this view to another row when its rows move.
      if (Math.abs(dx) >= ACTS_AT && latest.id === atStart.id) actionFor(dx)?.onSwipe();
      settle();
    },
    onPanResponderTerminate: settle,
  });
  return { shift, panHandlers, follow: (props) => (latest = props) };
}

/** A row that a finger pulls `left` or `right`, each `{icon, label, tone, onSwipe}` or nothing. */
export default function SwipeRow({ children, ...actions }) {
  const [side, setSide] = useState(null);
  const [{ shift, panHandlers, follow }] = useState(() => createSwipe(setSide));
  follow(actions);
  const action = actions[side];
  const tone = tones[action?.tone];

  return (
    <View {...panHandlers} style={styles.frame}>
      {action ? (
        <View aria-hidden style={[styles.under, styles[side], { backgroundColor: tone.fill }]}>
          <Icon of={action.icon} size={20} color={tone.text} />
          <AppText variant="label" style={{ color: tone.text }}>
            {action.label}
          </AppText>
        </View>
      ) : null}
      <Animated.View style={[styles.row, { transform: [{ translateX: shift }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } }) },
  row: { backgroundColor: colors.page },
  under: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
  },
  left: { justifyContent: 'flex-end' },
  right: { justifyContent: 'flex-start' },
});
