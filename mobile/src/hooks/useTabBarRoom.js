import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/tokens';

/** The padding that lets a tab's content scroll clear of the floating bar. */
export const useTabBarRoom = () => useSafeAreaInsets().bottom + sizes.tabBar + space.lg;
