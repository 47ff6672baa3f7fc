import AddCustomerScreen from '../screens/contacts/AddCustomerScreen';
import EditCustomerScreen from '../screens/contacts/EditCustomerScreen';
import CustomerScreen from '../screens/customer/CustomerScreen';
import DealEditorScreen from '../screens/followUps/DealEditorScreen';
import TaskEditorScreen from '../screens/followUps/TaskEditorScreen';
import OrderEditorScreen from '../screens/orders/OrderEditorScreen';
import OrderScreen from '../screens/orders/OrderScreen';

export const recordScreens = [
  { name: 'AddCustomer', path: 'customers/new', component: AddCustomerScreen },
  { name: 'Customer', path: 'customers/:customerId', component: CustomerScreen },
  { name: 'EditCustomer', path: 'customers/:customerId/edit', component: EditCustomerScreen },
  { name: 'DealEditor', path: 'customers/:customerId/deal', component: DealEditorScreen },
  { name: 'TaskEditor', path: 'customers/:customerId/task', component: TaskEditorScreen },
  { name: 'OrderEditor', path: 'customers/:customerId/order', component: OrderEditorScreen },
  { name: 'Order', path: 'orders/:orderId', component: OrderScreen },
];
