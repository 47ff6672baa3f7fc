import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import InlineError from '../../components/shared/InlineError';
import LongList from '../../components/LongList';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { space } from '../../theme/tokens';
import TimelineRow from './TimelineRow';
import ToNewest from './ToNewest';
import { useFollowEnd } from './useFollowEnd';
import { useTimeline } from './useTimeline';

const FROM_THE_END = { startRenderingFromBottom: true };

// A queued message keeps its row when the server's copy replaces it.
const keyOf = ({ message }) => message.clientId ?? message.id;
const kindOf = ({ message }) => message.kind;

/** The same object for as long as nothing in it changes, so that the list redraws no other row. */
const rowOf = weakMapMemoize((message, previous, next, isFirstUnread) => ({
  message,
  previous,
  next,
  isFirstUnread,
}));

/** The first message that was unread when the chat came on screen. It stays marked once read. */
function useFirstUnread({ unreadCount, readSeq }, messages) {
  const isOnScreen = useIsOnScreen();
  const [readTo, setReadTo] = useState(unreadCount > 0 ? readSeq : Infinity);
  if (!isOnScreen && unreadCount > 0 && readTo !== readSeq) setReadTo(readSeq);
  return messages.find(({ direction, seq }) => direction === 'in' && seq > readTo);
}

export default function Timeline({ conversation }) {
  const { t } = useTranslation();
  const { messages, isLoading, error, retry, loadOlder } = useTimeline(conversation.id);
  const { list, frame, toEnd, toMessage } = useFollowEnd(conversation.id, messages);
  const firstUnread = useFirstUnread(conversation, messages);

  const rows = useMemo(
    () =>
      messages.map((message, at) =>
        rowOf(message, messages[at - 1], messages[at + 1], message === firstUnread),
      ),
    [messages, firstUnread],
  );

  const customerName = conversation.customer.name;
  const renderRow = useCallback(
    ({ item }) => <TimelineRow {...item} customerName={customerName} onJump={toMessage} />,
    [customerName, toMessage],
  );

  if (isLoading) return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;
  return (
    <View {...frame} style={styles.fill}>
      <InlineError error={error} onRetry={retry} style={styles.error} />
      <LongList
        {...list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={loadOlder}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      <ToNewest conversationId={conversation.id} messages={messages} onPress={toEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  error: { margin: space.sm },
  rows: { paddingBottom: space.sm },
});
