import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';
import { useIsWide } from './useIsWide';

/** The padding that lets a tab's content scroll clear of the bar, which a wide screen has aside. */
export const useTabBarRoom = () =>
  useSafeAreaInsets().bottom + (useIsWide() ? 0 : sizes.tabBar) + space.lg;
