import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/AppText';
import Tappable from '../../components/Tappable';
import { colors, radius, sizes, space } from '../../theme/tokens';

/** What the composer offers to fill in. `at` is the one that Enter would take. */
export default function Suggestions({ items, at, onPick }) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollTo({ y: Math.max(0, at - 1) * sizes.target, animated: false });
  }, [at]);

  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="always" style={styles.list}>
      {items.map(({ id, agent, label, text }, index) => (
        <Tappable
          key={id}
          aria-label={agent ? label : `${label}, ${text}`}
          onPress={() => onPick(text)}
          style={[styles.row, index === at && styles.next]}
        >
          {agent ? <AgentAvatar agent={agent} size={26} /> : null}
          <AppText variant="label" color={agent ? 'text' : 'accent'} numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="small" color="soft" numberOfLines={1} style={styles.text}>
            {agent ? '' : text}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: 3.5 * sizes.target,
    marginTop: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  next: { backgroundColor: colors.wash },
  text: { flex: 1 },
});
