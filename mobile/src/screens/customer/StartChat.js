import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import { useState } from 'react';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { useChannelsQuery } from '../../redux/endpoints/channels';
import { useStartChatMutation } from '../../redux/endpoints/customers';
import TemplatePicker from '../message/compose/TemplatePicker';

function FirstMessage({ customerId, accountId, onClose }) {
  const navigation = useNavigation();
  const [clientId] = useState(() => nanoid());
  const [start, { isLoading, error }] = useStartChatMutation();

  async function send(template, _text, file) {
    const { data: conversationId } = await start({
      customerId,
      accountId,
      clientId,
      template,
      file,
    });
    if (!conversationId) return;
    onClose();
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <TemplatePicker
      accountId={accountId}
      busy={isLoading}
      error={error}
      onSend={send}
      onClose={onClose}
    />
  );
}

/** A row for each WhatsApp account on which this customer could be written to first. */
export default function StartChat({ customer, chats }) {
  const { t } = useTexts();
  const [accountId, setAccountId] = useState(null);
  const { data: accounts = [] } = useChannelsQuery();
  const unused = accounts.filter(
    ({ id, kind, removed }) =>
      kind === 'whatsapp' && !removed && !chats.some((chat) => chat.accountId === id),
  );
  if (!customer.phoneE164) return null;

  return (
    <>
      {unused.map(({ id, name }) => (
        <Row
          key={id}
          opens
          icon={MessageCirclePlus}
          label={t('customer.startChat')}
          detail={name}
          onPress={() => setAccountId(id)}
        />
      ))}
      {accountId ? (
        <FirstMessage
          customerId={customer.id}
          accountId={accountId}
          onClose={() => setAccountId(null)}
        />
      ) : null}
    </>
  );
}
