import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, radius, space } from '../../theme/tokens';
import { useBubble } from './bubbleContext';
import { kindIcons, summaryOf } from './kinds';

/** The message being answered, in a bubble or above the composer. */
export default function Quote({ quote, customerName, lines = 2, style }) {
  const { t } = useTranslation();
  const { look } = useBubble();
  const icon = kindIcons[quote.type];

  return (
    <View style={[styles.quote, { backgroundColor: look.inset }, style]}>
      <View style={[styles.edge, { backgroundColor: colors[look.strong] }]} />
      <View style={styles.texts}>
        <AppText variant="caption" face="semibold" color={look.strong} numberOfLines={1}>
          {quote.direction === 'out'
            ? t('message.replyingToTeam')
            : t('message.replyingTo', { name: customerName })}
        </AppText>
        <View style={styles.line}>
          {icon ? <Icon of={icon} size={14} color={look.softInk} /> : null}
          <AppText variant="small" color={look.softInk} numberOfLines={lines} style={styles.words}>
            {summaryOf(t, quote) || t('message.earlier')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.field },
  edge: { width: 4 },
  texts: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
