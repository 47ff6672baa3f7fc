import './i18n';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PersistGate } from 'redux-persist/integration/react';
import Providers from '../src/navigation/Providers';
import { useFontsReady } from '../src/theme/useFontsReady';
import { navigationTheme } from '../src/theme/libraries';
import Entry from './entry/Entry';
import { persistor, store } from './store';

const Stack = createNativeStackNavigator();

const linking = { prefixes: [], config: { screens: { Console: 'console/:section?' } } };

export default function ConsoleApp() {
  if (!useFontsReady()) return null;

  return (
    <PersistGate persistor={persistor}>
      <Providers store={store}>
        <NavigationContainer
          theme={navigationTheme}
          linking={linking}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Console" component={Entry} />
          </Stack.Navigator>
        </NavigationContainer>
      </Providers>
    </PersistGate>
  );
}
