import { Platform } from 'react-native';

/** iOS plays Ogg only from 18.4. */
export function playsOgg() {
  const [major, minor = 0] = String(Platform.Version).split('.').map(Number);
  const isOld = major < 18 || (major === 18 && minor < 4);
  return !(Platform.OS === 'ios' && isOld);
}
