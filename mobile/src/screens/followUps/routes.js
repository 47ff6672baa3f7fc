export const followUpRoutes = [
  {
    name: 'DealEditor',
    path: 'customers/:customerId/deal',
    load: () => require('./DealEditorScreen'),
  },
  {
    name: 'TaskEditor',
    path: 'customers/:customerId/task',
    load: () => require('./TaskEditorScreen'),
  },
];
