import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { PersistGate } from 'redux-persist/integration/react';
import { app } from './src/app';
import { textsLoaded } from './src/i18n';
import Providers from './src/navigation/Providers';
import RootNavigator from './src/navigation/RootNavigator';
import StagedFilesGuard from './src/screens/message/compose/StagedFilesGuard';
import FirstSignIn from './src/screens/notifications/FirstSignIn';
import { fontFiles } from './src/theme/fonts';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  if (!hasFonts && !fontError) return null;

  return (
    <PersistGate persistor={app.persistor} onBeforeLift={textsLoaded}>
      <Providers store={app.store}>
        <RootNavigator onReady={SplashScreen.hide} />
        <FirstSignIn />
        <StagedFilesGuard />
      </Providers>
    </PersistGate>
  );
}
