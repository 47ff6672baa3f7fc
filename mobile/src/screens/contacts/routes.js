export const contactRoutes = [
  { name: 'AddCustomer', path: 'customers/new', load: () => require('./AddCustomerScreen') },
  {
    name: 'EditCustomer',
    path: 'customers/:customerId/edit',
    load: () => require('./EditCustomerScreen'),
  },
];
