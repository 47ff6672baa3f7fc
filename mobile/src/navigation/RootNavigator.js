import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMe } from '../redux/session';
import { usingSpareChat } from '../screens/conversation/spare';
import { later } from '../screens/later';
import { navigationTheme } from '../theme/libraries';
import { covering } from './covering';
import { pushedScreens, tabScreens } from './screens';
import Tabs from './Tabs';
import { useSignInUpkeep } from './useSignInUpkeep';
import { followLinks, useWantedScreen } from './wantedScreen';

const Stack = createNativeStackNavigator();

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const linking = {
  prefixes: ['teaminbox://'],
  // Links that arrive later are left to useWantedScreen, which can wait for a sign-in.
  subscribe: () => () => {},
  config: {
    path: 'app',
    // Under a screen opened by its address lies the Inbox, for Back to lead to.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: { screens: pathsOf(tabScreens) },
      ...pathsOf(pushedScreens),
    },
  },
};

followLinks(linking.config);

const idOf = ({ params }) => JSON.stringify(params);

export default function RootNavigator({ onReady }) {
  const isSignedIn = useSelector((state) => selectMe(state) !== null);
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useWantedScreen(navigation, linking.config, isReady && isSignedIn);
  useSignInUpkeep();

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        onReady?.();
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...covering.options }}
        screenLayout={covering.layout}
        UNSTABLE_router={usingSpareChat}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {pushedScreens.map(({ name }) => (
              <Stack.Screen key={name} name={name} component={later(name)} getId={idOf} />
            ))}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={later('SignIn')} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
