import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

/** The padding that lets a tab's content scroll clear of the bar, which a wide screen has aside. */
export function useTabBarRoom() {
  const bar = useIsShort() ? sizes.target : sizes.tabBar;
  return useSafeAreaInsets().bottom + (useIsWide() ? 0 : bar) + space.lg;
}
