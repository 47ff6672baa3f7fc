export const accountRoutes = [
  {
    name: 'Profile',
    path: 'settings/profile',
    load: () => require('./ProfileScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    load: () => require('./ChangePasswordScreen'),
  },
  {
    name: 'TwoStep',
    path: 'settings/two-step',
    load: () => require('./TwoStepScreen'),
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    load: () => require('./DevicesScreen'),
  },
];
