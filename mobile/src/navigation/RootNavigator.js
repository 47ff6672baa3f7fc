import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectMe } from '../redux/session';
import SignInScreen from '../screens/signIn/SignInScreen';
import { navigationTheme } from '../theme/libraries';
import { pushedScreens, tabScreens } from './screens';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const linking = {
  prefixes: ['teaminbox://'],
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

const idOf = ({ params }) => JSON.stringify(params);

export default function RootNavigator({ onReady }) {
  const isSignedIn = useSelector((state) => selectMe(state) !== null);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {pushedScreens.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} getId={idOf} />
            ))}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
