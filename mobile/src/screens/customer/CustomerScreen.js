import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { shallowEqual, useSelector } from 'react-redux';
import { deletionProblem } from '../../../../rules/customers.js';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import { selectConversationsById } from '../../redux/conversations';
import { useOrdersInfiniteQuery } from '../../redux/endpoints/orders';
import ChatsSection from './ChatsSection';
import CustomerHead from './CustomerHead';
import DeleteCard from './DeleteCard';
import DetailsCard from './DetailsCard';
import { DealsSection, TasksSection } from './FollowUpSections';
import MergeCard from './MergeCard';
import OrdersSection from './OrdersSection';
import WithCustomer from './WithCustomer';

const selectChatsOf = (state, customerId) =>
  Object.values(selectConversationsById(state)).filter((chat) => chat.customerId === customerId);

// `customerId` is the one in this screen's address, to which the editors return. After a merge
// it is no longer `customer.id`, but still leads to the same record.
function CustomerPage({ customer, customerId }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const chats = useSelector((state) => selectChatsOf(state, customer.id), shallowEqual);
  const ordersQuery = useOrdersInfiniteQuery({ customerId, limit: 10 });
  const orders = rowsOf(ordersQuery.currentData);
  const open = (screen) => () => navigation.navigate(screen, { customerId });

  return (
    <FormScreen
      header={
        <Header back title={t('customer.title')}>
          <IconButton
            icon={Pencil}
            size={20}
            label={t('customer.edit')}
            onPress={open('EditCustomer')}
          />
        </Header>
      }
      footer={<Button icon={Plus} label={t('orders.record')} onPress={open('OrderEditor')} />}
    >
      <CustomerHead customer={customer} />
      <DetailsCard customer={customer} />
      <ChatsSection customer={customer} chats={chats} />
      <OrdersSection customerId={customerId} query={ordersQuery} />
      <DealsSection customerId={customerId} />
      <TasksSection customerId={customerId} />
      <MergeCard customer={customer} />
      <DeleteCard
        customer={customer}
        problem={deletionProblem({
          hasOrders: orders.length > 0,
          hasConversations: chats.length > 0,
        })}
      />
    </FormScreen>
  );
}

export default function CustomerScreen({ route }) {
  const { t } = useTexts();
  const { customerId } = route.params;
  return (
    <WithCustomer id={customerId} title={t('customer.title')}>
      {(customer) => <CustomerPage customer={customer} customerId={customerId} />}
    </WithCustomer>
  );
}
