import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { useTexts } from '../../../i18n/texts';
import { quoteDropped, selectQuote } from '../../../redux/quoting';
import { space } from '../../../theme/tokens';
import Quote from '../Quote';
import LengthCounter from './LengthCounter';

/** Calls `onChosen` when the agent picks a message to quote, but not for one kept from before. */
export function useQuoteChosen(conversationId, onChosen) {
  const quote = useSelector((state) => selectQuote(state, conversationId));
  const known = useRef({ conversationId, quote });
  const tell = useEffectEvent(onChosen);
  useEffect(() => {
    const was = known.current;
    if (quote && quote !== was.quote && conversationId === was.conversationId) tell();
    known.current = { conversationId, quote };
  }, [conversationId, quote]);
}

/** Above the reply being typed: what it quotes, and its length. */
export default function ReplyExtras({ conversation: { id, channel, customer }, text }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const quote = useSelector((state) => selectQuote(state, id));

  return (
    <>
      {quote ? (
        <View style={styles.line}>
          <Quote quote={quote} customerName={customer.name} lines={1} style={styles.quote} />
          <IconButton
            icon={X}
            size={20}
            label={t('message.dropQuote')}
            onPress={() => dispatch(quoteDropped(id))}
          />
        </View>
      ) : null}
      <LengthCounter text={text} channel={channel} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm },
  quote: { flex: 1 },
});
