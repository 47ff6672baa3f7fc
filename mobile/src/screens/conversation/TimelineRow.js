import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import AppText from '../../components/AppText';
import { dayName } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { isHeld } from '../../redux/heldReplies';
import { colors, space } from '../../theme/tokens';
import MessageRow from '../message/MessageRow';
import OrderCard, { isOrderCard } from './OrderCard';
import HeldReply from './HeldReply';
import ActivityRow from './ActivityRow';
import NoteRow from './NoteRow';

function NewMessagesLine() {
  const { t } = useTexts();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <AppText variant="caption" font="semibold" color="accent">
        {t('conversation.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

function DayLabel({ time }) {
  return (
    <AppText variant="caption" font="semibold" color="muted" centered style={styles.day}>
      {dayName(time)}
    </AppText>
  );
}

/** Stands where the loaded messages end and the chat does not. Its height never changes. */
export function MoreSign({ isFetching, time }) {
  const { t } = useTexts();
  const atRest = time ? <DayLabel time={time} /> : null;
  return (
    <View style={styles.more}>
      {isFetching ? <ActivityIndicator size={18} aria-label={t('search.loadingMore')} /> : atRest}
    </View>
  );
}

export default function TimelineRow({
  row: { type, time, isWanted, key: _key, ...row },
  customerName,
}) {
  const { message } = row;
  if (type === 'day') return <DayLabel time={time} />;
  if (type === 'unread') return <NewMessagesLine />;
  return (
    <>
      {isWanted ? <View style={[StyleSheet.absoluteFill, styles.wanted]} /> : null}
      {isOrderCard(message) ? <OrderCard activity={message} /> : null}
      {message.kind === 'activity' && !isOrderCard(message) ? (
        <ActivityRow activity={message} />
      ) : null}
      {message.kind === 'note' ? <NoteRow note={message} /> : null}
      {message.kind === 'message' ? <MessageRow {...row} customerName={customerName} /> : null}
      {isHeld(message.queued) ? <HeldReply entry={message.queued} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  more: { justifyContent: 'center', height: 48 },
  wanted: { backgroundColor: colors.wash },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.4 },
});
