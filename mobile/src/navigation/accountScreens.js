import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import DevicesScreen from '../screens/account/DevicesScreen';
import ProfileScreen from '../screens/account/ProfileScreen';
import TwoStepScreen from '../screens/account/TwoStepScreen';

export const accountScreens = [
  { name: 'Profile', path: 'settings/profile', component: ProfileScreen },
  { name: 'ChangePassword', path: 'settings/password', component: ChangePasswordScreen },
  { name: 'TwoStep', path: 'settings/two-step', component: TwoStepScreen },
  { name: 'Devices', path: 'settings/devices', component: DevicesScreen },
];
