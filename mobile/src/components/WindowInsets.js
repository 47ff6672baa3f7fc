import { createContext, use } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const WindowContext = createContext(null);

export function WindowInsetsProvider({ children }) {
  return <WindowContext value={useSafeAreaInsets()}>{children}</WindowContext>;
}

/** A pane has no insets, but a sheet that is opened from one reaches the window's edges. */
export function WindowInsets({ children }) {
  return <SafeAreaInsetsContext value={use(WindowContext)}>{children}</SafeAreaInsetsContext>;
}
