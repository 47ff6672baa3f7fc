export const reportRoutes = [
  { name: 'Reports', path: 'reports', load: () => require('./ReportsScreen') },
];
