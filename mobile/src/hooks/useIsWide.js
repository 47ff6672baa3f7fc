import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** Whether there is room for the Inbox and a Conversation side by side. */
export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

/** Whether there is room for a pane of details too. */
export const useIsDesk = () => useWindowDimensions().width >= sizes.desk;
