import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../../../rules/channels.js';
import { dropsQuote } from '../../../../../rules/messages.js';
import Banner from '../../../components/Banner';
import { useTexts } from '../../../i18n/texts';
import { selectQuote } from '../../../redux/quoting';
import { space } from '../../../theme/tokens';

/** Says, before a file goes, that its channel would leave the waiting quote behind. */
export default function QuoteWarning({ conversation: { id, channel } }) {
  const { t } = useTexts();
  const quote = useSelector((state) => selectQuote(state, id));
  if (!quote || !dropsQuote(channel, '')) return null;
  const text = t('attach.quoteDropped', { channel: channelLimits[channel].label });
  return <Banner text={text} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.md },
});
