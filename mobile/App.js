import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { PersistGate } from 'redux-persist/integration/react';
import { device } from './src/device';
import Providers from './src/navigation/Providers';
import RootNavigator from './src/navigation/RootNavigator';
import { createAppStore } from './src/redux/store';
import { fontFiles } from './src/theme/fonts';

SplashScreen.preventAutoHideAsync();
const { store, persistor } = createAppStore(device);

export default function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  if (!hasFonts && !fontError) return null;

  return (
    <PersistGate persistor={persistor}>
      <Providers store={store}>
        <RootNavigator onReady={SplashScreen.hide} />
      </Providers>
    </PersistGate>
  );
}
