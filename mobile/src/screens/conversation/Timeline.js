import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/InlineError';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { colors, radius, space } from '../../theme/tokens';
import TimelineRow from './TimelineRow';
import { useFollowEnd } from './useFollowEnd';
import { useTimeline } from './useTimeline';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

// A queued message keeps its row when the server's copy replaces it.
const keyOf = (message) => message.clientId ?? message.id;
const kindOf = (message) => message.kind;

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
  const { list, onResize, isAway, toEnd } = useFollowEnd(messages);
  const firstUnread = useFirstUnread(conversation, messages);

  const { ref } = list;
  const jumpTo = useCallback(
    (id) => {
      const index = messages.findIndex((message) => message.id === id);
      ref.current.scrollToIndex({ index, animated: true });
    },
    [ref, messages],
  );

  const renderRow = ({ item, index }) => (
    <TimelineRow
      message={item}
      previous={messages[index - 1]}
      next={messages[index + 1]}
      onJump={item.quote || item.quoteId ? jumpTo : undefined}
      isFirstUnread={item === firstUnread}
    />
  );

  if (isLoading) return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;
  return (
    <View style={styles.fill} onLayout={onResize}>
      <InlineError error={error} onRetry={retry} style={styles.error} />
      <FlashList
        {...list}
        data={messages}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={loadOlder}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      {isAway ? (
        <IconButton
          icon={ArrowDown}
          color="accent"
          label={t('conversation.toNewest')}
          onPress={toEnd}
          style={styles.toEnd}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  error: { margin: space.sm },
  rows: { paddingBottom: space.sm },
  toEnd: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
});
