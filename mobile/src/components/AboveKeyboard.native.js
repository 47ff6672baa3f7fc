import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the rest of the screen, clear of the home bar or, while it is open, the keyboard. */
export default function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      <View style={[styles.fill, { paddingBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export { KeyboardProvider } from 'react-native-keyboard-controller';

const styles = StyleSheet.create({ fill: { flex: 1 } });
