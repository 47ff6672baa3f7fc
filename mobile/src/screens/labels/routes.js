export const labelRoutes = [
  { name: 'Labels', path: 'labels', load: () => require('./LabelsScreen') },
];
