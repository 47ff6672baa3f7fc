import { Platform } from 'react-native';

/** How this device appears in the agent's list of devices. */
export function deviceName() {
  const { Manufacturer, Model } = Platform.constants;
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return [Manufacturer, Model].filter(Boolean).join(' ') || 'Android';
}
