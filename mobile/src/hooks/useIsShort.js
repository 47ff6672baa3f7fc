import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** Whether the window is low and has width to spare, as a phone on its side or a zoomed laptop. */
export function useIsShort() {
  const { width, height } = useWindowDimensions();
  return height < sizes.short && width >= 2 * sizes.half;
}
