export const recordScreens = [
  {
    name: 'AddCustomer',
    path: 'customers/new',
    load: () => require('../screens/contacts/AddCustomerScreen'),
  },
  {
    name: 'Customer',
    path: 'customers/:customerId',
    load: () => require('../screens/customer/CustomerScreen'),
  },
  {
    name: 'EditCustomer',
    path: 'customers/:customerId/edit',
    load: () => require('../screens/contacts/EditCustomerScreen'),
  },
  {
    name: 'DealEditor',
    path: 'customers/:customerId/deal',
    load: () => require('../screens/followUps/DealEditorScreen'),
  },
  {
    name: 'TaskEditor',
    path: 'customers/:customerId/task',
    load: () => require('../screens/followUps/TaskEditorScreen'),
  },
  {
    name: 'OrderEditor',
    path: 'customers/:customerId/order',
    load: () => require('../screens/orders/OrderEditorScreen'),
  },
  { name: 'Order', path: 'orders/:orderId', load: () => require('../screens/orders/OrderScreen') },
];
