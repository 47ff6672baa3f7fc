import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { app } from './src/app';
import { textsLoaded } from './src/i18n';
import Providers from './src/navigation/Providers';
import RootNavigator from './src/navigation/RootNavigator';
import { askForInbox } from './src/screens/inbox/askForInbox';
import StagedFilesGuard from './src/screens/message/compose/StagedFilesGuard';
import FirstSignIn from './src/screens/notifications/FirstSignIn';
import { useFontsReady } from './src/theme/useFontsReady';

SplashScreen.preventAutoHideAsync();

// Outside React, since storage is often read before the first render, which can then be the Inbox.
let wasPrepared = false;
const prepared = app.ready.then(async () => {
  // The system also starts the app with no screen.
  if (AppState.currentState !== 'background') app.store.dispatch(askForInbox());
  await textsLoaded();
  wasPrepared = true;
});

export default function App() {
  const hasFonts = useFontsReady();
  const [isPrepared, setIsPrepared] = useState(wasPrepared);
  useEffect(() => void prepared.finally(() => setIsPrepared(true)), []);
  if (!hasFonts || !isPrepared) return null;

  return (
    <Providers store={app.store}>
      <RootNavigator onReady={SplashScreen.hide} />
      <FirstSignIn />
      <StagedFilesGuard />
    </Providers>
  );
}
