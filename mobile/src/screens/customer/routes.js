export const customerRoutes = [
  { name: 'Customer', path: 'customers/:customerId', load: () => require('./CustomerScreen') },
];
