import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../rules/channels.js';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import StatusPill from '../../components/StatusPill';
import Tappable from '../../components/Tappable';
import { useAgent } from '../../hooks/useAgent';
import { shortMoment } from '../../i18n/dates';
import { colors, radius, space } from '../../theme/tokens';

function InboxRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, customer, channel, status, unreadCount, lastMessagePreview, lastMessageAt } =
    conversation;
  const assignee = useAgent(conversation.assigneeId);
  const isUnread = unreadCount > 0;
  const spoken = [
    customer.name,
    channelLimits[channel].label,
    isUnread && t('inbox.unread', { count: unreadCount }),
    lastMessagePreview,
    t(`inbox.statuses.${status}`),
    assignee ? t('inbox.assignedTo', { name: assignee.displayName }) : t('inbox.views.unassigned'),
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <Avatar name={customer.name} channel={channel} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText
            variant="name"
            face={isUnread ? 'bold' : undefined}
            color={isUnread ? 'text' : 'soft'}
            numberOfLines={1}
            style={styles.grow}
          >
            {customer.name}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {shortMoment(lastMessageAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="small"
            color={isUnread ? 'soft' : 'muted'}
            numberOfLines={1}
            style={styles.grow}
          >
            {lastMessagePreview}
          </AppText>
          <StatusPill status={status} />
          {assignee ? <Avatar name={assignee.displayName} size={22} /> : null}
          {isUnread ? (
            <AppText variant="tiny" face="bold" color="onAccent" centered style={styles.count}>
              {unreadCount}
            </AppText>
          ) : null}
        </View>
      </View>
    </Tappable>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 80,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: 2, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1 },
  count: {
    minWidth: 20,
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 1.5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
