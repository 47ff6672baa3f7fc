import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A browser resizes the page for its keyboard, so only the home bar is left to avoid. */
export default function AboveKeyboard({ children }) {
  return <View style={{ flex: 1, paddingBottom: useSafeAreaInsets().bottom }}>{children}</View>;
}

export const KeyboardProvider = ({ children }) => children;
