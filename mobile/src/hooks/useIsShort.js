import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** Whether the window is low, as on a phone on its side or a zoomed laptop. */
export const useIsShort = () => useWindowDimensions().height < sizes.short;
