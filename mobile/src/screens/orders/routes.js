export const orderRoutes = [
  {
    name: 'OrderEditor',
    path: 'customers/:customerId/order',
    load: () => require('./OrderEditorScreen'),
  },
  { name: 'Order', path: 'orders/:orderId', load: () => require('./OrderScreen') },
  {
    name: 'CorrectOrder',
    path: 'orders/:orderId/recipient',
    load: () => require('./CorrectOrderScreen'),
  },
  {
    name: 'OrderConfirmation',
    path: 'order-confirmation',
    load: () => require('./ConfirmationScreen'),
  },
];
