import Clock from 'lucide-react-native/icons/clock';
import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

const MINUTE = 60_000;
const UNITS = [
  ['days', 24 * 60 * MINUTE],
  ['hours', 60 * MINUTE],
  ['minutes', MINUTE],
];

const asWaiting = (t, unit, amount) => t(`inbox.waiting.${unit}`, { amount });

function waitText(t, since, word) {
  const waitedMs = Date.now() - Date.parse(since);
  const [unit, size] = UNITS.find(([, ms]) => waitedMs >= ms) ?? ['now', Infinity];
  return word(t, unit, Math.floor(waitedMs / size));
}

/** How long a customer has waited, in words that keep up with the clock; null if they are not. */
export function useWait(since, word = asWaiting) {
  const { t } = useTexts();
  const subscribe = useCallback(
    (onTick) => {
      const timer = since && setInterval(onTick, MINUTE / 4);
      return () => clearInterval(timer);
    },
    [since],
  );
  return useSyncExternalStore(subscribe, () => since && waitText(t, since, word));
}

export default function Wait({ text }) {
  return (
    <View style={styles.wait}>
      <Icon of={Clock} size={13} color="warning" />
      <AppText variant="caption" color="warning" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
