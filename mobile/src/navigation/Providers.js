// A browser calls its listeners in the order they came, and this one must be ahead of the navigator's.
import '../device/backButton';
import '../i18n';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { KeyboardProvider } from '../components/AboveKeyboard';
import Toast from '../components/shared/Toast';
import { WindowInsetsProvider } from '../components/WindowInsets';
import { useActivityEnd } from '../device/pickerCalls';
import { firstWindowMetrics } from '../device/windowMetrics';
import { TextsProvider } from '../i18n/texts';
import { paperTheme } from '../theme/libraries';
import GestureRoot from './GestureRoot';
import { openScreen } from './wantedScreen';

const openChat = (conversationId) => openScreen('Conversation', { conversationId });

export default function Providers({ store, children }) {
  const [metrics] = useState(firstWindowMetrics);
  useActivityEnd();
  return (
    <StoreProvider store={store}>
      <TextsProvider>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={metrics}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar style="light" />
                <WindowInsetsProvider>{children}</WindowInsetsProvider>
                <Toast onReturnToChat={openChat} />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </TextsProvider>
    </StoreProvider>
  );
}
