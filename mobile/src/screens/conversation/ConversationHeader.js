import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { BackButton } from '../../components/Header';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Tappable from '../../components/Tappable';
import { useAccountName } from '../../hooks/useAccountName';
import { useToastOnError } from '../../hooks/useToastOnError';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useUpdateConversationMutation } from '../../redux/endpoints/conversations';
import { selectMe } from '../../redux/session';
import { colors, space } from '../../theme/tokens';
import { useShortcuts } from '../shortcuts/useShortcuts';
import ConversationControls from './ConversationControls';
import MergeOffer from './MergeOffer';
import AssignSheet from './sheets/AssignSheet';
import ChoicesSheet from './sheets/ChoicesSheet';

/** On WhatsApp, where replies go, which need not be the number on the customer's page. */
const phoneShown = ({ channel, customer, replyPhone = customer.phoneE164 }) =>
  channel === 'whatsapp' ? replyPhone : customer.phoneE164;

function CustomerLink({ conversation }) {
  const { t } = useTexts();
  const { customer, channel } = conversation;
  const account = useAccountName(conversation) ?? channelLimits[channel].label;
  const navigation = useNavigation();
  return (
    <Tappable
      role="link"
      aria-label={t('conversation.customerPage', { name: customer.name })}
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      style={styles.customer}
    >
      <Avatar name={customer.name} channel={channel} size={40} />
      <View style={styles.names}>
        <View style={styles.name}>
          <AppText role="heading" variant="heading" numberOfLines={1} style={styles.shrink}>
            {customer.name}
          </AppText>
          <Icon of={ChevronRight} size={16} color="muted" />
        </View>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {[account, phoneShown(conversation)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Tappable>
  );
}

function TakeButton({ conversation: { id }, disabled }) {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const toastOnError = useToastOnError();
  const [update, { isLoading }] = useUpdateConversationMutation();
  return (
    <Chip
      chosen
      label={t('assign.take')}
      disabled={disabled || isLoading}
      onPress={() => toastOnError(update({ id, assigneeId: me.id, seenAssigneeId: null }))}
    />
  );
}

export default function ConversationHeader({ conversation, back, onLeave }) {
  const { t } = useTexts();
  const { customer, replyPhone } = conversation;
  const isOffline = useSelector(selectIsOffline);
  const [sheet, open] = useState(null);
  const close = () => open(null);
  useShortcuts({ assign: !isOffline && (() => open('assign')) });

  return (
    <View style={styles.header}>
      <View style={[styles.top, !back && styles.gutter]}>
        {back ? <BackButton /> : null}
        <CustomerLink conversation={conversation} />
        {conversation.assigneeId ? null : (
          <TakeButton conversation={conversation} disabled={isOffline} />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('conversation.more')}
          disabled={isOffline}
          onPress={() => open('more')}
        />
      </View>
      <ConversationControls conversation={conversation} disabled={isOffline} onOpen={open} />
      {replyPhone && !customer.phoneE164 ? (
        <MergeOffer customer={customer} phone={replyPhone} />
      ) : null}
      {sheet === 'assign' ? <AssignSheet conversation={conversation} onClose={close} /> : null}
      {sheet && sheet !== 'assign' ? (
        <ChoicesSheet
          step={sheet}
          conversation={conversation}
          onOpen={open}
          onClose={close}
          onLeave={onLeave}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
  },
  gutter: { paddingLeft: space.lg },
  customer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, paddingRight: space.xs },
  name: { flexDirection: 'row', alignItems: 'center' },
  shrink: { flexShrink: 1 },
});
