import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { dayName } from '../../i18n/dates';
import { isHeld } from '../../redux/heldReplies';
import { colors, space } from '../../theme/tokens';
import MessageRow from '../message/MessageRow';
import HeldReply from './HeldReply';
import ActivityRow from './ActivityRow';
import NoteRow from './NoteRow';

function NewMessagesLine() {
  const { t } = useTranslation();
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

export default function TimelineRow({ isFirstUnread, ...row }) {
  const { message, previous } = row;
  return (
    <>
      {previous && isSameDay(previous.createdAt, message.createdAt) ? null : (
        <AppText variant="caption" font="semibold" color="muted" centered style={styles.day}>
          {dayName(message.createdAt)}
        </AppText>
      )}
      {isFirstUnread ? <NewMessagesLine /> : null}
      {message.kind === 'activity' ? <ActivityRow line={message} /> : null}
      {message.kind === 'note' ? <NoteRow note={message} /> : null}
      {message.kind === 'message' ? <MessageRow {...row} /> : null}
      {isHeld(message.queued) ? <HeldReply entry={message.queued} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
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
