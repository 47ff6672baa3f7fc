import { Platform } from 'react-native';

/** The address that shows a place in this phone's own maps. */
export function mapAddress({ latitude, longitude }, label) {
  const point = `${latitude},${longitude}`;
  return Platform.OS === 'ios'
    ? `maps://?ll=${point}&q=${encodeURIComponent(label)}`
    : `geo:${point}?q=${point}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}
