export const orderRoutes = [
  {
    name: 'OrderEditor',
    path: 'customers/:customerId/order',
    load: () => require('./OrderEditorScreen'),
  },
  { name: 'Order', path: 'orders/:orderId', load: () => require('./OrderScreen') },
];
