import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AboveKeyboard from '../../components/AboveKeyboard';
import ChannelHealth from '../../components/shared/ChannelHealth';
import Header from '../../components/Header';
import InlineError from '../../components/shared/InlineError';
import SkeletonRows from '../../components/SkeletonRows';
import { useHasPainted } from '../../hooks/useHasPainted';
import { selectConversation, selectJoinedInto } from '../../redux/conversations';
import { useConversationQuery } from '../../redux/endpoints/conversations';
import { space } from '../../theme/tokens';
import { useSeeNotices } from '../forYou/useSeeNotices';
import PaneSheet from '../panes/PaneSheet';
import { OpensIn, usePane } from '../panes/usePane';
import Composer from './Composer';
import ConversationHeader from './ConversationHeader';
import Timeline from './Timeline';
import { ClosingContext, useMovingOn } from './useClosing';
import { useMarkRead } from './useMarkRead';
import { useViewing } from './usePresence';

const ERASED = { code: 'customer_erased' };

/**
 * A whole chat, as a screen with `back` or beside the Inbox. Key it by its conversation. The customer
 * and their forms open in `sidePane`, or without one in a sheet under the messages.
 */
export default function ConversationPane({
  conversationId,
  back,
  sidePane,
  onLeave,
  onMoveOn,
  onUnsaved,
}) {
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const skip = !useHasPainted() && Boolean(conversation);
  const { error, refetch } = useConversationQuery(conversationId, { skip });
  const stopReading = useMarkRead(conversation);
  useViewing(conversation?.id ?? null);
  useSeeNotices(conversationId);
  const closing = useMovingOn(conversationId, conversation, onMoveOn);
  const sheet = usePane(conversationId);
  const [lowered, setLowered] = useState(null);
  const isSheetUp = sheet.opened !== null && sheet.opened !== lowered;

  const joinedInto = useSelector((state) => selectJoinedInto(state, conversationId));
  const isFocused = useIsFocused();
  const follow = useEffectEvent(onMoveOn);
  useEffect(() => {
    if (joinedInto && isFocused) follow(joinedInto);
  }, [joinedInto, isFocused]);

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
    <OpensIn pane={sidePane ?? sheet}>
      <ClosingContext value={closing}>
        <ConversationHeader conversation={conversation} back={back} onLeave={leave} />
        <ChannelHealth accountId={conversation.accountId} />
        <AboveKeyboard>
          <Timeline conversation={conversation} />
          <View style={isSheetUp ? styles.hidden : styles.composer}>
            {conversation.erased ? (
              <InlineError error={ERASED} style={styles.error} />
            ) : (
              <Composer conversation={conversation} />
            )}
          </View>
          {sheet.opened ? (
            <PaneSheet
              pane={sheet}
              onUnsaved={onUnsaved}
              isLowered={!isSheetUp}
              onLower={(isDown) => setLowered(isDown ? sheet.opened : null)}
            />
          ) : null}
        </AboveKeyboard>
      </ClosingContext>
    </OpensIn>
  );
}

const styles = StyleSheet.create({
  error: { margin: space.lg },
  composer: { flexShrink: 1 },
  hidden: { display: 'none' },
});
