export const accountScreens = [
  {
    name: 'Profile',
    path: 'settings/profile',
    load: () => require('../screens/account/ProfileScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    load: () => require('../screens/account/ChangePasswordScreen'),
  },
  {
    name: 'TwoStep',
    path: 'settings/two-step',
    load: () => require('../screens/account/TwoStepScreen'),
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    load: () => require('../screens/account/DevicesScreen'),
  },
];
