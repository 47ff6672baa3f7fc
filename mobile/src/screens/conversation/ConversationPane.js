import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AboveKeyboard from '../../components/AboveKeyboard';
import ChannelHealth from '../../components/shared/ChannelHealth';
import Header from '../../components/Header';
import InlineError from '../../components/shared/InlineError';
import SkeletonRows from '../../components/SkeletonRows';
import { useHasPainted } from '../../hooks/useHasPainted';
import { selectConversation } from '../../redux/conversations';
import { useConversationQuery } from '../../redux/endpoints/conversations';
import { space } from '../../theme/tokens';
import Composer from './Composer';
import ConversationHeader from './ConversationHeader';
import Timeline from './Timeline';
import { useMarkRead } from './useMarkRead';
import { useViewing } from './usePresence';

/** A whole chat, as a screen with `back` or beside the Inbox. Key it by its conversation. */
export default function ConversationPane({ conversationId, back, onLeave }) {
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const skip = !useHasPainted() && Boolean(conversation);
  const { error, refetch } = useConversationQuery(conversationId, { skip });
  const stopReading = useMarkRead(conversation);
  useViewing(conversation?.id ?? null);

  function leave() {
    stopReading();
    onLeave();
  }

  if (!conversation) {
    return (
      <>
        <Header back={back} />
        <InlineError error={error} onRetry={refetch} style={styles.error} />
        {error ? null : <SkeletonRows count={3} />}
      </>
    );
  }
  return (
    <>
      <ConversationHeader conversation={conversation} back={back} onLeave={leave} />
      <ChannelHealth accountId={conversation.accountId} />
      <AboveKeyboard>
        <Timeline conversation={conversation} />
        <Composer conversation={conversation} />
      </AboveKeyboard>
    </>
  );
}

const styles = StyleSheet.create({ error: { margin: space.lg } });
