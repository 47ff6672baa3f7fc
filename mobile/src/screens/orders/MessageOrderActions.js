import { useNavigation } from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { useSelector } from 'react-redux';
import { phonesOfMessage } from '../../../../rules/orderMessages.js';
import Row from '../../components/Row';
import { usePhone } from '../../hooks/usePhone';
import { useTexts } from '../../i18n/texts';
import { selectConversation } from '../../redux/conversations';
import SavePhoneRow from '../customer/SavePhoneRow';

const MAX_PHONES = 3;

/** The rows of a message's sheet that take something from it into the records. */
export default function MessageOrderActions({ message, onClose }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { country } = usePhone();
  const { id: messageId, conversationId } = message;
  const customer = useSelector((state) => selectConversation(state, conversationId))?.customer;
  if (!customer) return null;

  const phones = phonesOfMessage(message, country).filter((phone) => phone !== customer.phoneE164);

  function makeOrder() {
    onClose();
    navigation.navigate('OrderEditor', { customerId: customer.id, conversationId, messageId });
  }

  return (
    <>
      {message.direction === 'in' ? (
        <Row icon={ClipboardPlus} label={t('orders.make')} onPress={makeOrder} />
      ) : null}
      {phones.slice(0, MAX_PHONES).map((phoneE164) => (
        <SavePhoneRow key={phoneE164} customer={customer} phoneE164={phoneE164} onSaved={onClose} />
      ))}
    </>
  );
}
