import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useHeldReplyToast } from '../screens/inbox/useHeldReplyToast';
import { tabScreens } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

// A browser's Back retraces each tab and chat; a phone's leads to the Inbox.
const BACK = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function Tabs() {
  const isWide = useIsWide();
  useHeldReplyToast();

  return (
    <Tab.Navigator
      backBehavior={BACK}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
    >
      {tabScreens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
