import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, radius, space } from '../../theme/tokens';
import { useBubble } from './bubbleContext';
import { kindIcons } from './kinds';
import { summaryOf } from '../../../../rules/messages.js';
import { useTexts } from '../../i18n/texts';

const HEADINGS = { in: 'message.replyingTo', out: 'message.replyingToTeam' };

/** The message being answered, in a bubble or above the composer. */
export default function Quote({ quote, customerName, lines = 2, style }) {
  const { t } = useTexts();
  const { palette } = useBubble();
  const icon = kindIcons[quote.type];

  return (
    <View style={[styles.quote, { backgroundColor: palette.inset }, style]}>
      <View style={[styles.edge, { backgroundColor: colors[palette.strong] }]} />
      <View style={styles.texts}>
        <AppText variant="caption" font="semibold" color={palette.strong} numberOfLines={1}>
          {t(HEADINGS[quote.direction] ?? 'platform.quoteFromElsewhere', { name: customerName })}
        </AppText>
        <View style={styles.line}>
          {icon ? <Icon of={icon} size={14} color={palette.softColor} /> : null}
          <AppText
            variant="small"
            color={palette.softColor}
            numberOfLines={quote.direction ? lines : undefined}
            style={styles.words}
          >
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
