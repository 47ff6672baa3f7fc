import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AboveKeyboard from '../../components/AboveKeyboard';
import { AfterPaintProvider } from '../../components/AfterPaint';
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

// What the header and composer of a spare are mounted with.
const BLANK = { id: '', channel: 'telegram', status: 'open', labelIds: [], customer: { name: '' } };

/** Fetches a chat that the device does not hold. */
function Loading({ conversationId, back }) {
  const { error, refetch } = useConversationQuery(conversationId);
  return (
    <>
      <Header back={back} />
      <InlineError error={error} onRetry={refetch} style={styles.error} />
      {error ? null : <SkeletonRows count={3} />}
    </>
  );
}

/** Checks an open chat with the server, and tells it that the chat is being looked at. */
function Reading({ conversation, isLeaving }) {
  useConversationQuery(conversation.id, { skip: !useHasPainted() });
  useMarkRead(conversation, isLeaving);
  useViewing(conversation.id);
  useSeeNotices(conversation.id);
  return null;
}

/**
 * A whole chat, as a screen with `back` or beside the Inbox. It may start without a
 * `conversationId`, but must never go from one to another. The customer and their forms open in
 * `sidePane`, or without one in a sheet under the messages.
 */
export default function ConversationPane({
  conversationId,
  back,
  sidePane,
  onLeave,
  onMoveOn,
  onUnsaved,
}) {
  const conversation = useSelector((state) =>
    conversationId ? selectConversation(state, conversationId) : BLANK,
  );
  const [isLeaving, setIsLeaving] = useState(false);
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
    setIsLeaving(true);
    onLeave();
  }

  if (!conversation) return <Loading conversationId={conversationId} back={back} />;
  return (
    <OpensIn pane={sidePane ?? sheet}>
      <ClosingContext value={closing}>
        <ConversationHeader conversation={conversation} back={back} onLeave={leave} />
        <ChannelHealth accountId={conversation.accountId} />
        <AboveKeyboard>
          {conversationId ? (
            <AfterPaintProvider>
              <Timeline conversation={conversation} />

              <Reading conversation={conversation} isLeaving={isLeaving} />
            </AfterPaintProvider>
          ) : null}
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
