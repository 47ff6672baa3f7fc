import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AboveKeyboard from '../../components/AboveKeyboard';
import InlineError from '../../components/InlineError';
import Screen from '../../components/Screen';
import { selectConversation } from '../../redux/conversations';
import { useConversationQuery } from '../../redux/endpoints/conversations';
import { space } from '../../theme/tokens';
import Composer from './Composer';
import ConversationHeader from './ConversationHeader';
import Timeline from './Timeline';
import { useMarkRead } from './useMarkRead';

export default function ConversationScreen({ route }) {
  const { conversationId } = route.params;
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const { error, refetch } = useConversationQuery(conversationId);
  useMarkRead(conversation);

  return (
    <Screen>
      <ConversationHeader conversation={conversation} />
      {conversation ? (
        <AboveKeyboard>
          <Timeline conversationId={conversationId} customerName={conversation.customer.name} />
          <Composer conversation={conversation} />
        </AboveKeyboard>
      ) : (
        <InlineError error={error} onRetry={refetch} style={styles.error} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { margin: space.lg } });
