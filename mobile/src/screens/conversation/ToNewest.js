import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CountBadge from '../../components/CountBadge';
import IconButton from '../../components/IconButton';
import { useTexts } from '../../i18n/texts';
import { selectLeftAt } from '../../redux/seen';
import { colors, radius, space } from '../../theme/tokens';

/** The way back down a chat that is scrolled up, with the number of messages that came meanwhile. */
export default function ToNewest({ conversationId, messages, atLeast, onPress }) {
  const { t } = useTexts();
  const leftAt = useSelector((state) => selectLeftAt(state, conversationId));
  if (leftAt === undefined) return null;
  const loaded = messages.filter(({ seq, kind }) => seq > leftAt && kind !== 'activity').length;
  const count = Math.max(loaded, atLeast);

  return (
    <View style={styles.corner}>
      <IconButton
        icon={ArrowDown}
        color="accent"
        label={t('conversation.toNewest')}
        accessibilityHint={count > 0 ? t('inbox.unread', { count }) : undefined}
        onPress={onPress}
        style={styles.button}
      />
      {count > 0 ? <CountBadge count={count} style={styles.badge} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.lg, bottom: space.md },
  button: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: -6, right: -4, pointerEvents: 'none' },
});
