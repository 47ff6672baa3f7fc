import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { shelfOf } from '../../../../rules/conversations.js';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import StatusPill from '../../components/StatusPill';
import Tappable from '../../components/Tappable';
import { useAccountName } from '../../hooks/useAccountName';
import { useAgent } from '../../hooks/useAgent';
import { useLabels } from '../../hooks/useLabels';
import { shortMoment } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { selectOnScreenConversationId } from '../../redux/presence';
import { selectQueue } from '../../redux/sendQueue';
import { colors, space } from '../../theme/tokens';
import ViewersLine from '../conversation/ViewersLine';
import { useViewers } from '../conversation/useViewers';
import { selectDraftText } from '../conversation/useDraft';
import { useClosingSoon } from '../message/compose/replyWindow';
import { previewOf } from '../message/kinds';
import RowAssignee from './RowAssignee';
import RowLabels from './RowLabels';
import { useLastWriter } from './useLastWriter';
import Wait, { useWait } from './Wait';

/** What was written in a chat and has not reached the customer, with the word for it. */
function selectUnsent(state, { id, notSentCount }) {
  if (notSentCount > 0) return { word: 'inbox.notSent' };
  // The open chat is left out, so that typing in it redraws no row.
  if (selectOnScreenConversationId(state) === id) return null;
  const queued = selectQueue(state).find(({ conversationId }) => conversationId === id);
  if (queued)
    return { word: queued.problem ? 'inbox.notSent' : 'message.sending', text: queued.body.text };
  const text = selectDraftText(state, id);
  return text ? { word: 'inbox.draft', text } : null;
}

/** `isSelected` is null unless chats are being selected. */
function InboxRow({ conversation, isChosen, isSelected = null, onOpen, onToggle }) {
  const { t } = useTexts();
  const { id, customer, channel, unreadCount, lastMessageAt } = conversation;
  const assignee = useAgent(conversation.assigneeId);
  const account = useAccountName(conversation);
  const labels = useLabels(conversation.labelIds);
  const viewers = useViewers(id);
  const wait = useWait(conversation.waitingSince);
  const closing = useClosingSoon(conversation);
  const unsent = useSelector((state) => selectUnsent(state, conversation), shallowEqual);
  const isUnread = unreadCount > 0;
  // What the customer has just said matters more than words that were left in the box.
  const isOwnText = Boolean(unsent?.text) && !(isUnread && unsent.word === 'inbox.draft');
  const preview = isOwnText ? unsent.text : previewOf(t, conversation);
  const lastWriter = useLastWriter(conversation);
  const writer = !isOwnText && lastWriter && `${lastWriter}:`;
  const isSelecting = isSelected !== null;
  const shelf = shelfOf(conversation);
  const spoken = [
    customer.name,
    channelLimits[channel].label,
    account,
    isUnread && t('inbox.unread', { count: unreadCount }),
    unsent && t(unsent.word),
    [writer, preview].filter(Boolean).join(' '),
    t(`inbox.statuses.${shelf}`),
    assignee ? t('inbox.assignedTo', { name: assignee.displayName }) : t('inbox.views.unassigned'),
    wait,
    conversation.late && t('inbox.late'),
    closing,
    viewers?.text,
    ...labels.map(({ name }) => name),
  ];
  const unsentMark = unsent ? (
    <AppText variant="label" color="warning">
      {t(unsent.word)}
    </AppText>
  ) : null;

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      {...(isSelecting
        ? { role: 'checkbox', 'aria-checked': isSelected }
        : { 'aria-current': isChosen })}
      onPress={() => (isSelecting ? onToggle(conversation) : onOpen(id))}
      onLongPress={() => onToggle(conversation)}
      style={[styles.row, (isSelected ?? isChosen) && styles.chosen]}
    >
      {isSelecting ? (
        <View style={styles.tick}>
          <Icon
            of={isSelected ? CircleCheck : Circle}
            size={28}
            color={isSelected ? 'accent' : 'muted'}
          />
        </View>
      ) : (
        <Avatar name={customer.name} channel={channel} />
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText
            variant="name"
            font={isUnread ? 'bold' : undefined}
            color={isUnread ? 'text' : 'soft'}
            numberOfLines={1}
            style={styles.grow}
          >
            {customer.name}
          </AppText>
          {account ? (
            <AppText variant="caption" color="muted" numberOfLines={1} style={styles.account}>
              {account}
            </AppText>
          ) : null}
          <AppText variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {shortMoment(lastMessageAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          {isOwnText ? unsentMark : null}
          {writer ? (
            <AppText variant="small" color="soft" numberOfLines={1} style={styles.account}>
              {writer}
            </AppText>
          ) : null}
          <AppText
            variant="small"
            color={isUnread ? 'soft' : 'muted'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview}
          </AppText>
          {isOwnText ? null : unsentMark}
          {isUnread ? <CountBadge count={unreadCount} /> : null}
        </View>
        <View style={[styles.line, styles.details]}>
          <View style={[styles.line, styles.grow]}>
            {viewers ? <ViewersLine viewers={viewers} /> : null}
            {conversation.late && !closing ? <Pill label={t('inbox.late')} tone="rose" /> : null}
            {closing ? <Pill label={closing} tone="rose" /> : null}
            {wait && !viewers && !closing ? <Wait text={wait} /> : null}
            <RowLabels labels={labels} />
          </View>
          <StatusPill status={shelf} />
          {assignee ? <RowAssignee agent={assignee} /> : null}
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
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderLeftWidth: space.xs,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  chosen: { borderLeftColor: colors.accent, backgroundColor: colors.wash },
  tick: { width: 52, alignItems: 'center' },
  texts: { flex: 1, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { minHeight: 20, marginTop: 3 },
  grow: { flex: 1 },
  account: { maxWidth: '30%' },
});
