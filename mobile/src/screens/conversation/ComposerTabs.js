import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { space, tones } from '../../theme/tokens';
import ViewersLine from './ViewersLine';
import { useViewers } from './useViewers';

const KINDS = [
  { kind: 'message', icon: MessageCircle, color: tones.cyan.text },
  { kind: 'note', icon: Lock, color: tones.note.text },
];

const Kinds = memo(function Kinds({ chosen, onChange }) {
  const { t } = useTexts();
  return (
    <View role="radiogroup" aria-label={t('composer.kind')} style={styles.tabs}>
      {KINDS.map(({ kind, icon, color }) => (
        <Tappable
          key={kind}
          role="radio"
          aria-checked={kind === chosen}
          onPress={() => onChange(kind)}
        >
          <View style={[styles.tab, kind === chosen && { borderBottomColor: color }]}>
            <Icon of={icon} size={14} color={kind === chosen ? color : 'muted'} />
            <AppText variant="label" color="muted" style={kind === chosen && { color: color }}>
              {t(`composer.kinds.${kind}`)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
});

/** Reply or Note, and beside them whoever else is in the chat. Children sit at the end. */
export default function ComposerTabs({ conversationId, kind, onChange, children }) {
  const viewers = useViewers(conversationId);

  return (
    <View style={styles.bar}>
      <Kinds chosen={kind} onChange={onChange} />
      <View aria-live="polite" style={styles.viewers}>
        {viewers ? <ViewersLine viewers={viewers} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  tabs: { flexDirection: 'row', gap: space.lg },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 3,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  viewers: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
