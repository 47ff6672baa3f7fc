import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import AppText from '../../components/AppText';
import InlineError from '../../components/InlineError';
import { dayName } from '../../i18n/dates';
import { space } from '../../theme/tokens';
import MessageRow from '../message/MessageRow';
import { useTimeline } from './useTimeline';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

// A queued message keeps its row when the server's copy replaces it.
const keyOf = (message) => message.clientId ?? message.id;

export default function Timeline({ conversationId, customerName }) {
  const { messages, isLoading, error, retry, loadOlder } = useTimeline(conversationId);

  function renderMessage({ item, index }) {
    const [previous, next] = [messages[index - 1], messages[index + 1]];
    const endsRun = next?.direction !== item.direction;
    return (
      <View>
        {previous && isSameDay(previous.createdAt, item.createdAt) ? null : (
          <AppText variant="caption" face="semibold" color="muted" centered style={styles.day}>
            {dayName(item.createdAt)}
          </AppText>
        )}
        <MessageRow message={item} customerName={customerName} endsRun={endsRun} />
      </View>
    );
  }

  if (isLoading) return <ActivityIndicator style={styles.fill} />;
  return (
    <View style={styles.fill}>
      <InlineError error={error} onRetry={retry} style={styles.error} />
      <FlashList
        data={messages}
        renderItem={renderMessage}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={loadOlder}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  error: { margin: space.sm },
  day: { paddingVertical: space.md },
});
