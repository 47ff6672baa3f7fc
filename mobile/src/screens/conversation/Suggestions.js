import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { colors, radius, sizes, space } from '../../theme/tokens';

/** What the composer offers to fill in. `at` is the one that Enter would take. */
export default function Suggestions({ items, at, isBrowsing, onPick }) {
  const { t } = useTexts();
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollTo({ y: Math.max(0, at - 1) * sizes.target, animated: false });
  }, [at]);

  const counted = (files) => files?.length > 0 && t('staged.count', { count: files.length });

  if (items.length === 0) {
    return isBrowsing ? (
      <AppText variant="small" color="soft" style={[styles.list, styles.none]}>
        {t('staged.noReplies')}
      </AppText>
    ) : null;
  }
  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="always" style={styles.list}>
      {items.map(({ id, agent, label, words, files }, index) => (
        <Tappable
          key={id}
          aria-label={[label, words, counted(files)].filter(Boolean).join(', ')}
          onPress={() => onPick(items[index])}
          style={[styles.row, index === at && styles.next]}
        >
          {agent ? <AgentAvatar agent={agent} size={26} /> : null}
          <AppText variant="label" color={agent ? 'text' : 'accent'} numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="small" color="soft" numberOfLines={1} style={styles.text}>
            {words}
          </AppText>
          {files?.length > 0 ? (
            <>
              <Icon of={Paperclip} size={14} color="soft" />
              <AppText variant="caption" color="soft">
                {files.length}
              </AppText>
            </>
          ) : null}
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
  none: { padding: space.md },
  next: { backgroundColor: colors.wash },
  text: { flex: 1 },
});
