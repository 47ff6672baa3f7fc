import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import RecordLoader from '../../components/shared/RecordLoader';
import { useTexts } from '../../i18n/texts';
import { selectConversation } from '../../redux/conversations';
import { useConversationQuery } from '../../redux/endpoints/conversations';
import { useCustomerQuery } from '../../redux/endpoints/customers';
import { useFreshMessageQuery } from '../../redux/endpoints/media';
import { useOrderQuery } from '../../redux/endpoints/orders';
import { selectMessages } from '../../redux/messages';
import { selectOrganization } from '../../redux/session';
import OrderEditor from './OrderEditor';

/**
 * Gathers what an order starts from: the customer, and the message (`messageId`) or the order
 * (`copyOf`) that it is made of.
 */
export default function OrderEditorScreen({ navigation, route }) {
  const { t } = useTexts();
  const { customerId, conversationId, messageId, copyOf } = route.params;
  const title = t(conversationId || copyOf ? 'orders.new' : 'orders.record');
  const organization = useSelector(selectOrganization);
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  useConversationQuery(conversationId && !conversation ? conversationId : skipToken);
  const customerQuery = useCustomerQuery(customerId);
  const originalQuery = useOrderQuery(copyOf ?? skipToken);
  const loaded = useSelector((state) =>
    selectMessages(state, conversationId).find(({ id }) => id === messageId),
  );
  const messageQuery = useFreshMessageQuery(messageId && !loaded ? messageId : skipToken);
  const message = loaded ?? messageQuery.currentData;

  function leave(order) {
    if (copyOf) return navigation.popTo('Order', { orderId: order.id });
    if (!conversationId) return navigation.popTo('Customer', { customerId });
    // Opened by its address, the editor has no conversation under it to go back to.
    if (route.path) navigation.popTo('Conversation', { conversationId });
    else navigation.goBack();
  }

  const editor = (original) => {
    // A chat's row names its customer, so the form need not wait for the rest of the record.
    const customer = customerQuery.currentData ?? conversation?.customer;
    const isWaiting = !organization || (messageId && !message && !messageQuery.error);
    return (
      <RecordLoader
        title={title}
        query={isWaiting ? {} : { ...customerQuery, currentData: customer }}
        id={isWaiting ? null : customerId}
        listedIn="customers"
      >
        {(known) => (
          <OrderEditor
            key={`${customerId} ${conversationId} ${messageId} ${copyOf}`}
            {...{ title, conversationId, conversation, message, original }}
            customer={known}
            onDone={leave}
          />
        )}
      </RecordLoader>
    );
  };

  return copyOf ? (
    <RecordLoader title={title} query={originalQuery} id={copyOf} listedIn="orders">
      {editor}
    </RecordLoader>
  ) : (
    editor()
  );
}
