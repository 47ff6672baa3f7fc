import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { channelLimits } from '../../../../rules/channels.js';
import ChannelMark from '../../components/ChannelMark';
import Row from '../../components/Row';
import StatusPill from '../../components/StatusPill';
import { useAccountName } from '../../hooks/useAccountName';
import { shortMoment } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useCustomerChatsQuery } from '../../redux/endpoints/customers';
import Section from './Section';
import StartChat from './StartChat';

function ChatRow({ chat }) {
  const navigation = useNavigation();
  const { id, channel, status, lastMessageAt } = chat;
  return (
    <Row
      opens
      leading={<ChannelMark channel={channel} size={28} />}
      label={channelLimits[channel].label}
      detail={[useAccountName(chat), shortMoment(lastMessageAt)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <StatusPill status={status} />
    </Row>
  );
}

function ChatsSection({ customer, chats }) {
  const { t } = useTexts();
  const query = useCustomerChatsQuery(customer.id, { refetchOnMountOrArgChange: true });

  return (
    <Section
      title={t('customer.chats')}
      query={query}
      empty={t('customer.noChats')}
      footer={<StartChat customer={customer} chats={chats} />}
    >
      {chats.map((chat) => (
        <ChatRow key={chat.id} chat={chat} />
      ))}
    </Section>
  );
}

export default memo(ChatsSection);
