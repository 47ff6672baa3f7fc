import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { asQuote } from '../../../../rules/messages.js';
import Tappable from '../../components/Tappable';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { fetchMessage } from '../../redux/endpoints/media';
import { selectMessages } from '../../redux/messages';
import { toastShown } from '../../redux/toast';
import { messageWanted } from '../../redux/wantedMessage';
import { space } from '../../theme/tokens';
import Quote from './Quote';

/** What a message answers. It leads to that message, however old. */
export default function Answered({ message, customerName, onLongPress }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const quoteId = message.quote?.id ?? message.quoteId;
  const quoted = useSelector((state) =>
    selectMessages(state, message.conversationId).find(({ id }) => id === quoteId),
  );
  const quote = message.quote ?? (quoted && asQuote(quoted));
  const Frame = quoteId ? Tappable : View;

  async function jump() {
    try {
      dispatch(messageWanted(quoted ?? (await dispatch(fetchMessage(quoteId)))));
    } catch (error) {
      dispatch(toastShown(errorMessage(t, error)));
    }
  }

  return quote ? (
    <Frame {...(quoteId && { onPress: jump, onLongPress })} style={styles.quote}>
      <Quote quote={quote} customerName={customerName} />
    </Frame>
  ) : null;
}

const styles = StyleSheet.create({ quote: { margin: space.xs, marginBottom: 0 } });
